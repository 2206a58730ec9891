import { clsx } from 'clsx';
import { createContext, memo, use } from 'react';
import { Platform, Text } from 'react-native';
import { FONT_LINE_HEIGHT, NUMBER_LINE_HEIGHT } from '../../consts/typography';
import { useWords } from '../../i18n';
import { TONES, type Tone } from '../AppText';

interface FrameProps {
  /** In points, with the text scale already in it. */
  fontSize: number;
  /** The size whose line it keeps as it shrinks, so that typing moves nothing around it. */
  lineSize?: number;
  /** Given a width, new digits need no measuring. They stand at its end. */
  width?: number;
  tone?: Tone;
  isStrong?: boolean;
  className?: string;
  testID?: string;
  /** Words on its line, which its test id leaves out. */
  prefix?: string;
  suffix?: string;
}

// Android takes a text's order from the first of these, and iOS and the browser from the second.
const LEFT_TO_RIGHT = { direction: 'ltr', writingDirection: 'ltr' } as const;

/** Android and browsers centre text in a line lower than the font's own. iOS cuts it all from the top. */
function lineOf(height: number, fontSize: number) {
  const cut = Platform.OS === 'ios' ? (fontSize * FONT_LINE_HEIGHT - height) / 2 : 0;
  if (cut <= 0) return { lineHeight: height, height };
  return { lineHeight: height, height: height + cut, paddingTop: cut, marginBottom: -cut };
}

const DigitsContext = createContext('');

const Digits = () => use(DigitsContext);

const Frame = memo(function Frame(props: FrameProps) {
  const {
    fontSize,
    lineSize = fontSize,
    width,
    tone = 'ink',
    isStrong = true,
    className,
    testID,
    prefix,
    suffix,
  } = props;
  const hasWords = prefix !== undefined || suffix !== undefined;
  const isRtl = useWords((words) => words.isRtl);
  const height = Math.round(lineSize * NUMBER_LINE_HEIGHT);
  return (
    <Text
      testID={hasWords ? undefined : testID}
      allowFontScaling={false}
      className={clsx(
        isRtl ? 'text-left' : 'text-right',
        isStrong ? 'font-strong' : 'font-regular',
        TONES[tone],
        className
      )}
      style={{ fontSize, width, ...lineOf(height, fontSize), ...LEFT_TO_RIGHT }}>
      {prefix}
      {hasWords ? (
        <Text testID={testID}>
          <Digits />
        </Text>
      ) : (
        <Digits />
      )}
      {suffix}
    </Text>
  );
});

/**
 * A number at the size that fitNumber found for it, left to right in either language, so it takes
 * no start or end margin. Most keys redraw its bare digits alone.
 */
export function NumberText({ children, ...frame }: FrameProps & { children: string }) {
  return (
    <DigitsContext value={children}>
      <Frame {...frame} />
    </DigitsContext>
  );
}

import { clsx } from 'clsx';
import { createContext, memo, use } from 'react';
import { Text } from 'react-native';
import { NUMBER_LINE_HEIGHT } from '../../consts/typography';
import { TONES, type Tone } from '../AppText';

interface FrameProps {
  /** In points, with the text scale already in it. */
  fontSize: number;
  /** The size whose line it keeps as it shrinks, so that typing moves nothing around it. */
  lineSize?: number;
  /** Given a width, new digits need no measuring. They stand at its end. */
  width?: number;
  tone?: Tone;
  className?: string;
  testID?: string;
}

const DigitsContext = createContext('');

const Digits = () => use(DigitsContext);

const Frame = memo(function Frame(props: FrameProps) {
  const { fontSize, lineSize = fontSize, width, tone = 'ink', className, testID } = props;
  const height = Math.round(lineSize * NUMBER_LINE_HEIGHT);
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      className={clsx('text-right font-strong', TONES[tone], className)}
      style={{ fontSize, lineHeight: height, height, width }}>
      <Digits />
    </Text>
  );
});

/** A number at the size that fitNumber found for it. Most keys redraw its bare digits alone. */
export function NumberText({ children, ...frame }: FrameProps & { children: string }) {
  return (
    <DigitsContext value={children}>
      <Frame {...frame} />
    </DigitsContext>
  );
}

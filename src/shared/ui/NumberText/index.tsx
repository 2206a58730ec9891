import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Platform, Text } from 'react-native';
import { FONT_LINE_HEIGHT, NUMBER_LINE_HEIGHT } from '../../consts/typography';
import { TONES, type Tone } from '../AppText';

interface NumberTextProps {
  children: ReactNode;
  /** In points, with the text scale already in it. */
  fontSize: number;
  /** The size whose line it keeps as it shrinks, so that typing moves nothing around it. */
  lineSize?: number;
  /** Given a width, new digits need no measuring. */
  width?: number;
  /** The side of that width at which they stand. */
  side?: 'left' | 'right';
  tone?: Tone;
  isStrong?: boolean;
  /** A finger holds it, and will copy it on lifting. */
  isHeld?: boolean;
  className?: string;
  testID?: string;
  /** Words on its line, which its test id leaves out. */
  prefix?: string;
  suffix?: string;
}

const SIDES = { left: 'text-left', right: 'text-right' };

// Android takes a text's order from the first of these, and iOS and the browser from the second.
const LEFT_TO_RIGHT = { direction: 'ltr', writingDirection: 'ltr' } as const;

/**
 * Android and browsers centre text in a line lower than the font's own, and iOS cuts it all from the
 * top. A transform puts that right, since Yoga ignores margins and offsets in a row that wraps.
 */
function lineOf(height: number, fontSize: number) {
  const cut = Platform.OS === 'ios' ? (fontSize * FONT_LINE_HEIGHT - height) / 2 : 0;
  return { lineHeight: height, height, ...(cut > 0 && { transform: [{ translateY: cut }] }) };
}

/**
 * A number at the size that fitNumber found for it, left to right in either language, so it takes
 * no start or end margin. On iOS its box is drawn below its line, so it takes no background either.
 */
export function NumberText({
  children,
  fontSize,
  lineSize = fontSize,
  width,
  side = 'right',
  tone = 'ink',
  isStrong = true,
  isHeld,
  className,
  testID,
  prefix,
  suffix,
}: NumberTextProps) {
  const hasWords = prefix !== undefined || suffix !== undefined;
  const height = Math.round(lineSize * NUMBER_LINE_HEIGHT);
  const digits = isHeld ? (
    <Text testID="held" className="bg-inverse text-on-inverse web:inline-block">
      {children}
    </Text>
  ) : (
    children
  );
  return (
    <Text
      testID={hasWords ? undefined : testID}
      allowFontScaling={false}
      className={clsx(
        SIDES[side],
        isStrong ? 'font-strong' : 'font-regular',
        TONES[tone],
        className
      )}
      style={{ fontSize, width, ...lineOf(height, fontSize), ...LEFT_TO_RIGHT }}>
      {hasWords ? (
        <>
          {prefix}
          <Text testID={testID}>{digits}</Text>
          {suffix}
        </>
      ) : (
        digits
      )}
    </Text>
  );
}

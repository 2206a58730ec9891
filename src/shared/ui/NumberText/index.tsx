import { clsx } from 'clsx';
import { Text, type TextProps } from 'react-native';
import { NUMBER_LINE_HEIGHT } from '../../consts/typography';
import { TONES, type Tone } from '../AppText';

interface NumberTextProps extends TextProps {
  /** In points, with the text scale already in it. */
  fontSize: number;
  /** The size whose line it keeps as it shrinks, so that typing moves nothing around it. */
  lineSize?: number;
  tone?: Tone;
}

export const numberLineHeight = (fontSize: number) => Math.round(fontSize * NUMBER_LINE_HEIGHT);

/** A number at the size that fitNumber found for it. */
export function NumberText({
  fontSize,
  lineSize = fontSize,
  tone = 'ink',
  className,
  ...props
}: NumberTextProps) {
  return (
    <Text
      allowFontScaling={false}
      className={clsx('font-strong', TONES[tone], className)}
      style={{ fontSize, lineHeight: numberLineHeight(lineSize) }}
      {...props}
    />
  );
}

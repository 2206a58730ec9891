import { formatAmount } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { FONT_SIZES, type FontSize } from '~/shared/consts/typography';
import { fitNumber } from '~/shared/lib/fitNumber';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { NumberText, type Tone } from '~/shared/ui';

interface QuoteNumberProps {
  /** Null while none is typed. */
  digits: string | null;
  prefix?: string;
  suffix: string;
  /** The width that it may take. */
  room: number;
  size: FontSize;
  isPinned?: boolean;
  isStrong?: boolean;
  tone?: Tone;
  className?: string;
  testID?: string;
}

/** A number with its code, shrunk until every digit shows. */
export function QuoteNumber({
  digits,
  prefix = '',
  suffix,
  room,
  size,
  isPinned,
  ...props
}: QuoteNumberProps) {
  const style = useNumberStyle();
  const { textScale, pinnedScale } = useWindowLayout();
  const scale = isPinned ? pinnedScale : textScale;
  const text = digits === null ? '…' : formatAmount(digits, style);
  const fontSize = fitNumber(prefix + text + suffix, room, FONT_SIZES[size], scale) * scale;
  return (
    <NumberText
      fontSize={fontSize}
      lineSize={FONT_SIZES[size] * scale}
      prefix={prefix}
      suffix={suffix}
      {...props}>
      {text}
    </NumberText>
  );
}

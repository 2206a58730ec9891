import { memo } from 'react';
import { FONT_SIZES, type FontSize } from '~/shared/consts/typography';
import { fitNumber } from '~/shared/lib/layout/fitNumber';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { NumberText, type Tone } from '~/shared/ui';

interface QuoteNumberProps {
  children: string;
  suffix?: string;
  /** The width that it may take. */
  room: number;
  size: FontSize;
  isStrong?: boolean;
  isHeld?: boolean;
  tone?: Tone;
  testID?: string;
}

/** A number and the words on its line, shrunk until every digit shows. */
export const QuoteNumber = memo(function QuoteNumber({ room, size, ...props }: QuoteNumberProps) {
  const scale = useWindowLayout().pinnedScale;
  const line = props.children + (props.suffix ?? '');
  return (
    <NumberText
      fontSize={fitNumber(line, room, FONT_SIZES[size], scale) * scale}
      lineSize={FONT_SIZES[size] * scale}
      {...props}
    />
  );
});

import { ROW_WIDTHS } from '~/shared/consts/layout';
import { FONT_SIZES } from '~/shared/consts/typography';
import { fitNumber } from '~/shared/lib/fitNumber';
import type { WindowLayout } from '~/shared/lib/windowLayout';

/** What the widest code takes at normal text size, with a gap. */
const CODE_WIDTH = 48;

/** In a window narrower than this, at normal text size, the flag gives its room to the number. */
const LEAST_WIDTH_FOR_FLAG = 180;

export const rowsHaveFlags = ({ listWidth, textScale }: WindowLayout) =>
  listWidth / textScale >= LEAST_WIDTH_FOR_FLAG;

const lineWidth = (layout: WindowLayout) =>
  layout.listWidth -
  ROW_WIDTHS.margin -
  ROW_WIDTHS.handle -
  (rowsHaveFlags(layout) ? ROW_WIDTHS.flag : 0);

/** Under large text it always has a line of its own, so a swap changes no row's height. */
export function fitUnitLine(text: string, layout: WindowLayout) {
  const { textScale, isCrowded } = layout;
  return {
    width: isCrowded ? lineWidth(layout) : undefined,
    fontSize: fitNumber(text, lineWidth(layout), FONT_SIZES.caption, textScale) * textScale,
    lineSize: FONT_SIZES.caption * textScale,
  };
}

/** A row's amount shrinks to stay beside its code. Once too small there, it wraps to its own line. */
export function fitRowAmount(text: string, layout: WindowLayout) {
  const { textScale } = layout;
  const line = lineWidth(layout);
  const sizeIn = (width: number) => fitNumber(text, width, FONT_SIZES.title, textScale);
  const besideCode = Math.floor(line - CODE_WIDTH * textScale);
  const size = sizeIn(besideCode);
  if (size < FONT_SIZES.caption) return { width: line, fontSize: sizeIn(line) * textScale };
  return { width: besideCode, fontSize: size * textScale, lineSize: FONT_SIZES.title * textScale };
}

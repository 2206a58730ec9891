import { ROW_WIDTHS } from '~/shared/consts/layout';
import { FONT_SIZES } from '~/shared/consts/typography';
import { fitNumber } from '~/shared/lib/layout/fitNumber';
import type { WindowLayout } from '~/shared/lib/layout/windowLayout';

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

/** On a line narrower than this, at normal text size, a name and a unit line do not fit together. */
const LEAST_SHARED_LINE = 240;

/** What an average letter of a name takes, in ems, and the gap after it, in points. */
const LETTER_WIDTH = 0.5;
const NAME_GAP = 8;

/** The window alone decides this, so no swap changes a row's height. */
export const hasOwnUnitLine = (layout: WindowLayout) =>
  lineWidth(layout) / layout.textScale < LEAST_SHARED_LINE;

export function fitUnitLine(text: string, name: string, layout: WindowLayout) {
  const { textScale } = layout;
  const nameWidth = name.length * LETTER_WIDTH * FONT_SIZES.caption * textScale + NAME_GAP;
  const room = lineWidth(layout) - (hasOwnUnitLine(layout) ? 0 : nameWidth);
  return {
    fontSize: fitNumber(text, room, FONT_SIZES.caption, textScale) * textScale,
    lineSize: FONT_SIZES.caption * textScale,
  };
}

/** The size below which a number is too small: it takes its own line rather than shrink further. */
export const leastAmountSize = ({ pinnedScale }: WindowLayout) => FONT_SIZES.caption * pinnedScale;

/** A row's amount shrinks to stay beside its code, and is never larger than it is told. */
export function fitRowAmount(text: string, largest: number, layout: WindowLayout) {
  const { textScale, pinnedScale } = layout;
  const line = lineWidth(layout);
  const besideCode = Math.floor(line - CODE_WIDTH * textScale);
  const lineSize = Math.min(FONT_SIZES.title * textScale, FONT_SIZES.large * pinnedScale);
  const sizeIn = (width: number) =>
    fitNumber(text, width, lineSize / pinnedScale, pinnedScale) * pinnedScale;
  const size = sizeIn(besideCode);
  const isBeside = size >= leastAmountSize(layout);
  const fontSize = Math.min(isBeside ? size : sizeIn(line), largest);
  return { width: isBeside ? besideCode : line, fontSize, lineSize };
}

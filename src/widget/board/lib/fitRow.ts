import { ROW_WIDTHS } from '~/shared/consts/layout';
import { FONT_SIZES, LINE_HEIGHTS, NUMBER_LINE_HEIGHT } from '~/shared/consts/typography';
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

// At normal text size, a line narrower than the first may have to wrap a name beside its unit line.
// One narrower than the second has no room for the two together.
const LEAST_UNWRAPPED_LINE = 240;
const LEAST_SHARED_LINE = 210;

/** What an average letter of a name takes, in ems, and the gap after it, in points. */
const LETTER_WIDTH = 0.5;
const NAME_GAP = 8;

/** The most that a row's padding and its border add to its lines. */
const ROW_EDGES = { regular: 17, compact: 7, tight: 7 };

const isNarrowerThan = (least: number, layout: WindowLayout) =>
  lineWidth(layout) / layout.textScale < least;

/** The window alone decides this, so no swap changes a row's height. */
export const hasOwnNameLine = (layout: WindowLayout) => isNarrowerThan(LEAST_SHARED_LINE, layout);

export const mayWrapName = (layout: WindowLayout) => isNarrowerThan(LEAST_UNWRAPPED_LINE, layout);

const amountLineSize = ({ textScale, pinnedScale }: WindowLayout) =>
  Math.min(FONT_SIZES.title * textScale, FONT_SIZES.large * pinnedScale);

/** Where a name may wrap, every row has room for that, so again no swap changes a height. */
export function leastRowHeight(layout: WindowLayout) {
  if (!mayWrapName(layout)) return layout.density === 'regular' ? 60 : 52;
  const nameLines = 2 * FONT_SIZES.caption * LINE_HEIGHTS.en * layout.textScale;
  const amountLine = amountLineSize(layout) * NUMBER_LINE_HEIGHT;
  return Math.ceil(amountLine + nameLines) + ROW_EDGES[layout.density];
}

/** The unit line, beside the caption that shares its line, if one does. */
export function fitUnitLine(text: string, caption: string, layout: WindowLayout) {
  const { textScale } = layout;
  const unbroken = mayWrapName(layout) ? caption.split(/ (?=\S+$)/) : [caption];
  const letters = Math.max(...unbroken.map((part) => part.length));
  const captionWidth =
    letters && letters * LETTER_WIDTH * FONT_SIZES.caption * textScale + NAME_GAP;
  const room = lineWidth(layout) - captionWidth;
  return {
    fontSize: fitNumber(text, room, FONT_SIZES.caption, textScale) * textScale,
    // A caption's line is a little higher than a number's, and the two have to be level.
    lineSize: FONT_SIZES.caption * textScale * (caption ? LINE_HEIGHTS.en / NUMBER_LINE_HEIGHT : 1),
  };
}

/** A name that stands beside the amount leaves it half of the line. */
export function fitLeadingName(name: string, layout: WindowLayout) {
  const normalWidth = name.length * LETTER_WIDTH * FONT_SIZES.body;
  const scale = Math.min(layout.textScale, lineWidth(layout) / 2 / normalWidth);
  return { scale, width: normalWidth * scale + NAME_GAP };
}

export const codeWidth = ({ textScale }: WindowLayout) => CODE_WIDTH * textScale;

/** A row's amount takes a line of its own before it shrinks. */
export function fitRowAmount(text: string, leadWidth: number, layout: WindowLayout) {
  const { pinnedScale } = layout;
  const line = lineWidth(layout);
  const beside = Math.floor(line - leadWidth);
  const lineSize = amountLineSize(layout);
  const sizeIn = (width: number) =>
    fitNumber(text, width, lineSize / pinnedScale, pinnedScale) * pinnedScale;
  const fontSize = sizeIn(line);
  const hasOwnLine = sizeIn(beside) !== fontSize;
  return { hasOwnLine, width: hasOwnLine ? line : beside, fontSize, lineSize };
}

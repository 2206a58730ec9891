import { FONT_SIZES } from '~/shared/consts/typography';
import { fitNumber } from '~/shared/lib/fitNumber';
import type { WindowLayout } from '~/shared/lib/windowLayout';

export const HANDLE_WIDTH = 44;

// The widths that a row's classes spend on its margin and its flag, and on its code with a gap.
const ROW_MARGIN = 16;
const ROW_FLAG_WIDTH = 46;
const ROW_CODE_WIDTH = 48;

/** In a window narrower than this, at normal text size, the flag gives its room to the number. */
const LEAST_WIDTH_FOR_FLAG = 180;

export const rowsHaveFlags = ({ listWidth, textScale }: WindowLayout) =>
  listWidth / textScale >= LEAST_WIDTH_FOR_FLAG;

/** A row's amount shrinks to stay beside its code. Once too small there, it wraps to its own line. */
export function fitRowAmount(text: string, layout: WindowLayout) {
  const { listWidth, textScale } = layout;
  const line = listWidth - ROW_MARGIN - HANDLE_WIDTH - (rowsHaveFlags(layout) ? ROW_FLAG_WIDTH : 0);
  const sizeIn = (width: number) => fitNumber(text, width, FONT_SIZES.title, textScale);
  const besideCode = Math.floor(line - ROW_CODE_WIDTH * textScale);
  const size = sizeIn(besideCode);
  if (size < FONT_SIZES.caption) return { width: line, fontSize: sizeIn(line) * textScale };
  return { width: besideCode, fontSize: size * textScale, lineSize: FONT_SIZES.title * textScale };
}

const CARD_DENSITIES = {
  regular: {
    margin: 16,
    padding: 12,
    gapAbove: 4,
    gapBelow: 8,
    height: 92,
    size: FONT_SIZES.display,
  },
  compact: {
    margin: 12,
    padding: 8,
    gapAbove: 0,
    gapBelow: 4,
    height: 68,
    size: FONT_SIZES.largest,
  },
};

/** The card's measures. They depend on the window alone, so no key or swap can move the list. */
export function measureCard({ isCompact, listWidth, pinnedScale }: WindowLayout) {
  const density = CARD_DENSITIES[isCompact ? 'compact' : 'regular'];
  const height = Math.round(density.height * pinnedScale);
  return { ...density, height, innerWidth: listWidth - 2 * (density.margin + density.padding) };
}

const CARD_FLAG_WIDTH = 54;
const CARD_CODE_WIDTH = 44;
/** What an average letter of a name takes, with some to spare. */
const LETTER_WIDTH = 0.53 * FONT_SIZES.note;
const AMOUNT_PADDING = 16;

/** The amount stays larger than the rows': the name gives it room first, and then the flag. */
export function fitCard(name: string, amount: string, layout: WindowLayout) {
  const { innerWidth, size } = measureCard(layout);
  const scale = layout.pinnedScale;

  function arrange(hasName: boolean, hasFlag: boolean) {
    const label = Math.max(CARD_CODE_WIDTH, hasName ? name.length * LETTER_WIDTH : 0) * scale;
    const room = innerWidth - label - (hasFlag ? CARD_FLAG_WIDTH : 0) - AMOUNT_PADDING;
    return { hasName, hasFlag, amountSize: fitNumber(amount, room, size, scale) };
  }

  const roomy = [arrange(true, true), arrange(false, true)];
  return roomy.find(({ amountSize }) => amountSize >= FONT_SIZES.large) ?? arrange(false, false);
}

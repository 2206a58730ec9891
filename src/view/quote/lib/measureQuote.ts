import { FONT_LINE_HEIGHT, FONT_SIZES, NUMBER_LINE_HEIGHT } from '~/shared/consts/typography';
import type { WindowLayout } from '~/shared/lib/layout/windowLayout';

const DENSITIES = {
  regular: { margin: 16, gap: 8, leastHeight: 56 },
  compact: { margin: 12, gap: 6, leastHeight: 44 },
};

export const FIELD_BORDER = 2;

/** Three rows, each of a wide field and a narrow one. No key changes any of these measures. */
export function measureQuote({ density, isCrowded, listWidth, pinnedScale }: WindowLayout) {
  const { margin, gap, leastHeight } = DENSITIES[density === 'regular' ? 'regular' : 'compact'];
  const width = listWidth - 2 * margin;
  // Room for the fee's label, or for a flag and a code.
  const narrow = Math.round(isCrowded ? 24 + 62 * pinnedScale : 72 + 40 * pinnedScale);
  const twoLines = FONT_SIZES.caption * FONT_LINE_HEIGHT + FONT_SIZES.title * NUMBER_LINE_HEIGHT;
  const rowHeight = Math.max(leastHeight, Math.ceil(twoLines * pinnedScale) + 2 * FIELD_BORDER + 1);
  return { margin, gap, width, narrow, wide: width - gap - narrow, rowHeight };
}

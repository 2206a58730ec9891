import { FONT_SIZES, NUMBER_LINE_HEIGHT } from '~/shared/consts/typography';
import { fitNumber } from '~/shared/lib/layout/fitNumber';
import type { WindowLayout } from '~/shared/lib/layout/windowLayout';

// The inset keeps the selection clear of the card's top edge and corner.
// prettier-ignore
const DENSITIES = {
  regular: { margin: 16, padding: 12, inset: 10, gapAbove: 4, gapBelow: 8, radius: 20, size: 'display', homeSize: 'large', nameSize: 'note' },
  compact: { margin: 12, padding: 10, inset: 5, gapAbove: 0, gapBelow: 2, radius: 16, size: 'largest', homeSize: 'large', nameSize: 'caption' },
  tight: { margin: 8, padding: 8, inset: 1.5, gapAbove: 0, gapBelow: 1, radius: 12, size: 'large', homeSize: 'body', nameSize: 'caption' },
} as const;

/** The card's measures. They depend on the window alone, so no key or swap can move the list. */
export function measureCard({ density, listWidth, pinnedScale }: WindowLayout) {
  const measures = DENSITIES[density];
  const { margin, padding, inset, size, homeSize } = measures;
  const twoLines = (FONT_SIZES[size] + FONT_SIZES[homeSize]) * NUMBER_LINE_HEIGHT * pinnedScale;
  const height = Math.round(twoLines) + 2 * inset;
  return { ...measures, height, innerWidth: listWidth - 2 * (margin + padding) };
}

// The widths that the card's classes spend on the flag, the widest code, its chevron, and each side
// of a number.
const FLAG_WIDTH = 52;
const CODE_WIDTH = 44;
const CHEVRON_WIDTH = 20;
const NUMBER_PADDING = 8;

/** What an average letter of a name takes, in ems, with some to spare. */
const LETTER_WIDTH = 0.54;

/** The home line is at most this share of the amount's size, which makes it the next one down. */
const HOME_SHARE = 0.84;

interface CardText {
  name: string;
  amount: string;
  homeLine: string | null;
}

/** Its numbers stay as large as they can: the name gives them room first, then the flag. */
export function fitCard({ name, amount, homeLine }: CardText, layout: WindowLayout) {
  const { innerWidth, size, homeSize: fullHome, nameSize } = measureCard(layout);
  const scale = layout.pinnedScale;

  function arrange(hasName: boolean, hasFlag: boolean) {
    const nameWidth = hasName ? name.length * LETTER_WIDTH * FONT_SIZES[nameSize] * scale : 0;
    const labelWidth = Math.max(CODE_WIDTH * scale + CHEVRON_WIDTH, nameWidth);
    const room = innerWidth - labelWidth - (hasFlag ? FLAG_WIDTH : 0);
    const amountSize = fitNumber(amount, room - 2 * NUMBER_PADDING, FONT_SIZES[size], scale);
    const largestHome = Math.min(FONT_SIZES[fullHome], amountSize * HOME_SHARE);
    const homeSize = homeLine
      ? fitNumber(homeLine, room - NUMBER_PADDING, largestHome, scale)
      : largestHome;
    return { hasName, hasFlag, amountSize: amountSize * scale, homeSize: homeSize * scale };
  }

  const wanted = Math.min(FONT_SIZES.title, FONT_SIZES[fullHome]) * scale;
  const roomy = [arrange(true, true), arrange(false, true)];
  return roomy.find(({ homeSize }) => homeSize >= wanted) ?? arrange(false, false);
}

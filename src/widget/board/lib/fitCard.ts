import { FONT_SIZES, NUMBER_LINE_HEIGHT } from '~/shared/consts/typography';
import { fitNumber } from '~/shared/lib/fitNumber';
import type { WindowLayout } from '~/shared/lib/windowLayout';

const DENSITIES = {
  regular: {
    margin: 16,
    padding: 12,
    gapAbove: 4,
    gapBelow: 8,
    leastHeight: 92,
    size: 'display',
    nameSize: 'note',
  },
  compact: {
    margin: 12,
    padding: 8,
    gapAbove: 0,
    gapBelow: 3,
    leastHeight: 72,
    size: 'largest',
    nameSize: 'caption',
  },
} as const;

/** The card's measures. They depend on the window alone, so no key or swap can move the list. */
export function measureCard({ isCompact, listWidth, pinnedScale }: WindowLayout) {
  const density = DENSITIES[isCompact ? 'compact' : 'regular'];
  const twoLines = (FONT_SIZES[density.size] + FONT_SIZES.large) * NUMBER_LINE_HEIGHT * pinnedScale;
  const height = Math.max(
    density.leastHeight,
    Math.ceil(twoLines) + (isCompact ? 2 : density.padding)
  );
  return { ...density, height, innerWidth: listWidth - 2 * (density.margin + density.padding) };
}

// The widths that the card's classes spend on the flag, the widest code and each side of a number.
const FLAG_WIDTH = 52;
const CODE_WIDTH = 44;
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

/** Its numbers stay at least as large as the rows': the name gives them room first, then the flag. */
export function fitCard({ name, amount, homeLine }: CardText, layout: WindowLayout) {
  const { innerWidth, size, nameSize } = measureCard(layout);
  const scale = layout.pinnedScale;

  function arrange(hasName: boolean, hasFlag: boolean) {
    const nameWidth = hasName ? name.length * LETTER_WIDTH * FONT_SIZES[nameSize] : 0;
    const room = innerWidth - Math.max(CODE_WIDTH, nameWidth) * scale - (hasFlag ? FLAG_WIDTH : 0);
    const amountSize = fitNumber(amount, room - 2 * NUMBER_PADDING, FONT_SIZES[size], scale);
    const largestHome = Math.min(FONT_SIZES.large, amountSize * HOME_SHARE);
    const homeSize = homeLine
      ? fitNumber(homeLine, room - NUMBER_PADDING, largestHome, scale)
      : largestHome;
    return { hasName, hasFlag, amountSize: amountSize * scale, homeSize: homeSize * scale };
  }

  const roomy = [arrange(true, true), arrange(false, true)];
  return (
    roomy.find(({ homeSize }) => homeSize >= FONT_SIZES.title * scale) ?? arrange(false, false)
  );
}

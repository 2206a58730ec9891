import {
  FONT_LINE_HEIGHT,
  FONT_SIZES,
  NUMBER_LINE_HEIGHT,
  type FontSize,
} from '~/shared/consts/typography';
import { fitNumber } from '~/shared/lib/layout/fitNumber';
import type { WindowLayout } from '~/shared/lib/layout/windowLayout';
import { clamp } from '~/shared/lib/numbers/clamp';

// The inset keeps the selection clear of the card's top edge and corner.
// prettier-ignore
const DENSITIES = {
  regular: { margin: 16, padding: 12, inset: 10, foot: 6, gapAbove: 4, gapBelow: 8, radius: 20, size: 'display', homeSize: 'large', nameSize: 'note' },
  compact: { margin: 12, padding: 10, inset: 6, foot: 3, gapAbove: 0, gapBelow: 2, radius: 16, size: 'largest', homeSize: 'large', nameSize: 'caption' },
  tight: { margin: 8, padding: 8, inset: 2, foot: 1, gapAbove: 0, gapBelow: 1, radius: 12, size: 'large', homeSize: 'body', nameSize: 'caption' },
} as const;

const FLAG_HEIGHT = 26;

/** The card's measures. They depend on the window alone, so no key or swap can move the list. */
export function measureCard({ density, listWidth, pinnedScale }: WindowLayout) {
  const measures = DENSITIES[density];
  const { margin, padding, inset, foot, size, homeSize, nameSize } = measures;
  const lineOf = (of: FontSize) => FONT_SIZES[of] * NUMBER_LINE_HEIGHT * pinnedScale;
  const nameLine = FONT_SIZES[nameSize] * FONT_LINE_HEIGHT * pinnedScale;
  const labelHeight = Math.max(FLAG_HEIGHT, lineOf('heading')) + nameLine;
  // The home line has the card's whole width, unless the window is too low for it to clear the name.
  const isHomeUnderName = density !== 'tight';
  const upperHeight = inset + Math.round(Math.max(lineOf(size), isHomeUnderName ? labelHeight : 0));
  return {
    ...measures,
    isHomeUnderName,
    /** The box of what stands above a home line. */
    upperBox: { height: upperHeight, paddingTop: inset },
    height: upperHeight + Math.round(lineOf(homeSize)) + foot,
    innerWidth: listWidth - 2 * (margin + padding),
  };
}

// The widths that the card's classes spend on the flag, the widest code, its chevron, and each side
// of a number.
const FLAG_WIDTH = 38;
const CODE_WIDTH = 44;
const CHEVRON_WIDTH = 20;
const NUMBER_PADDING = 8;

/** What an average letter of a name takes, in ems, with some to spare. */
const LETTER_WIDTH = 0.54;

/** The home line is at most this share of the amount's size, which makes it the next one down. */
const HOME_SHARE = 0.84;

/** A long name grows with the text size only until it takes this share of the card. */
const NAME_SHARE = 0.4;

/** The size of the home currency's Arabic name, as a share of its amount's. */
export const HOME_NAME_SHARE = 0.75;

interface CardText {
  name: string;
  amount: string;
  homeLine: string | null;
  /** What follows the home line's number in Arabic, where no code does. */
  homeName: string;
  isEverydayAmount: boolean;
}

/** Its numbers are as large as fits. Only a very long one takes the room of the flag and the name. */
export function fitCard(text: CardText, layout: WindowLayout) {
  const { name, amount, homeLine, homeName, isEverydayAmount } = text;
  const {
    innerWidth,
    isHomeUnderName,
    size,
    homeSize: fullHome,
    nameSize: fullName,
  } = measureCard(layout);
  const scale = layout.pinnedScale;
  const nameEms = name.length * LETTER_WIDTH;
  const nameSize = clamp(
    (innerWidth * NAME_SHARE) / nameEms,
    FONT_SIZES.caption,
    FONT_SIZES[fullName] * scale
  );
  const codeWidth = CODE_WIDTH * scale + CHEVRON_WIDTH;
  const homeNameEms = homeName.length * LETTER_WIDTH * HOME_NAME_SHARE;

  function arrange(isNamed: boolean) {
    const labelWidth = isNamed ? Math.max(FLAG_WIDTH + codeWidth, nameEms * nameSize) : codeWidth;
    const room = innerWidth - labelWidth;
    const amountSize = fitNumber(amount, room - 2 * NUMBER_PADDING, FONT_SIZES[size], scale);
    const largestHome = Math.min(FONT_SIZES[fullHome], amountSize * HOME_SHARE);
    const homeRoom = (isHomeUnderName ? innerWidth : room) - NUMBER_PADDING;
    const homeSize = homeLine
      ? fitNumber(homeLine, homeRoom, largestHome, scale, homeNameEms)
      : largestHome;
    return { isNamed, nameSize, amountSize: amountSize * scale, homeSize: homeSize * scale };
  }

  const named = arrange(true);
  const hasRoom = named.homeSize >= Math.min(FONT_SIZES.title, FONT_SIZES[fullHome]) * scale;
  return isEverydayAmount || hasRoom ? named : arrange(false);
}

import { FONT_SIZES } from '../../consts/typography';

// IBM Plex's advance widths in ems. Its digits are tabular, and no code's letters average more.
const CAPITAL_WIDTH = 0.78;
const DIGIT_WIDTH = 0.6;
const SIGN_WIDTH = 0.3;

/** Largest first. Keeping to these sizes spares most keys a resize, and keeps rows alike. */
const TYPE_SCALE = Object.values(FONT_SIZES);

function widthOf(character: string) {
  if ((character >= '0' && character <= '9') || character === '=') return DIGIT_WIDTH;
  return /[A-Z%—…]/.test(character) ? CAPITAL_WIDTH : SIGN_WIDTH;
}

/**
 * The largest size, before the text scale, at which a number and its code fit the width. Going by
 * length rather than by measuring shows every digit from the first frame. `extraEms` is for any
 * words that shrink along with it.
 */
export function fitNumber(
  text: string,
  width: number,
  fullSize: number,
  textScale: number,
  extraEms = 0
) {
  const ems = [...text].reduce((sum, character) => sum + widthOf(character), extraEms);
  // Some screens round each glyph's width to a whole pixel.
  const largest = Math.min(fullSize, (width - text.length / 2) / ems / textScale);
  return TYPE_SCALE.find((size) => size <= largest) ?? largest;
}

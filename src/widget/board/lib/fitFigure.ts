import { FONT_SIZES } from '~/shared/consts/typography';

// IBM Plex's advance widths in ems. Its digits are tabular; any sign or space fits the second.
const DIGIT_WIDTH = 0.6;
const SIGN_WIDTH = 0.32;

/** How far a number shrinks to stay beside its label before it takes a line of its own. */
const LEAST_INLINE_SHARE = 0.55;

/** Largest first. Keeping to these sizes spares most keys a resize, and keeps rows alike. */
const TYPE_SCALE = Object.values(FONT_SIZES);

export interface FigureRoom {
  /** The size for a number that has all the room it needs, at normal text size. */
  fullSize: number;
  textScale: number;
  besideLabel: number;
  onOwnLine: number;
  /** What the number's own padding takes from either width. */
  padding?: number;
}

/** Sizes a number by its length, so every digit shows from the first frame on any platform. */
export function fitFigure(text: string, room: FigureRoom) {
  const { fullSize, textScale, besideLabel, onOwnLine, padding = 0 } = room;
  const digits = text.replace(/\D/g, '').length;
  const ems = digits * DIGIT_WIDTH + (text.length - digits) * SIGN_WIDTH;
  // Some screens round each glyph's width to a whole pixel.
  const slack = padding + text.length / 2;

  function sizeFor(width: number) {
    const most = Math.min(fullSize, (width - slack) / ems / textScale);
    return TYPE_SCALE.find((size) => size <= most) ?? most;
  }

  const leastInline = Math.max(fullSize * LEAST_INLINE_SHARE, FONT_SIZES.caption);
  const hasOwnLine = sizeFor(besideLabel) < leastInline;
  return { fontSize: sizeFor(hasOwnLine ? onOwnLine : besideLabel) * textScale, hasOwnLine };
}

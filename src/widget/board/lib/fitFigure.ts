// IBM Plex's advance widths in ems. Its digits are tabular; any sign or space fits the second.
const DIGIT_WIDTH = 0.6;
const SIGN_WIDTH = 0.32;

/** How far a number shrinks to stay beside its label before it takes a line of its own. */
const LEAST_INLINE_SHARE = 0.6;

export interface FigureRoom {
  /** The size for a number that has all the room it needs. */
  fullSize: number;
  besideLabel: number;
  onOwnLine: number;
  /** What the number's own padding takes from either width. */
  padding?: number;
}

/** Sizes a number by its length, so every digit shows from the first frame on any platform. */
export function fitFigure(
  text: string,
  { fullSize, besideLabel, onOwnLine, padding = 0 }: FigureRoom
) {
  const digits = text.replace(/\D/g, '').length;
  const ems = digits * DIGIT_WIDTH + (text.length - digits) * SIGN_WIDTH;
  // Some screens round each glyph's width to a whole pixel.
  const slack = padding + text.length / 2;
  const sizeFor = (width: number) => Math.min(fullSize, Math.floor((width - slack) / ems));
  const hasOwnLine = sizeFor(besideLabel) < fullSize * LEAST_INLINE_SHARE;
  return { fontSize: sizeFor(hasOwnLine ? onOwnLine : besideLabel), hasOwnLine };
}

/** The widest that content grows, so a tablet gets a centred column. */
export const COLUMN_WIDTH = 600;

/** The least width and height of anything that can be tapped. */
export const LEAST_TARGET = 44;

/** What a row spends on its parts. Its classes, its numbers' sizes and its touches all go by these. */
export const ROW_WIDTHS = { margin: 16, flag: 46, handle: LEAST_TARGET };

/** Below this window height, the pinned parts give up padding to the list. */
export const COMPACT_HEIGHT = 700;

/** Below this one, a keypad under the list leaves little else, and every part is at its smallest. */
export const TIGHT_HEIGHT = 420;

/** The lowest window in which the header, the card and all keys are whole. */
export const LEAST_HEIGHT = 280;

/** A window's width over its text scale, below which choices stack. */
export const CROWDED_WIDTH = 280;

/** From this width, a window that is wider than it is tall has the keypad beside the list. */
export const WIDE_WIDTH = 560;

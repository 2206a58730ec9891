/** The widest that content grows, so a tablet gets a centred column. */
export const COLUMN_WIDTH = 600;

/** The least width and height of anything that can be tapped. */
export const LEAST_TARGET = 44;

/** What a row spends on its parts. Its classes, its numbers' sizes and its touches all go by these. */
export const ROW_WIDTHS = { margin: 16, flag: 46, handle: LEAST_TARGET };

/** Below this window height, the pinned parts give up padding to the list. */
export const COMPACT_HEIGHT = 700;

/** A window's width over its text scale, below which choices stack. */
export const CROWDED_WIDTH = 280;

/** In a window lower than this, the keypad stands beside the list. */
export const LOW_HEIGHT = 460;

export const SIDE_KEYPAD_WIDTH = 240;

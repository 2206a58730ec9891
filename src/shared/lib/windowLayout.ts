import { createContext, use } from 'react';
import {
  COLUMN_WIDTH,
  COMPACT_HEIGHT,
  CROWDED_WIDTH,
  LOW_HEIGHT,
  SIDE_KEYPAD_WIDTH,
} from '../consts/layout';

/** How a window of this size is shared out, and how large its text should be. */
export function layoutFor(width: number, height: number, textScale: number) {
  const columnWidth = Math.min(width, COLUMN_WIDTH);
  const hasSideKeypad = height < LOW_HEIGHT && width > height;
  const pinnedLimit = Math.max(1.25, Math.min(width / 260, height / 500));
  return {
    hasSideKeypad,
    keypadWidth: hasSideKeypad ? SIDE_KEYPAD_WIDTH : columnWidth,
    listWidth: columnWidth - (hasSideKeypad ? SIDE_KEYPAD_WIDTH : 0),
    isCompact: height < COMPACT_HEIGHT,
    /** Large text on a phone leaves no room for labels side by side. */
    isCrowded: width / textScale < CROWDED_WIDTH,
    textScale,
    /** Parts that cannot scroll stop growing where they would squeeze the list out. */
    pinnedScale: Math.min(textScale, pinnedLimit),
  };
}

export type WindowLayout = ReturnType<typeof layoutFor>;

export const WindowLayoutContext = createContext(layoutFor(390, 844, 1));

export const useWindowLayout = () => use(WindowLayoutContext);

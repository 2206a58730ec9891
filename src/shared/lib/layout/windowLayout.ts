import { createContext, use } from 'react';
import {
  COLUMN_WIDTH,
  COMPACT_HEIGHT,
  CROWDED_WIDTH,
  LEAST_HEIGHT,
  TIGHT_HEIGHT,
  WIDE_WIDTH,
} from '../../consts/layout';
import { clamp } from '../numbers/clamp';

function densityOf(height: number, hasSideKeypad: boolean) {
  if (height < TIGHT_HEIGHT && !hasSideKeypad) return 'tight';
  return height < COMPACT_HEIGHT ? 'compact' : 'regular';
}

/** How the safe part of a window is shared out, and how large its text should be. */
export function layoutFor(width: number, height: number, textScale: number) {
  const hasSideKeypad = width > height && width >= WIDE_WIDTH;
  const sideWidth = hasSideKeypad ? Math.round(clamp(width * 0.4, 248, 400)) : 0;
  const listWidth = Math.min(width - sideWidth, COLUMN_WIDTH);
  const density = densityOf(height, hasSideKeypad);
  const pinnedLimit =
    density === 'tight'
      ? clamp(height / LEAST_HEIGHT, 1, 1.25)
      : Math.max(1.25, Math.min(listWidth / 260, height / 500));
  return {
    height,
    hasSideKeypad,
    listWidth,
    keypadWidth: sideWidth || listWidth,
    density,
    /** Large text on a phone leaves no room for labels side by side. */
    isCrowded: width / textScale < CROWDED_WIDTH,
    textScale,
    /** Parts that cannot scroll stop growing where they would squeeze the list out. */
    pinnedScale: Math.min(textScale, pinnedLimit),
  } as const;
}

export type WindowLayout = ReturnType<typeof layoutFor>;

export const WindowLayoutContext = createContext(layoutFor(390, 844, 1));

export const useWindowLayout = () => use(WindowLayoutContext);

import type { AmountKey } from '~/entity/currency';
import { clamp } from '~/shared/lib/clamp';
import type { Spot } from '~/shared/lib/strayTouch';
import type { WindowLayout } from '~/shared/lib/windowLayout';

// The one table from which the keys are both drawn and found. A key repeats in each cell it spans.
const GRID: AmountKey[][] = [
  ['1', '2', '3', 'backspace'],
  ['4', '5', '6', 'backspace'],
  ['7', '8', '9', 'clear'],
  ['decimal', '0', '0', 'clear'],
];
const CELLS = GRID.flat();
const SIDE = GRID.length;

/** In reading order: the erasing keys follow the digits. */
export const KEYS: AmountKey[] = [
  ...new Set(GRID.flatMap((row) => row.slice(0, -1))),
  'backspace',
  'clear',
];

/** These wait for the release, so a swipe from the screen's edge erases nothing. */
export const actsOnRelease = (key: AmountKey): key is 'backspace' | 'clear' =>
  key === 'backspace' || key === 'clear';

const DENSITIES = {
  regular: { margin: 9, gap: 6, keyHeight: 52 },
  compact: { margin: 3, gap: 3, keyHeight: 44 },
};

/** What a key's digit needs at normal text size. */
const LABEL_HEIGHT = 32;

export function measureGrid({ isCompact, keypadWidth, pinnedScale }: WindowLayout) {
  const { margin, gap, keyHeight } = DENSITIES[isCompact ? 'compact' : 'regular'];
  const rowHeight = Math.max(keyHeight, Math.ceil(LABEL_HEIGHT * pinnedScale)) + gap;
  return {
    margin,
    gap,
    width: keypadWidth - 2 * margin,
    height: SIDE * rowHeight,
    textScale: pinnedScale,
  };
}

export type Grid = ReturnType<typeof measureGrid>;

export function frameOf(key: AmountKey, { width, height, gap }: Grid) {
  const [first, last] = [CELLS.indexOf(key), CELLS.lastIndexOf(key)];
  const [cellWidth, cellHeight] = [width / SIDE, height / SIDE];
  return {
    left: (first % SIDE) * cellWidth + gap / 2,
    top: Math.floor(first / SIDE) * cellHeight + gap / 2,
    width: (((last - first) % SIDE) + 1) * cellWidth - gap,
    height: (Math.floor((last - first) / SIDE) + 1) * cellHeight - gap,
  };
}

/** The gaps belong to the nearest key, so no touch on the grid is lost. */
export function keyAt({ x, y }: Spot, { width, height }: Grid) {
  const cellAt = (share: number) => clamp(Math.floor(share * SIDE), 0, SIDE - 1);
  return GRID[cellAt(y / height)]?.[cellAt(x / width)];
}

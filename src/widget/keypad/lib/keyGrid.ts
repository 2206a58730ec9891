import type { SumKey } from '~/entity/converter';
import type { AmountKey } from '~/entity/currency';
import { LEAST_TARGET } from '~/shared/consts/layout';
import { clamp } from '~/shared/lib/numbers/clamp';
import type { Spot } from '~/shared/lib/touch/finger';
import type { WindowLayout } from '~/shared/lib/layout/windowLayout';

export type KeyName = AmountKey | SumKey | 'next';

// The tables from which the keys are both drawn and found. A key repeats in each row that it spans.
const DIGIT_COLUMNS: KeyName[][] = [
  ['1', '4', '7', 'decimal'],
  ['2', '5', '8', '0'],
  ['3', '6', '9', '000'],
];
const FORM_COLUMNS: KeyName[][] = [['backspace', 'clear', 'next', 'next']];
const SUM_COLUMNS: KeyName[][] = [
  ['divide', 'times', 'minus', 'plus'],
  ['backspace', 'backspace', 'clear', 'equals'],
];
const ROWS = [0, 1, 2, 3];

/** The share of the width that each column beside the digits takes on the converter. */
const SUM_COLUMN_SHARE = 0.17;

/** These wait for the release, so a swipe from the screen's edge erases and ends nothing. */
export const actsOnRelease = (key: KeyName) =>
  key === 'backspace' || key === 'clear' || key === 'equals' || key === 'next';

const DENSITIES = {
  regular: { margin: 9, gap: 6, keyHeight: 52 },
  compact: { margin: 3, gap: 3, keyHeight: LEAST_TARGET },
  bare: { margin: 0, gap: 2, keyHeight: LEAST_TARGET },
};

/** What a key's digit needs at normal text size. */
const LABEL_HEIGHT = 32;

/** Only in a window lower than this do the keys give up their tray's margin. */
const LEAST_HEIGHT_FOR_MARGIN = 310;

export function measureGrid(layout: WindowLayout, hasSums: boolean) {
  const { density, keypadWidth, pinnedScale } = layout;
  const tightest = layout.height < LEAST_HEIGHT_FOR_MARGIN ? 'bare' : 'compact';
  const { margin, gap, keyHeight } = DENSITIES[density === 'tight' ? tightest : density];
  const width = keypadWidth - 2 * margin;
  const rowHeight = Math.max(keyHeight, Math.ceil(LABEL_HEIGHT * pinnedScale)) + gap;
  const others = hasSums ? SUM_COLUMNS : FORM_COLUMNS;
  const otherWidth = hasSums ? Math.max(width * SUM_COLUMN_SHARE, LEAST_TARGET + gap) : width / 4;
  const digitsWidth = width - others.length * otherWidth;
  const digitWidth = digitsWidth / DIGIT_COLUMNS.length;
  const columns = [
    ...DIGIT_COLUMNS.map((keys, at) => ({ keys, left: at * digitWidth, width: digitWidth })),
    ...others.map((keys, at) => ({ keys, left: digitsWidth + at * otherWidth, width: otherWidth })),
  ];
  // In reading order: the digits by rows, then the rest by columns.
  const digits = ROWS.flatMap((row) => DIGIT_COLUMNS.flatMap((keys) => keys[row] ?? []));
  const keys = [...new Set([...digits, ...others.flat()])];
  const height = ROWS.length * rowHeight;
  return { margin, gap, width, height, rowHeight, columns, keys, textScale: pinnedScale };
}

export type Grid = ReturnType<typeof measureGrid>;

export function frameOf(key: KeyName, { columns, rowHeight, gap }: Grid) {
  const { keys = [], left = 0, width = 0 } = columns.find((each) => each.keys.includes(key)) ?? {};
  const [first, last] = [keys.indexOf(key), keys.lastIndexOf(key)];
  return {
    left: left + gap / 2,
    top: first * rowHeight + gap / 2,
    width: width - gap,
    height: (last - first + 1) * rowHeight - gap,
  };
}

/** A key with its share of the gaps, in a window where the grid starts at this corner. */
export function reachOf(key: KeyName, grid: Grid, corner: Spot) {
  const { left, top, width, height } = frameOf(key, { ...grid, gap: 0 });
  return { x: corner.x + left, y: corner.y + top, width, height };
}

/** The gaps belong to the nearest key, so no touch on the grid is lost. */
export function keyAt({ x, y }: Spot, { columns, rowHeight }: Grid) {
  const column = columns.find(({ left, width }) => x < left + width) ?? columns.at(-1);
  return column?.keys[clamp(Math.floor(y / rowHeight), 0, ROWS.length - 1)];
}

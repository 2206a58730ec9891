import type { SharedValue } from 'react-native-reanimated';
import { create } from 'zustand';
import type { CurrencyCode } from '~/entity/currency';

/** A row that has left its cell to follow a finger. */
export interface Lift {
  kind: 'swipe' | 'drag';
  code: CurrencyCode;
  from: number;
  to: number;
  /** Where it lay in the list's window. */
  top: number;
  height: number;
  windowHeight: number;
  /** How far the finger has gone since it landed, kept up to date on the UI thread. */
  travel: SharedValue<number>;
}

interface TouchedRow {
  pressedPosition: number | null;
  /** The row whose amount is copied if the finger lifts now. */
  heldCode: CurrencyCode | null;
  lift: Lift | null;
}

/** What the list's finger has done to a row, for the cells to draw. */
export const useTouchedRow = create<TouchedRow>(() => ({
  pressedPosition: null,
  heldCode: null,
  lift: null,
}));

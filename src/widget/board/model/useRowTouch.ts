import type { FlashListRef } from '@shopify/flash-list';
import type { SharedValue } from 'react-native-reanimated';
import { create } from 'zustand';
import type { CurrencyCode } from '~/entity/currency';

/** The list's items are positions. Each row looks up its own currency, so a swap redraws no list. */
export type RowList = FlashListRef<number>;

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

interface RowTouchState {
  pressedPosition: number | null;
  lift: Lift | null;
  /** The row that a screen reader has moved, until its focus has followed. */
  focusCode: CurrencyCode | null;
}

export const useRowTouch = create<RowTouchState>(() => ({
  pressedPosition: null,
  lift: null,
  focusCode: null,
}));

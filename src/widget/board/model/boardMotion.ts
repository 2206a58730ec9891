import { create } from 'zustand';
import type { CurrencyCode } from '~/entity/currency';
import type { Drag } from '../lib/reorder';

export const SWAP_DURATION = 260;

interface BoardMotion {
  drag: Drag | null;
  swipedCode: CurrencyCode | null;
  /** The old base and its way down to the list, until its row has set off. */
  descent: { code: CurrencyCode; distance: number } | null;
}

export const useBoardMotion = create<BoardMotion>(() => ({
  drag: null,
  swipedCode: null,
  descent: null,
}));

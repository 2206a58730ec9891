import { create } from 'zustand';
import type { CurrencyCode } from '~/entity/currency';
import { DEFAULT_AMOUNT } from '../lib/amount';
import type { Entry } from '../lib/entry';
import { DEFAULT_BASE, STARTER_LIST, without, type Lineup } from '../lib/list';

export interface ConverterState extends Entry, Lineup {
  /** When the last key was accepted. */
  typedAt: number;
  /** The removal that Undo would reverse. Its currency is never in the lineup. */
  removal: { code: CurrencyCode; position: number; followed?: CurrencyCode } | null;
}

export const STARTER_STATE = {
  baseCode: DEFAULT_BASE,
  list: STARTER_LIST,
  amountText: DEFAULT_AMOUNT,
  isSelected: true,
  sum: null,
  typedAt: 0,
  removal: null,
};

export const useConverter = create<ConverterState>(() => STARTER_STATE);

/** The currencies that a fresh set of rates has to cover, and those of them that the user can remove. */
export function getListedCodes(home: CurrencyCode) {
  const { baseCode, list } = useConverter.getState();
  return {
    needed: [DEFAULT_BASE, home, baseCode, ...list],
    removable: without(without(list, DEFAULT_BASE), home),
  };
}

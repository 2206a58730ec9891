import { create } from 'zustand';
import type { CurrencyCode } from '~/entity/currency';
import { DEFAULT_AMOUNT, type Amount } from '../lib/amount';
import { HOME_CURRENCY, STARTER_LIST, type Lineup } from '../lib/list';

export interface ConverterState extends Amount, Lineup {
  /** The removal that Undo would reverse. */
  removal: { code: CurrencyCode; position: number } | null;
  /** The end of the list that an add or a reset changed, until the list has shown it. */
  pendingScroll: 'top' | 'end' | null;
  isLoaded: boolean;
}

export const STARTER_STATE = {
  baseCode: HOME_CURRENCY,
  list: STARTER_LIST,
  amountText: DEFAULT_AMOUNT,
  isSelected: true,
  removal: null,
  pendingScroll: null,
};

export const useConverter = create<ConverterState>(() => ({ ...STARTER_STATE, isLoaded: false }));

/** The currencies that a fresh set of rates has to cover. */
export function getListedCodes() {
  const { baseCode, list } = useConverter.getState();
  return [HOME_CURRENCY, baseCode, ...list];
}

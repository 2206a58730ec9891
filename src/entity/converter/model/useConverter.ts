import { create } from 'zustand';
import type { CurrencyCode } from '~/entity/currency';
import { DEFAULT_AMOUNT, type Amount } from '../lib/amount';
import { HOME_CURRENCY, STARTER_LIST, type Lineup } from '../lib/list';

export interface ConverterState extends Amount, Lineup {
  /** The removal that Undo would reverse. */
  removal: { code: CurrencyCode; position: number } | null;
  /** A currency that was just added, until the list has shown it. */
  arrival: CurrencyCode | null;
  isLoaded: boolean;
}

export const STARTER_STATE = {
  baseCode: HOME_CURRENCY,
  list: STARTER_LIST,
  amountText: DEFAULT_AMOUNT,
  isSelected: true,
  removal: null,
  arrival: null,
};

export const useConverter = create<ConverterState>(() => ({ ...STARTER_STATE, isLoaded: false }));

/** The currencies that a fresh set of rates has to cover. */
export function getListedCodes() {
  const { baseCode, list } = useConverter.getState();
  return [HOME_CURRENCY, baseCode, ...list];
}

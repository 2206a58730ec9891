import { createStore } from 'zustand';
import type { AmountKey, CurrencyCode, KeyResult, Rates, Refusal } from '~/entity/currency';
import { DEFAULT_AMOUNT } from '../lib/amount';
import { amountIn } from '../lib/amountIn';
import { withKey, type Entry, type SumKey, type SumRefusal } from '../lib/entry';
import { promote } from '../lib/list';
import { commit } from './persistence';
import { useConverter } from './useConverter';

/** A key, and what it was typed on. */
export interface TypedKey {
  key: AmountKey | SumKey;
  baseCode: CurrencyCode;
  before: Entry;
}

export const lastTypedKey = createStore<TypedKey | null>(() => null);

export function typeKey(key: AmountKey | SumKey): KeyResult<Refusal | SumRefusal> {
  const { amountText, isSelected, sum, baseCode } = useConverter.getState();
  const before = { amountText, isSelected, sum };
  lastTypedKey.setState({ key, baseCode, before });
  const change = withKey(before, key, baseCode);
  if ('refusal' in change) return change;

  void commit(change);
  const typed = useConverter.getState();
  return {
    takeBack() {
      if (useConverter.getState() === typed) void commit(before);
    },
  };
}

/** It ends a sum too, whose result is the amount already. */
export const selectAmount = () => useConverter.setState({ isSelected: true, sum: null });

/** A sum that ends in a sign waits for its shopper to walk to the next shelf. */
export function selectAfterAbsence() {
  if (useConverter.getState().sum?.last !== '') selectAmount();
}

/** Makes another currency the base, with the value that it shows. Returns whether it did. */
export function swapBase(code: CurrencyCode, rates: Rates) {
  const state = useConverter.getState();
  if (code === state.baseCode || !rates[code]) return false;
  void commit({
    ...promote(state, code),
    amountText: amountIn(code, state, rates) ?? DEFAULT_AMOUNT,
    isSelected: true,
    sum: null,
    removal: state.removal?.code === code ? null : state.removal,
  });
  return true;
}

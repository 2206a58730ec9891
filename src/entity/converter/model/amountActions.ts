import type { AmountKey, CurrencyCode, KeyResult, Rates, Refusal } from '~/entity/currency';
import { DEFAULT_AMOUNT } from '../lib/amount';
import { amountIn } from '../lib/amountIn';
import { endsInThreeDecimals, withKey, type SumKey, type SumRefusal } from '../lib/entry';
import { promote } from '../lib/list';
import { isWaiting } from '../lib/waitingSum';
import { commit } from './persistence';
import { useConverter } from './useConverter';

export function typeKey(key: AmountKey | SumKey): KeyResult<Refusal | SumRefusal> {
  const before = useConverter.getState();
  const change = withKey(before, key, before.baseCode);
  if ('refusal' in change) return change;

  void commit({ ...change, typedAt: Date.now() });
  const typed = useConverter.getState();
  const mayBeGrouped = key !== 'backspace' && endsInThreeDecimals(typed.sum);
  return {
    mayBeGroupedIn: mayBeGrouped ? typed.baseCode : undefined,
    takeBack() {
      if (useConverter.getState() === typed) void commit(before);
    },
  };
}

/** It ends a sum too, whose result is the amount already. */
const SELECTED = { isSelected: true, sum: null };

export const selectAmount = () => void commit(SELECTED);

/** It stores nothing, since another tab may have stored a newer amount in the meantime. */
export function selectAfterAbsence() {
  const { sum, typedAt } = useConverter.getState();
  if (!isWaiting(sum, typedAt, Date.now())) useConverter.setState(SELECTED);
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

import type { CurrencyCode, Rates } from '~/entity/currency';
import { MINUTE } from '~/shared/consts/time';
import { onPresenceChange } from '~/shared/lib/appState';
import { isWithin } from '~/shared/lib/isWithin';
import { DEFAULT_AMOUNT, type Amount } from '../lib/amount';
import { amountIn } from '../lib/amountIn';
import { promote } from '../lib/list';
import { commit } from './persistence';
import { useConverter } from './useConverter';

export const setAmount = (amount: Amount) => void commit(amount);

export const selectAmount = () => useConverter.setState({ isSelected: true });

/** After a minute away the user has a new price in mind; after a glance elsewhere, the same one. */
export function selectAfterAbsence() {
  let leftAt: number | null = null;
  return onPresenceChange((isActive) => {
    if (!isActive) {
      leftAt ??= Date.now();
      return;
    }
    if (leftAt !== null && !isWithin(MINUTE - 1, leftAt, Date.now())) selectAmount();
    leftAt = null;
  });
}

/** Makes a listed currency the base, with the value that its row shows. Returns whether it did. */
export function swapBase(code: CurrencyCode, rates: Rates) {
  const state = useConverter.getState();
  if (!state.list.includes(code) || !rates[code]) return false;
  const amountText = amountIn(code, state, rates) ?? DEFAULT_AMOUNT;
  void commit({ ...promote(state, code), amountText, isSelected: true });
  return true;
}

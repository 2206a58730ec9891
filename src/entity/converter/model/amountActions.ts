import {
  CURRENCIES,
  type AmountKey,
  type CurrencyCode,
  type KeyResult,
  type Rates,
  type Refusal,
} from '~/entity/currency';
import { DEFAULT_AMOUNT, withinDecimals } from '../lib/amount';
import { amountIn } from '../lib/amountIn';
import { endsInThreeDecimals, selected, withKey, type SumKey, type SumRefusal } from '../lib/entry';
import { promote } from '../lib/list';
import { afterPause } from '../lib/pause';
import { commit } from './persistence';
import { useConverter } from './useConverter';

export function typeKey(key: AmountKey | SumKey): KeyResult<Refusal | SumRefusal> {
  const before = useConverter.getState();
  const change = withKey(before, key, before.baseCode);
  if ('refusal' in change) return change;

  void commit({ ...change, typedAt: Date.now() });
  const typed = useConverter.getState();
  // The doubt about a sum's last number outlasts the = that follows it.
  const { sum } = key === 'equals' ? before : typed;
  const mayBeGrouped = key !== 'backspace' && endsInThreeDecimals(sum);
  return {
    mayBeGroupedIn: mayBeGrouped ? typed.baseCode : undefined,
    takeBack() {
      if (useConverter.getState() === typed) void commit(before);
    },
  };
}

/**
 * For a tap on the amount, a copy, or a minute away. It stores nothing: the next launch is a pause
 * too, and another tab may have stored a newer amount in the meantime.
 */
export const pause = () =>
  useConverter.setState((state) => afterPause(state, state.typedAt, Date.now()));

/** Returns whether the currency has become the base. */
function changeBase(code: CurrencyCode, amountText: string, rates: Rates) {
  const state = useConverter.getState();
  if (code === state.baseCode || !rates[code]) return false;
  void commit({
    ...promote(state, code),
    ...selected(amountText),
    removal: state.removal?.code === code ? null : state.removal,
  });
  return true;
}

/** Makes a currency the base, with the value that its row shows. */
export const swapBase = (code: CurrencyCode, rates: Rates) =>
  changeBase(code, amountIn(code, useConverter.getState(), rates) ?? DEFAULT_AMOUNT, rates);

/** Makes a currency the base of the same number: people type a price, and then say what it is in. */
export function nameBase(code: CurrencyCode, rates: Rates) {
  // The price is finished, even if it turns out to be in the base.
  pause();
  const { amountText } = useConverter.getState();
  return changeBase(code, withinDecimals(amountText, CURRENCIES[code].decimals), rates);
}

import { CURRENCIES, type CurrencyCode, type Rates } from '~/entity/currency';
import { DEFAULT_AMOUNT, editAmount, type AmountKey, type Refusal } from '../lib/amount';
import { amountIn } from '../lib/amountIn';
import { promote } from '../lib/list';
import { commit } from './persistence';
import { useConverter } from './useConverter';

/** Returns the limit that refused the key, if one did. */
export function typeKey(key: AmountKey): Refusal | null {
  const state = useConverter.getState();
  const edit = editAmount(state, key, CURRENCIES[state.baseCode].decimals);
  if ('refusal' in edit) return edit.refusal;
  commit({ amountText: edit.text, isSelected: false });
  return null;
}

export const selectAmount = () => useConverter.setState({ isSelected: true });

/** Makes a listed currency the base, with the value that its row shows. Returns whether it did. */
export function swapBase(code: CurrencyCode, rates: Rates) {
  const state = useConverter.getState();
  if (!state.list.includes(code) || !rates[code]) return false;
  const amountText = amountIn(code, state, rates) ?? DEFAULT_AMOUNT;
  commit({ ...promote(state, code), amountText, isSelected: true });
  return true;
}

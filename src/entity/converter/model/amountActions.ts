import {
  CURRENCIES,
  editAmount,
  type AmountKey,
  type CurrencyCode,
  type KeyResult,
  type Rates,
} from '~/entity/currency';
import { DEFAULT_AMOUNT } from '../lib/amount';
import { amountIn } from '../lib/amountIn';
import { promote } from '../lib/list';
import { commit } from './persistence';
import { useConverter } from './useConverter';

export function typeKey(key: AmountKey): KeyResult {
  const { amountText, isSelected, baseCode } = useConverter.getState();
  const { decimals } = CURRENCIES[baseCode];
  const edit = editAmount({ amountText, isSelected }, key, decimals);
  if ('limit' in edit) return { refusal: { limit: edit.limit, subject: baseCode, decimals } };

  void commit({ amountText: edit.text, isSelected: false });
  const typed = useConverter.getState();
  return {
    takeBack() {
      if (useConverter.getState() === typed) void commit({ amountText, isSelected });
    },
  };
}

export const selectAmount = () => useConverter.setState({ isSelected: true });

/** Makes a listed currency the base, with the value that its row shows. Returns whether it did. */
export function swapBase(code: CurrencyCode, rates: Rates) {
  const state = useConverter.getState();
  if (!state.list.includes(code) || !rates[code]) return false;
  const amountText = amountIn(code, state, rates) ?? DEFAULT_AMOUNT;
  void commit({ ...promote(state, code), amountText, isSelected: true });
  return true;
}

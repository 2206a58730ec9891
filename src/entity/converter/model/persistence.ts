import { CURRENCIES } from '~/entity/currency';
import { DEFAULT_AMOUNT, isValidAmount } from '../lib/amount';
import { promote } from '../lib/list';
import { converterRecord, listRecord } from './records';
import { STARTER_STATE, useConverter, type ConverterState } from './useConverter';

const isLoaded = () => useConverter.getState().isLoaded;

export async function loadConverter() {
  if (isLoaded()) return;
  const [converter, codes] = await Promise.all([converterRecord.read(), listRecord.read()]);
  // The screen and the background task may both have started a load.
  if (isLoaded()) return;
  const { baseCode, amountText } = converter ?? STARTER_STATE;
  const [leader = baseCode, ...rows] = codes ?? [];
  useConverter.setState({
    ...promote(codes ? { baseCode: leader, list: rows } : STARTER_STATE, baseCode),
    amountText: isValidAmount(amountText, CURRENCIES[baseCode].decimals)
      ? amountText
      : DEFAULT_AMOUNT,
    isLoaded: true,
  });
}

/** Applies a change and stores the records that it touches. */
export function commit(change: Partial<ConverterState>) {
  useConverter.setState(change);
  const { baseCode, amountText, list } = useConverter.getState();
  if ('amountText' in change) void converterRecord.write({ baseCode, amountText });
  if ('list' in change) void listRecord.write([baseCode, ...list]);
}

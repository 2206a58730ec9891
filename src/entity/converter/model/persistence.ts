import { z } from 'zod/v3';
import { shallow } from 'zustand/shallow';
import { CURRENCIES, isCurrencyCode, type CurrencyCode } from '~/entity/currency';
import { defineRecord } from '~/shared/lib/storage/records';
import { noteTrouble, saveChange } from '~/shared/lib/storage/storageTrouble';
import { DEFAULT_AMOUNT, isValidAmount } from '../lib/amount';
import { running, selected } from '../lib/entry';
import { promote } from '../lib/list';
import { afterPause } from '../lib/pause';
import { sumOf } from '../lib/storedSum';
import { endsInSign, SIGN_NAMES } from '../lib/sum';
import { STARTER_STATE, useConverter, type ConverterState } from './useConverter';

const stepSchema = z.object({ text: z.string(), sign: z.enum(SIGN_NAMES) });

const converterSchema = z.object({
  baseCode: z.custom<CurrencyCode>(isCurrencyCode),
  amountText: z.string().catch(DEFAULT_AMOUNT),
  // Only a sum that ends in a sign has these two.
  steps: z.array(stepSchema).readonly().optional().catch(undefined),
  typedAt: z.number().optional().catch(undefined),
});

type StoredConverter = z.infer<typeof converterSchema>;

const converterRecord = defineRecord('converter', { 1: converterSchema });

/** The base leads the stored list, so losing the other record loses no currency. */
const listRecord = defineRecord('list', {
  1: z.array(z.unknown()).transform((codes) => [...new Set(codes.filter(isCurrencyCode))]),
});

/** The two records make one lineup, so neither is written while the other cannot be. */
export const getLineupLock = () => converterRecord.lock() ?? listRecord.lock();

/** A launch is a pause like any other. */
function entryOf({ baseCode, amountText, steps = [], typedAt = 0 }: StoredConverter) {
  const sum = sumOf(steps, baseCode);
  const isValid = isValidAmount(amountText, CURRENCIES[baseCode].decimals);
  const entry = sum ? running(sum, baseCode) : selected(isValid ? amountText : DEFAULT_AMOUNT);
  return { ...afterPause(entry, typedAt, Date.now()), typedAt };
}

/** Adopts the stored lineup at launch, and later whatever another copy of the app has stored. */
export async function loadConverter() {
  const news = await Promise.all([converterRecord.load(), listRecord.load()]);
  noteTrouble(getLineupLock());
  if (!news.includes(true)) return;
  const stored = converterRecord.data() ?? STARTER_STATE;
  const { baseCode } = stored;
  const codes = listRecord.data();
  const [leader = baseCode, ...rows] = codes ?? [];
  useConverter.setState({
    ...promote(codes ? { baseCode: leader, list: rows } : STARTER_STATE, baseCode),
    ...entryOf(stored),
    removal: null,
  });
}

const amountOf = ({ baseCode, amountText, sum, typedAt }: ConverterState): StoredConverter => ({
  baseCode,
  amountText,
  ...(endsInSign(sum) && { steps: sum.steps, typedAt }),
});

const codesOf = ({ baseCode, list }: ConverterState) => [baseCode, ...list];

/** Applies a change and stores each record that it alters. Resolves to whether both are stored. */
export function commit(change: Partial<ConverterState>) {
  const before = useConverter.getState();
  useConverter.setState(change);
  const after = useConverter.getState();
  const isSameList = shallow(codesOf(before), codesOf(after));
  const lock = getLineupLock();
  if (lock) return saveChange([Promise.resolve(lock)], isSameList);
  const writes = [];
  if (!shallow(amountOf(before), amountOf(after)) || converterRecord.isUnsaved())
    writes.push(converterRecord.write(amountOf(after)));
  if (!isSameList || listRecord.isUnsaved()) writes.push(listRecord.write(codesOf(after)));
  return saveChange(writes, isSameList);
}

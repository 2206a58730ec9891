import { BigNumber } from 'bignumber.js';
import { CURRENCIES, type CurrencyCode } from '../model/catalogue';
import type { NumberStyle } from './numberStyle';

/** Groups plain digits for display. The fraction stays as given, so "12." and "12.50" survive. */
export function formatAmount(amount: string, style: NumberStyle) {
  const [whole = '', fraction] = amount.split('.');
  const grouped = new BigNumber(whole || 0).toFormat({
    groupSeparator: whole.length > 4 || style.groupsThousands ? style.groupSeparator : '',
    groupSize: 3,
    secondaryGroupSize: style.secondaryGroupSize,
  });
  return fraction === undefined ? grouped : grouped + style.decimalSeparator + fraction;
}

/** The number as another app's amount field takes it: no grouping and no dangling sign. */
export const formatForClipboard = (amount: string, style: NumberStyle) =>
  (amount || '0').replace(/\.$/, '').replace('.', style.decimalSeparator);

export function speakAmount(formatted: string, code: CurrencyCode) {
  const { name, plural } = CURRENCIES[code];
  return `${formatted} ${formatted === '1' ? name : plural}`;
}

import { BigNumber } from 'bignumber.js';
import type { Language } from '~/shared/i18n';
import { ARABIC_NAMES } from '../model/arabicNames';
import { CURRENCIES, type CurrencyCode } from '../model/catalogue';
import groupSigns from '../model/cldrGroupSigns.json';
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

/** Whether price tags in the currency's own country group thousands with the phone's decimal sign. */
export const groupsWithDecimalSign = (code: CurrencyCode, style: NumberStyle) =>
  groupSigns[code] === style.decimalSeparator;

export const currencyName = (code: CurrencyCode, language: Language) =>
  language === 'ar' ? ARABIC_NAMES[code] : CURRENCIES[code].name;

/** What a currency is called after an amount or in a message: its code, or in Arabic its name. */
export const currencyLabel = (code: CurrencyCode, language: Language) =>
  language === 'ar' ? ARABIC_NAMES[code] : code;

/** Arabic puts the name after any number, as banks write it. */
export function speakAmount(formatted: string, code: CurrencyCode, language: Language) {
  const isPlural = language === 'en' && formatted !== '1';
  return `${formatted} ${isPlural ? CURRENCIES[code].plural : currencyName(code, language)}`;
}

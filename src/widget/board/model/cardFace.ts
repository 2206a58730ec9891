import memoizeOne from 'memoize-one';
import { currencyName, wholeDigitsOf } from '~/entity/currency';
import type { Language } from '~/shared/i18n';
import type { WindowLayout } from '~/shared/lib/layout/windowLayout';
import { fitCard } from '../lib/fitCard';
import { showAmount } from './shownNumbers';
import type { Conversion } from './useConversion';

/** Up to this many whole digits the card keeps its flag and name. */
const EVERYDAY_DIGITS = 7;

/** What the card shows and how large, worked out once for all who ask. */
export const cardFaceOf = memoizeOne(
  (conversion: Conversion, layout: WindowLayout, language: Language) => {
    const { baseCode, homeCode } = conversion;
    const amount = showAmount(baseCode, conversion) ?? '';
    const homeAmount = homeCode === baseCode ? null : showAmount(homeCode, conversion);
    const homeName = language === 'ar' ? currencyName(homeCode, language) : '';
    const homeLine = homeAmount && `= ${homeAmount} ${homeName ? '' : homeCode}`;
    const name = currencyName(baseCode, language);
    const isEverydayAmount = wholeDigitsOf(conversion.amountText) <= EVERYDAY_DIGITS;
    const fit = fitCard({ name, amount, homeLine, homeName, isEverydayAmount }, layout);
    return { amount, homeAmount, homeName, name, ...fit };
  }
);

import memoizeOne from 'memoize-one';
import { currencyName } from '~/entity/currency';
import type { Language } from '~/shared/i18n';
import type { WindowLayout } from '~/shared/lib/windowLayout';
import { fitCard } from '../lib/fitCard';
import { showAmount } from './shownNumbers';
import type { Conversion } from './useConversion';

/** What the card shows and how large, worked out once for all who ask. */
export const cardFaceOf = memoizeOne(
  (conversion: Conversion, layout: WindowLayout, language: Language) => {
    const { baseCode, homeCode } = conversion;
    const amount = showAmount(baseCode, conversion) ?? '';
    const homeAmount = homeCode === baseCode ? null : showAmount(homeCode, conversion);
    const homeLine = homeAmount && `= ${homeAmount} ${homeCode}`;
    const name = currencyName(baseCode, language);
    return { amount, homeAmount, name, ...fitCard({ name, amount, homeLine }, layout) };
  }
);

import memoizeOne from 'memoize-one';
import { currencyName, wholeDigitsOf } from '~/entity/currency';
import type { Language } from '~/shared/i18n';
import type { WindowLayout } from '~/shared/lib/layout/windowLayout';
import { fitCard } from '../lib/fitCard';
import { leastAmountSize } from '../lib/fitRow';
import { showAmount } from './shownNumbers';
import type { Conversion } from './useConversion';

/** Up to this many digits the card's lines are the largest. Beyond it, the rows stay readable. */
const EVERYDAY_DIGITS = 7;

/** What the card shows and how large, worked out once for all who ask. */
export const cardFaceOf = memoizeOne(
  (conversion: Conversion, layout: WindowLayout, language: Language) => {
    const { baseCode, homeCode } = conversion;
    const amount = showAmount(baseCode, conversion) ?? '';
    const homeAmount = homeCode === baseCode ? null : showAmount(homeCode, conversion);
    const homeLine = homeAmount && `= ${homeAmount} ${homeCode}`;
    const name = currencyName(baseCode, language);
    const fit = fitCard({ name, amount, homeLine }, layout);
    const isLong = wholeDigitsOf(conversion.amountText) > EVERYDAY_DIGITS;
    const largestRowSize = Math.max(fit.homeSize, isLong ? leastAmountSize(layout) : 0);
    return { amount, homeAmount, name, largestRowSize, ...fit };
  }
);

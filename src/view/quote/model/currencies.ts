import { router } from 'expo-router';
import { useConverter } from '~/entity/converter';
import { changePreferences, usePreferences } from '~/entity/preferences';
import { codeOf, PURPOSES, startQuote, type Pair, type Purpose } from '~/entity/quote';

/** The foreign currencies that a picker lists first. */
export function likelyCurrencies() {
  const { baseCode, list } = useConverter.getState();
  const { home, quoteTarget, quoteSource } = usePreferences.getState();
  const codes = new Set([baseCode, quoteTarget, quoteSource, ...list]);
  return [...codes].flatMap((code) => (code && code !== home ? code : []));
}

/** The converter's amount comes along only if its base was just picked for the user's own amount. */
export function openNewQuote(purpose: Purpose, pair: Pair) {
  const { baseCode, amountText } = useConverter.getState();
  const { ownSide, pickedSide } = PURPOSES[purpose];
  const comesAlong = ownSide === pickedSide && codeOf(ownSide, pair) === baseCode;
  startQuote(purpose, pair, comesAlong ? amountText : '', usePreferences.getState().home);
  // For next month's remittance, by when the quote itself is long gone.
  changePreferences({ quoteSource: pair.payCode, quoteTarget: pair.getCode });
  router.navigate('/quote/offers');
}

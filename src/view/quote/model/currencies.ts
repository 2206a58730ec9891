import { useConverter } from '~/entity/converter';
import type { CurrencyCode } from '~/entity/currency';
import { changePreferences, usePreferences } from '~/entity/preferences';
import {
  chooseCurrency,
  codeOf,
  ownSide,
  startQuote,
  useQuoteForm,
  type Pair,
  type Purpose,
  type Side,
} from '~/entity/quote';

/** Those that the picker lists first. The home currency leads where it is the usual answer. */
export function likelyCurrencies(purpose: Purpose, side: Side) {
  const { baseCode, list } = useConverter.getState();
  const { home, quoteTarget, quoteSource } = usePreferences.getState();
  const foreign = [baseCode, quoteTarget, quoteSource, ...list].flatMap((code) =>
    code && code !== home ? code : []
  );
  const isHomeSide = side === (purpose === 'sell' ? 'get' : 'pay');
  return [...new Set(isHomeSide ? [home, ...foreign] : foreign)];
}

/** For next month's remittance, by when the quote itself is long gone. */
function rememberCurrencies() {
  const quote = useQuoteForm.getState()?.quote;
  if (quote) changePreferences({ quoteSource: quote.payCode, quoteTarget: quote.getCode });
}

/** The converter's amount comes along only if its base was just picked for the user's own amount. */
export function startWith(purpose: Purpose, pair: Pair) {
  const { baseCode, amountText } = useConverter.getState();
  const comesAlong = purpose !== 'send' && codeOf(ownSide(purpose), pair) === baseCode;
  startQuote(purpose, pair, comesAlong ? amountText : '', usePreferences.getState().home);
  rememberCurrencies();
}

export function correctCurrency(side: Side, code: CurrencyCode) {
  chooseCurrency(side, code, usePreferences.getState().home);
  rememberCurrencies();
}

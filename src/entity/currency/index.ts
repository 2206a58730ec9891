export { convert, significantRate, unitRate, type Rates } from './lib/convert';
export { currencyName, formatAmount, formatForClipboard, speakAmount } from './lib/format';
export { numberStyleOf, type NumberStyle } from './lib/numberStyle';
export { priceQuote, type QuotePrice } from './lib/priceQuote';
export { searchCurrencies } from './lib/search';
export {
  CURRENCIES,
  CURRENCY_CODES,
  GCC_CODES,
  isCurrencyCode,
  type CurrencyCode,
} from './model/catalogue';
export { REGIONS, type Region } from './model/regions';

export { convert, unitRate, type Rates } from './lib/convert';
export { Decimal, divide, divideUp, significantQuotient, type Exact } from './lib/decimal';
export {
  editAmount,
  isAboveZero,
  MAX_WHOLE_DIGITS,
  wholeDigitsOf,
  type Amount,
  type AmountKey,
  type Digit,
  type KeyResult,
  type Refusal,
} from './lib/editAmount';
export {
  currencyLabel,
  currencyName,
  formatAmount,
  formatForClipboard,
  groupsWithDecimalSign,
  speakAmount,
} from './lib/format';
export { numberStyleOf, type NumberStyle } from './lib/numberStyle';
export { searchCurrencies } from './lib/search';
export { suggestionsFor } from './lib/suggestions';
export {
  CURRENCIES,
  CURRENCY_CODES,
  GCC_CODES,
  isCurrencyCode,
  type CurrencyCode,
} from './model/catalogue';
export { REGIONS, type Region } from './model/regions';

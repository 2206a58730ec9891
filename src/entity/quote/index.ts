export { cheapestOf } from './lib/cheapest';
export { canChangeCurrency, nextField, numberIn, type QuoteForm } from './lib/form';
export { isDoubtful, marketRate, priceOffer, type Need, type Price } from './lib/priceOffer';
export {
  canAddOffer,
  codeOf,
  currentOffer,
  feeSide,
  ownSide,
  PURPOSES,
  theirSide,
  type Field,
  type Offer,
  type Pair,
  type Purpose,
  type Quote,
  type Reading,
  type Side,
} from './lib/quote';
export { isSameReading, otherCode } from './lib/reading';
export type { Verdict } from './lib/verdict';
export {
  addOffer,
  advance,
  chooseCurrency,
  chooseReading,
  continueQuote,
  loadQuotes,
  removeOffer,
  selectField,
  selectOffer,
  startQuote,
  typeIntoQuote,
  useQuoteForm,
} from './model/useQuoteForm';
export { recentQuotes, useQuotes } from './model/useQuotes';

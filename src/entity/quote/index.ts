export { cheapestOf } from './lib/cheapest';
export { nextField, numberIn, priceFieldOf, type QuoteForm } from './lib/form';
export { isComplete, isDoubtful, priceOffer, type Need, type Price } from './lib/priceOffer';
export { isPurpose, PURPOSES, type Purpose } from './lib/purposes';
export {
  codeIn,
  codeOf,
  currentOffer,
  sideOf,
  type Field,
  type Offer,
  type Pair,
  type Quote,
} from './lib/quote';
export { isSameReading, marketRate, otherCode } from './lib/reading';
export type { Verdict } from './lib/verdict';
export {
  addOffer,
  advance,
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

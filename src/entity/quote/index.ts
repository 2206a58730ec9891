export { decimalsOf, givenSide, type Field, type QuoteForm, type Side } from './lib/form';
export { lowestLoss, offersFor, priceOffer, type Offer } from './lib/offers';
export { marketRate, priceQuote, type Need, type QuotePrice } from './lib/priceQuote';
export { isSameReading, otherCode, type Pair, type Reading } from './lib/reading';
export type { Verdict } from './lib/verdict';
export { loadOffers, removeOffer, useOffers } from './model/useOffers';
export {
  chooseCurrency,
  chooseReading,
  keepOffer,
  openQuote,
  selectField,
  swapSides,
  typeIntoQuote,
  useQuote,
} from './model/useQuote';

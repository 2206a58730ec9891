import { STAND_IN_RATES } from './standInRates';

/** The round rates of the manual's quotes. */
export const QUOTE_RATES = {
  ...STAND_IN_RATES,
  PHP: 62.5,
  INR: 96,
  BDT: 123.2,
  GBP: 0.755,
  KWD: 0.3087,
  IDR: 18016,
  TRY: 49,
  GEL: 2.6,
};

import seed from '../entity/rates/model/seedRates.json';

/** Made-up rates for the currencies that tests look at, over the built-in ones for the rest. */
export const STAND_IN_RATES = {
  ...seed.rates,
  USD: 1,
  QAR: 3.64,
  AED: 3.6725,
  SAR: 3.75,
  KWD: 0.307,
  BHD: 0.376,
  OMR: 0.3845,
  EUR: 0.880226,
  INR: 96.085342,
  JPY: 157.477293,
  IDR: 16712.5,
  LBP: 89500,
};

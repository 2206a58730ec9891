import { GCC_CODES, type CurrencyCode } from './catalogue';

/** Nearest first. */
// prettier-ignore
export const REGIONS = {
  gulf: GCC_CODES,
  middleEast: ['EGP', 'JOD', 'LBP', 'IQD', 'YER', 'SDG', 'MAD', 'TND', 'DZD', 'TRY'],
  asia: [
    'INR', 'PKR', 'BDT', 'NPR', 'LKR', 'PHP', 'IDR', 'JPY', 'CNY', 'THB', 'MYR', 'SGD', 'HKD',
    'KRW', 'VND', 'MVR', 'KZT', 'UZS', 'AUD', 'NZD',
  ],
  europe: [
    'EUR', 'GBP', 'CHF', 'SEK', 'NOK', 'DKK', 'PLN', 'CZK', 'HUF', 'BAM', 'RUB', 'GEL', 'AZN', 'AMD',
  ],
  africa: ['KES', 'ETB', 'UGX', 'NGN', 'ZAR', 'TZS'],
  americas: ['USD', 'CAD', 'BRL', 'MXN'],
} satisfies Record<string, readonly CurrencyCode[]>;

export type Region = keyof typeof REGIONS;

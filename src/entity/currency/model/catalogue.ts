export interface Currency {
  name: string;
  flag: string;
  /** ISO 4217 minor units. */
  decimals: 0 | 2 | 3;
  isGcc: boolean;
  /** What a screen reader says after an amount. */
  plural: string;
}

// prettier-ignore
const TABLE = {
  // The Gulf
  QAR: { name: 'Qatari riyal', flag: '🇶🇦', decimals: 2, isGcc: true, plural: 'riyals' },
  AED: { name: 'UAE dirham', flag: '🇦🇪', decimals: 2, isGcc: true, plural: 'dirhams' },
  SAR: { name: 'Saudi riyal', flag: '🇸🇦', decimals: 2, isGcc: true, plural: 'riyals' },
  KWD: { name: 'Kuwaiti dinar', flag: '🇰🇼', decimals: 3, isGcc: true, plural: 'dinars' },
  BHD: { name: 'Bahraini dinar', flag: '🇧🇭', decimals: 3, isGcc: true, plural: 'dinars' },
  OMR: { name: 'Omani rial', flag: '🇴🇲', decimals: 3, isGcc: true, plural: 'rials' },
  // Widely held
  USD: { name: 'US dollar', flag: '🇺🇸', decimals: 2, isGcc: false, plural: 'dollars' },
  EUR: { name: 'Euro', flag: '🇪🇺', decimals: 2, isGcc: false, plural: 'euros' },
  GBP: { name: 'British pound', flag: '🇬🇧', decimals: 2, isGcc: false, plural: 'pounds' },
  CHF: { name: 'Swiss franc', flag: '🇨🇭', decimals: 2, isGcc: false, plural: 'francs' },
  JPY: { name: 'Japanese yen', flag: '🇯🇵', decimals: 0, isGcc: false, plural: 'yen' },
  CNY: { name: 'Chinese yuan', flag: '🇨🇳', decimals: 2, isGcc: false, plural: 'yuan' },
  CAD: { name: 'Canadian dollar', flag: '🇨🇦', decimals: 2, isGcc: false, plural: 'dollars' },
  AUD: { name: 'Australian dollar', flag: '🇦🇺', decimals: 2, isGcc: false, plural: 'dollars' },
  NZD: { name: 'New Zealand dollar', flag: '🇳🇿', decimals: 2, isGcc: false, plural: 'dollars' },
  // Residents' home countries
  INR: { name: 'Indian rupee', flag: '🇮🇳', decimals: 2, isGcc: false, plural: 'rupees' },
  PKR: { name: 'Pakistani rupee', flag: '🇵🇰', decimals: 2, isGcc: false, plural: 'rupees' },
  BDT: { name: 'Bangladeshi taka', flag: '🇧🇩', decimals: 2, isGcc: false, plural: 'taka' },
  NPR: { name: 'Nepalese rupee', flag: '🇳🇵', decimals: 2, isGcc: false, plural: 'rupees' },
  LKR: { name: 'Sri Lankan rupee', flag: '🇱🇰', decimals: 2, isGcc: false, plural: 'rupees' },
  PHP: { name: 'Philippine peso', flag: '🇵🇭', decimals: 2, isGcc: false, plural: 'pesos' },
  IDR: { name: 'Indonesian rupiah', flag: '🇮🇩', decimals: 2, isGcc: false, plural: 'rupiah' },
  EGP: { name: 'Egyptian pound', flag: '🇪🇬', decimals: 2, isGcc: false, plural: 'pounds' },
  JOD: { name: 'Jordanian dinar', flag: '🇯🇴', decimals: 3, isGcc: false, plural: 'dinars' },
  LBP: { name: 'Lebanese pound', flag: '🇱🇧', decimals: 2, isGcc: false, plural: 'pounds' },
  IQD: { name: 'Iraqi dinar', flag: '🇮🇶', decimals: 3, isGcc: false, plural: 'dinars' },
  YER: { name: 'Yemeni rial', flag: '🇾🇪', decimals: 2, isGcc: false, plural: 'rials' },
  SDG: { name: 'Sudanese pound', flag: '🇸🇩', decimals: 2, isGcc: false, plural: 'pounds' },
  MAD: { name: 'Moroccan dirham', flag: '🇲🇦', decimals: 2, isGcc: false, plural: 'dirhams' },
  TND: { name: 'Tunisian dinar', flag: '🇹🇳', decimals: 3, isGcc: false, plural: 'dinars' },
  DZD: { name: 'Algerian dinar', flag: '🇩🇿', decimals: 2, isGcc: false, plural: 'dinars' },
  KES: { name: 'Kenyan shilling', flag: '🇰🇪', decimals: 2, isGcc: false, plural: 'shillings' },
  ETB: { name: 'Ethiopian birr', flag: '🇪🇹', decimals: 2, isGcc: false, plural: 'birr' },
  UGX: { name: 'Ugandan shilling', flag: '🇺🇬', decimals: 0, isGcc: false, plural: 'shillings' },
  NGN: { name: 'Nigerian naira', flag: '🇳🇬', decimals: 2, isGcc: false, plural: 'naira' },
  ZAR: { name: 'South African rand', flag: '🇿🇦', decimals: 2, isGcc: false, plural: 'rand' },
  TZS: { name: 'Tanzanian shilling', flag: '🇹🇿', decimals: 2, isGcc: false, plural: 'shillings' },
  // Where they travel
  TRY: { name: 'Turkish lira', flag: '🇹🇷', decimals: 2, isGcc: false, plural: 'lira' },
  THB: { name: 'Thai baht', flag: '🇹🇭', decimals: 2, isGcc: false, plural: 'baht' },
  MYR: { name: 'Malaysian ringgit', flag: '🇲🇾', decimals: 2, isGcc: false, plural: 'ringgit' },
  SGD: { name: 'Singapore dollar', flag: '🇸🇬', decimals: 2, isGcc: false, plural: 'dollars' },
  HKD: { name: 'Hong Kong dollar', flag: '🇭🇰', decimals: 2, isGcc: false, plural: 'dollars' },
  KRW: { name: 'South Korean won', flag: '🇰🇷', decimals: 0, isGcc: false, plural: 'won' },
  VND: { name: 'Vietnamese dong', flag: '🇻🇳', decimals: 0, isGcc: false, plural: 'dong' },
  MVR: { name: 'Maldivian rufiyaa', flag: '🇲🇻', decimals: 2, isGcc: false, plural: 'rufiyaa' },
  GEL: { name: 'Georgian lari', flag: '🇬🇪', decimals: 2, isGcc: false, plural: 'lari' },
  AZN: { name: 'Azerbaijani manat', flag: '🇦🇿', decimals: 2, isGcc: false, plural: 'manats' },
  AMD: { name: 'Armenian dram', flag: '🇦🇲', decimals: 2, isGcc: false, plural: 'drams' },
  KZT: { name: 'Kazakhstani tenge', flag: '🇰🇿', decimals: 2, isGcc: false, plural: 'tenge' },
  UZS: { name: 'Uzbekistani som', flag: '🇺🇿', decimals: 2, isGcc: false, plural: 'som' },
  SEK: { name: 'Swedish krona', flag: '🇸🇪', decimals: 2, isGcc: false, plural: 'kronor' },
  NOK: { name: 'Norwegian krone', flag: '🇳🇴', decimals: 2, isGcc: false, plural: 'kroner' },
  DKK: { name: 'Danish krone', flag: '🇩🇰', decimals: 2, isGcc: false, plural: 'kroner' },
  PLN: { name: 'Polish zloty', flag: '🇵🇱', decimals: 2, isGcc: false, plural: 'zlotys' },
  CZK: { name: 'Czech koruna', flag: '🇨🇿', decimals: 2, isGcc: false, plural: 'korunas' },
  HUF: { name: 'Hungarian forint', flag: '🇭🇺', decimals: 2, isGcc: false, plural: 'forints' },
  BAM: { name: 'Bosnian mark', flag: '🇧🇦', decimals: 2, isGcc: false, plural: 'marks' },
  RUB: { name: 'Russian rouble', flag: '🇷🇺', decimals: 2, isGcc: false, plural: 'roubles' },
  BRL: { name: 'Brazilian real', flag: '🇧🇷', decimals: 2, isGcc: false, plural: 'reais' },
  MXN: { name: 'Mexican peso', flag: '🇲🇽', decimals: 2, isGcc: false, plural: 'pesos' },
} satisfies Record<string, Currency>;

export type CurrencyCode = keyof typeof TABLE;

export const CURRENCIES: Readonly<Record<CurrencyCode, Currency>> = TABLE;

export const CURRENCY_CODES = Object.keys(TABLE) as readonly CurrencyCode[];

export const GCC_CODES = CURRENCY_CODES.filter((code) => CURRENCIES[code].isGcc);

export const isCurrencyCode = (value: unknown): value is CurrencyCode =>
  CURRENCY_CODES.includes(value as CurrencyCode);

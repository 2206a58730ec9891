import { convert, type CurrencyCode, type Rates } from '~/entity/currency';

/** What a currency shows, as plain digits: the base as typed, any other converted. */
export const amountIn = (
  code: CurrencyCode,
  { amountText, baseCode }: { amountText: string; baseCode: CurrencyCode },
  rates: Rates
) => (code === baseCode ? amountText : convert(amountText, baseCode, code, rates));

import { useMemo } from 'react';
import { amountIn, useConverter } from '~/entity/converter';
import { formatAmount, unitRate, type CurrencyCode } from '~/entity/currency';
import { useNumberStyle, usePreferences } from '~/entity/preferences';
import { useRates } from '~/entity/rates';

export const useBaseCode = () => useConverter((state) => state.baseCode);

/** What a unit rate is worked out from. A key changes none of it. */
export function usePricing() {
  const baseCode = useBaseCode();
  const rates = useRates((state) => state.snapshot.rates);
  const style = useNumberStyle();
  return useMemo(() => ({ baseCode, rates, style }), [baseCode, rates, style]);
}

/** What an amount is worked out from. Only what calls this is redrawn by a key. */
export function useConversion() {
  const pricing = usePricing();
  const amountText = useConverter((state) => state.amountText);
  const homeCode = usePreferences((state) => state.home);
  return useMemo(() => ({ ...pricing, amountText, homeCode }), [pricing, amountText, homeCode]);
}

type Pricing = ReturnType<typeof usePricing>;
export type Conversion = ReturnType<typeof useConversion>;

/** The amount in a currency, or null without a rate. */
export function showAmount(code: CurrencyCode, conversion: Conversion) {
  const digits = amountIn(code, conversion, conversion.rates);
  return digits === null ? null : formatAmount(digits, conversion.style);
}

/** The amount in the home currency, or null when that is the base or has no rate. */
export const showHomeAmount = (conversion: Conversion) =>
  conversion.homeCode === conversion.baseCode ? null : showAmount(conversion.homeCode, conversion);

/** What one unit of the base buys, or null without a rate. */
export function showUnitRate(code: CurrencyCode, { baseCode, rates, style }: Pricing) {
  const digits = unitRate(baseCode, code, rates);
  return digits === null ? null : formatAmount(digits, style);
}

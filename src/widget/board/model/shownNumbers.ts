import { useMemo } from 'react';
import { amountIn, useConverter } from '~/entity/converter';
import { formatAmount, unitRate, type CurrencyCode } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { useRates } from '~/entity/rates';

export const useBaseCode = () => useConverter((state) => state.baseCode);

const useRateTable = () => useRates((state) => state.snapshot.rates);

/** The amount in a currency, or null without a rate. Only what calls this is redrawn by a key. */
export function useShownAmount(code: CurrencyCode) {
  const amountText = useConverter((state) => state.amountText);
  const digits = amountIn(code, { amountText, baseCode: useBaseCode() }, useRateTable());
  const style = useNumberStyle();
  return digits === null ? null : formatAmount(digits, style);
}

/** What one unit of the base buys, or null without a rate. */
export function useShownUnitRate(code: CurrencyCode) {
  const [baseCode, rates, style] = [useBaseCode(), useRateTable(), useNumberStyle()];
  return useMemo(() => {
    const digits = unitRate(baseCode, code, rates);
    return digits === null ? null : formatAmount(digits, style);
  }, [baseCode, code, rates, style]);
}

import { useMemo } from 'react';
import { useConverter } from '~/entity/converter';
import { convert, formatAmount, unitRate, type CurrencyCode } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { useRates } from '~/entity/rates';

const useCurrentRates = () => useRates(({ snapshot }) => snapshot.rates);

/** The amount in this currency, as plain digits. Whatever calls this redraws on every key. */
export function useConvertedAmount(code: CurrencyCode) {
  const amountText = useConverter((state) => state.amountText);
  const baseCode = useConverter((state) => state.baseCode);
  return convert(amountText, baseCode, code, useCurrentRates());
}

export function useUnitRate(code: CurrencyCode) {
  const baseCode = useConverter((state) => state.baseCode);
  const rates = useCurrentRates();
  const style = useNumberStyle();
  return useMemo(() => {
    const rate = unitRate(baseCode, code, rates);
    return rate === null ? null : { baseCode, text: formatAmount(rate, style) };
  }, [baseCode, code, rates, style]);
}

import { createContext, use, useDeferredValue, type PropsWithChildren } from 'react';
import { CURRENCIES, speakAmount, type CurrencyCode } from '~/entity/currency';
import {
  showAmount,
  showHomeAmount,
  showUnitRate,
  useConversion,
  type Conversion,
} from './shownNumbers';

const SpokenContext = createContext<Conversion | null>(null);

/** Labels follow a deferred conversion, so a key's digits are drawn first. */
export function SpokenLabels({ children }: PropsWithChildren) {
  return <SpokenContext value={useDeferredValue(useConversion())}>{children}</SpokenContext>;
}

export function useRowLabel(code: CurrencyCode) {
  const conversion = use(SpokenContext);
  const { name } = CURRENCIES[code];
  const amount = conversion && showAmount(code, conversion);
  if (!conversion || amount === null) return `${name}, Rate unavailable`;
  const unit = `1 ${CURRENCIES[conversion.baseCode].name} equals ${showUnitRate(code, conversion)}`;
  return `${name}, ${speakAmount(amount, code)}, ${unit}`;
}

export function useCardLabel() {
  const conversion = use(SpokenContext);
  if (!conversion) return undefined;
  const { baseCode, homeCode } = conversion;
  const from = `From ${CURRENCIES[baseCode].name}, ${speakAmount(showAmount(baseCode, conversion) ?? '', baseCode)}`;
  const homeAmount = showHomeAmount(conversion);
  return homeAmount === null ? from : `${from}, equals ${homeAmount} ${homeCode}`;
}

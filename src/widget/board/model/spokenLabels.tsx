import { createContext, use, useDeferredValue, type PropsWithChildren } from 'react';
import { currencyName, speakAmount, type CurrencyCode } from '~/entity/currency';
import { useWords } from '~/shared/i18n';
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
  const { t, language } = useWords();
  const name = currencyName(code, language);
  const amount = conversion && showAmount(code, conversion);
  if (!conversion || amount === null) return name + t('app.comma') + t('row.unavailable');
  return t('row.spoken', {
    name,
    amount: speakAmount(amount, code, language),
    base: currencyName(conversion.baseCode, language),
    rate: showUnitRate(code, conversion) ?? '',
  });
}

export function useCardLabel() {
  const conversion = use(SpokenContext);
  const { t, language } = useWords();
  if (!conversion) return undefined;
  const { baseCode, homeCode } = conversion;
  const from = t('card.spoken', {
    name: currencyName(baseCode, language),
    amount: speakAmount(showAmount(baseCode, conversion) ?? '', baseCode, language),
  });
  const amount = showHomeAmount(conversion);
  if (amount === null) return from;
  return t('card.spokenHome', {
    from,
    amount,
    code: homeCode,
    name: currencyName(homeCode, language),
  });
}

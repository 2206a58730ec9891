import { createContext, use, useDeferredValue, useMemo, type PropsWithChildren } from 'react';
import { currencyName, speakAmount, type CurrencyCode } from '~/entity/currency';
import { useWords } from '~/shared/i18n';
import type { SpokenAction } from '~/shared/lib/screenReader';
import { actionsIn } from './rowActions';
import {
  showAmount,
  showHomeAmount,
  showUnitRate,
  useConversion,
  type Conversion,
} from './shownNumbers';

const SpokenContext = createContext<Conversion | null>(null);
const ActionsContext = createContext<ReturnType<typeof actionsIn>>({ base: [], row: [] });

/** Labels follow a deferred conversion, so the digits of a launch, a key or a swap are drawn first. */
export function SpokenLabels({ children }: PropsWithChildren) {
  const { t } = useWords();
  return (
    <ActionsContext value={useMemo(() => actionsIn(t), [t])}>
      <SpokenContext value={useDeferredValue<Conversion | null>(useConversion(), null)}>
        {children}
      </SpokenContext>
    </ActionsContext>
  );
}

export function useActions(kind: 'base' | 'row', code: CurrencyCode): SpokenAction[] {
  const actions = use(ActionsContext)[kind];
  return useMemo(
    () => actions.map((action) => ({ ...action, run: () => action.run(code) })),
    [actions, code]
  );
}

export function useRowLabel(code: CurrencyCode) {
  const conversion = use(SpokenContext);
  const { t, language } = useWords();
  if (!conversion) return undefined;
  const [name, amount] = [currencyName(code, language), showAmount(code, conversion)];
  if (amount === null) return name + t('app.comma') + t('row.unavailable');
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

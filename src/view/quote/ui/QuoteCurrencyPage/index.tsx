import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { CurrencyCode } from '~/entity/currency';
import { usePreferences } from '~/entity/preferences';
import { isPurpose, PURPOSES } from '~/entity/quote';
import { useWords } from '~/shared/i18n';
import { CurrencyPicker } from '~/widget/currency-picker';
import { likelyCurrencies, openNewQuote } from '../../model/currencies';

/** The first picker, which but for a sale is the only one. */
export function QuoteCurrencyPage() {
  const { t } = useWords();
  const { purpose } = useLocalSearchParams();
  const home = usePreferences((state) => state.home);
  if (!isPurpose(purpose)) return <Redirect href="/quote" />;

  const paysHome = PURPOSES[purpose].pickedSide === 'get';
  const pick = (code: CurrencyCode) =>
    paysHome
      ? openNewQuote(purpose, { payCode: home, getCode: code })
      : router.navigate({ pathname: '/quote/sale', params: { sold: code } });

  return (
    <CurrencyPicker
      isStep
      title={t(`purpose.${purpose}.question`)}
      own={likelyCurrencies()}
      taken={paysHome ? [home] : []}
      takenAs="otherSide"
      onPick={pick}
      onClose={() => router.dismissTo('/quote')}
    />
  );
}

import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { isCurrencyCode } from '~/entity/currency';
import { usePreferences } from '~/entity/preferences';
import { useWords } from '~/shared/i18n';
import { CurrencyPicker } from '~/widget/currency-picker';
import { likelyCurrencies, openNewQuote } from '../../model/currencies';

/** Asks what a sale gets, which is usually the home currency. */
export function SaleCurrencyPage() {
  const { t } = useWords();
  const { sold } = useLocalSearchParams();
  const home = usePreferences((state) => state.home);
  if (!isCurrencyCode(sold)) return <Redirect href="/quote" />;
  return (
    <CurrencyPicker
      isStep
      title={t('purpose.sell.secondQuestion')}
      own={[home, ...likelyCurrencies()].filter((code) => code !== sold)}
      taken={[sold]}
      takenAs="otherSide"
      onPick={(getCode) => openNewQuote('sell', { payCode: sold, getCode })}
      onClose={() => router.dismissTo('/quote/currency?purpose=sell')}
    />
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import type { CurrencyCode } from '~/entity/currency';
import { chooseCurrency, useQuote } from '~/entity/quote';
import { useWords } from '~/shared/i18n';
import { CurrencyPicker, ownCurrencies } from '~/widget/currency-picker';

const backToQuote = () => router.dismissTo('/quote');

export function QuoteCurrencyPage() {
  const { t } = useWords();
  const side = useLocalSearchParams().side === 'pay' ? 'pay' : 'get';

  function pick(code: CurrencyCode) {
    chooseCurrency(side, code);
    backToQuote();
  }

  return (
    <CurrencyPicker
      title={t(`quote.${side}Code`)}
      own={ownCurrencies()}
      current={useQuote.getState()[`${side}Code`]}
      onPick={pick}
      onClose={backToQuote}
    />
  );
}

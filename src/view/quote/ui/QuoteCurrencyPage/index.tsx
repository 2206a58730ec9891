import { router, useLocalSearchParams } from 'expo-router';
import { useConverter } from '~/entity/converter';
import type { CurrencyCode } from '~/entity/currency';
import { usePreferences } from '~/entity/preferences';
import { chooseCurrency, useQuote } from '~/entity/quote';
import { getRates } from '~/entity/rates';
import { useWords } from '~/shared/i18n';
import { CurrencyPicker } from '~/widget/currency-picker';

const backToQuote = () => router.dismissTo('/quote');

export function QuoteCurrencyPage() {
  const { t } = useWords();
  const side = useLocalSearchParams().side === 'pay' ? 'pay' : 'get';
  const { baseCode, list } = useConverter.getState();

  function pick(code: CurrencyCode) {
    chooseCurrency(side, code, getRates());
    backToQuote();
  }

  return (
    <CurrencyPicker
      title={t(`quote.${side}Code`)}
      own={[usePreferences.getState().home, baseCode, ...list]}
      current={useQuote.getState()[`${side}Code`]}
      onPick={pick}
      onClose={backToQuote}
    />
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { isCurrencyCode, type CurrencyCode } from '~/entity/currency';
import { changePreferences } from '~/entity/preferences';
import { useWords } from '~/shared/i18n';
import { CurrencyPicker } from '~/widget/currency-picker';

const backToQuote = () => router.dismissTo('/quote');

function pick(quoteTarget: CurrencyCode) {
  changePreferences({ quoteTarget });
  backToQuote();
}

export function QuoteTargetPage() {
  const { t } = useWords();
  const { base } = useLocalSearchParams();
  const taken = useMemo(() => [base].filter(isCurrencyCode), [base]);
  return (
    <CurrencyPicker
      title={t('quote.target')}
      taken={taken}
      takenAs={t('quote.paidIn')}
      onPick={pick}
      onClose={backToQuote}
    />
  );
}

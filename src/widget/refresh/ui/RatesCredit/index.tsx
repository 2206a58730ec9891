import { View } from 'react-native';
import { useWords } from '~/shared/i18n';
import { AppText } from '~/shared/ui';
import { useRatesDate } from '../../model/ratesDate';
import { Attribution } from '../Attribution';

/** What the rates are, their date and their source. */
export function RatesCredit() {
  const { t } = useWords();
  return (
    <View className="items-center px-4 pt-3">
      <AppText testID="rates-date" size="caption" tone="muted" align="center">
        {t('age.midMarket', { date: useRatesDate() })}
      </AppText>
      <Attribution />
    </View>
  );
}

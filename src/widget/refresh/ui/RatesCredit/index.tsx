import { Link } from 'expo-router';
import { View } from 'react-native';
import { ATTRIBUTION } from '~/entity/rates';
import { useWords } from '~/shared/i18n';
import { AppText, Touchable } from '~/shared/ui';
import { useRatesDate } from '../../model/useFreshness';

/** What the rates are, their date, and the link that their provider's terms ask for. */
export function RatesCredit() {
  const { t } = useWords();
  return (
    <View className="items-center px-4 pt-3">
      <AppText testID="rates-date" size="caption" tone="muted" align="center">
        {t('age.midMarket', { date: useRatesDate() })}
      </AppText>
      <Link href={ATTRIBUTION.url} target="_blank" rel="noreferrer" asChild>
        <Touchable testID="attribution" className="min-h-11 justify-center active:opacity-60">
          <AppText size="caption" tone="muted" align="center" className="underline">
            {ATTRIBUTION.text}
          </AppText>
        </Touchable>
      </Link>
    </View>
  );
}

import { View } from 'react-native';
import { CURRENCY_CODES } from '~/entity/currency';
import { useWords } from '~/shared/i18n';
import { AppText } from '~/shared/ui';

export function NoMatch() {
  const { t } = useWords();
  return (
    <View className="gap-1 px-6 pb-2 pt-6">
      <AppText isStrong align="center">
        {t('picker.noMatch')}
      </AppText>
      <AppText size="note" tone="muted" align="center">
        {t('picker.noMatchDetail', { total: CURRENCY_CODES.length })}
      </AppText>
    </View>
  );
}

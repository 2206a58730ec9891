import { router } from 'expo-router';
import { View } from 'react-native';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { IconButton } from '~/shared/ui';
import { FreshnessLabel } from '~/widget/refresh';
import { headerLayout } from '../../lib/headerLayout';

export function ConverterHeader() {
  const { t } = useWords();
  const { hasQuoteButton, labelWidth } = headerLayout(useWindowLayout());
  return (
    <View className="flex-row items-center py-0.5 pe-2 ps-4">
      <FreshnessLabel width={labelWidth} />
      {hasQuoteButton && (
        <IconButton
          testID="open-quote"
          icon="receipt-outline"
          label={t('quote.title')}
          onPress={() => router.navigate('/quote')}
        />
      )}
      <IconButton
        testID="open-add"
        icon="add"
        label={t('add.title')}
        onPress={() => router.navigate('/add')}
      />
      <IconButton
        testID="open-settings"
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

import { router } from 'expo-router';
import { View } from 'react-native';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { IconButton } from '~/shared/ui';
import { FreshnessLabel } from '~/widget/refresh';

const MARGINS = 16 + 8;
const BUTTON_WIDTH = 44;

export function ConverterHeader() {
  const { t } = useWords();
  const { listWidth } = useWindowLayout();
  return (
    <View className="flex-row items-center py-0.5 pe-2 ps-4">
      <FreshnessLabel width={listWidth - MARGINS - 2 * BUTTON_WIDTH} />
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

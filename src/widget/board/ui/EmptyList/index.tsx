import { router } from 'expo-router';
import { View } from 'react-native';
import { useWords } from '~/shared/i18n';
import { AppText, Button } from '~/shared/ui';

export function EmptyList() {
  const { t } = useWords();
  return (
    <View className="items-center gap-2 px-4 pt-3">
      <AppText tone="muted" align="center">
        {t('row.none')}
      </AppText>
      <Button testID="empty-add" label={t('add.title')} onPress={() => router.navigate('/add')} />
    </View>
  );
}

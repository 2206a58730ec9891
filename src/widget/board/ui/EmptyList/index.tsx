import { router } from 'expo-router';
import { View } from 'react-native';
import { AppText, Button } from '~/shared/ui';

export function EmptyList() {
  return (
    <View className="items-center gap-2 px-4 pt-3">
      <AppText tone="muted" className="text-center">
        Add currencies to compare
      </AppText>
      <Button testID="empty-add" label="Add currency" onPress={() => router.navigate('/add')} />
    </View>
  );
}

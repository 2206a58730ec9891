import { clsx } from 'clsx';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { AppText, IconButton, Screen } from '~/shared/ui';
import { Board } from '~/widget/board';
import { Attribution, FreshnessLabel, PullToRefresh } from '~/widget/refresh';
import { ConverterKeypad } from '../ConverterKeypad';

export function ConverterPage() {
  const { hasSideKeypad } = useWindowLayout();
  return (
    <Screen>
      <AppText role="heading" className="hidden web:sr-only web:flex">
        Gulf Currency Converter
      </AppText>
      <View className={clsx('flex-1', hasSideKeypad && 'flex-row')}>
        <View className="flex-1">
          <View className="flex-row items-center py-0.5 pl-4 pr-2">
            <FreshnessLabel />
            <IconButton
              testID="open-add"
              icon="add"
              label="Add currency"
              onPress={() => router.navigate('/add')}
            />
            <IconButton
              testID="open-settings"
              icon="settings-outline"
              label="Settings"
              onPress={() => router.navigate('/settings')}
            />
          </View>
          <Board refreshControl={<PullToRefresh />} foot={<Attribution />} />
        </View>
        <ConverterKeypad />
      </View>
    </Screen>
  );
}

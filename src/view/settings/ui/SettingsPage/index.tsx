import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SEED_SOURCE } from '~/entity/rates';
import { AppText, Screen, TitleBar, ToastHost } from '~/shared/ui';
import { Attribution } from '~/widget/refresh';
import { AccentPicker } from '../AccentPicker';
import { HapticsSwitch } from '../HapticsSwitch';
import { ResetButton } from '../ResetButton';
import { ThemePicker } from '../ThemePicker';

function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2">
      <AppText role="heading" aria-level={2} isStrong>
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function SettingsPage() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <TitleBar title="Settings" />
      <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
        <View className="gap-5 p-4">
          <Section title="Theme">
            <ThemePicker />
          </Section>
          <Section title="Accent">
            <AccentPicker />
          </Section>
          <HapticsSwitch />
          <ResetButton />
          <Section title="About">
            <AppText size="note" tone="muted">
              No data is collected. Your list and settings stay on this device.
            </AppText>
            <AppText size="note" tone="muted">
              {`Rates are daily mid-market rates, which an exchange house will not match. They come from ExchangeRate-API, and the built-in ones from ${SEED_SOURCE} (CC0).`}
            </AppText>
            <Attribution />
          </Section>
        </View>
      </ScrollView>
      <ToastHost bottomInset={bottom} />
    </Screen>
  );
}

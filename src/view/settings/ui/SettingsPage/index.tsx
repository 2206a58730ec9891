import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GCC_CODES } from '~/entity/currency';
import { THEMES } from '~/entity/preferences';
import { AppText, Screen, TitleBar, ToastHost } from '~/shared/ui';
import { RatesCredit } from '~/widget/refresh';
import { AccentPicker } from '../AccentPicker';
import { HapticsSwitch } from '../HapticsSwitch';
import { ResetButton } from '../ResetButton';
import { Segments } from '../Segments';

const THEME_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

const GESTURES = [
  'Tap a row to convert from that currency.',
  'Hold a row to copy its amount.',
  'Swipe a row left to remove it.',
  'Drag the handle to reorder.',
  'Pull the list down to refresh the rates.',
];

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
          <Section title="Home currency">
            <Segments preference="home" title="Home currency" values={GCC_CODES} labelOf={String} />
            <AppText size="note" tone="muted">
              Any other base also shows its amount in this currency.
            </AppText>
          </Section>
          <Section title="Theme">
            <Segments
              preference="theme"
              title="Theme"
              values={THEMES}
              labelOf={(theme) => THEME_LABELS[theme]}
            />
          </Section>
          <Section title="Accent">
            <AccentPicker />
          </Section>
          <HapticsSwitch />
          <ResetButton />
          <Section title="How to use the list">
            {GESTURES.map((gesture) => (
              <AppText key={gesture} size="note" tone="muted">
                {gesture}
              </AppText>
            ))}
          </Section>
          <Section title="About">
            <AppText size="note" tone="muted">
              No data is collected. Your list and settings stay on this device.
            </AppText>
            <AppText size="note" tone="muted">
              Rates are daily mid-market rates from ExchangeRate-API, which an exchange house will
              not match. Until the first download the app uses built-in rates from the free currency
              data of Fawaz Ahmed (CC0).
            </AppText>
            <RatesCredit />
          </Section>
        </View>
      </ScrollView>
      <ToastHost bottomInset={bottom} />
    </Screen>
  );
}

import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { currencyLabel, GCC_CODES } from '~/entity/currency';
import { LANGUAGE_CHOICES, THEMES } from '~/entity/preferences';
import { useWords } from '~/shared/i18n';
import { useOfflineCopy } from '~/shared/lib/page/useOfflineCopy';
import { AppText, Screen, TitleBar, ToastHost } from '~/shared/ui';
import { RatesCredit } from '~/widget/refresh';
import { AccentPicker } from '../AccentPicker';
import { HapticsSwitch } from '../HapticsSwitch';
import { ResetButton } from '../ResetButton';
import { Segments } from '../Segments';

const GESTURES = ['tap', 'base', 'sums', 'hold', 'swipe', 'drag', 'pull'] as const;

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

const Note = ({ children }: { children: string }) => (
  <AppText size="note" tone="muted">
    {children}
  </AppText>
);

export function SettingsPage() {
  const { t, language } = useWords();
  const { bottom } = useSafeAreaInsets();
  const offlineCopy = useOfflineCopy((state) => state.status);
  return (
    <Screen>
      <TitleBar title={t('settings.title')} />
      <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
        <View className="gap-5 p-4">
          <Section title={t('settings.language')}>
            <Segments
              preference="language"
              title={t('settings.language')}
              values={LANGUAGE_CHOICES}
              labelOf={(choice) => t(`language.${choice}`)}
            />
          </Section>
          <Section title={t('settings.home')}>
            <Segments
              preference="home"
              title={t('settings.home')}
              values={GCC_CODES}
              labelOf={(code) => currencyLabel(code, language)}
            />
            <Note>{t('settings.homeDetail')}</Note>
          </Section>
          <Section title={t('settings.theme')}>
            <Segments
              preference="theme"
              title={t('settings.theme')}
              values={THEMES}
              labelOf={(theme) => t(`theme.${theme}`)}
            />
          </Section>
          <Section title={t('settings.accent')}>
            <AccentPicker />
          </Section>
          <HapticsSwitch />
          <ResetButton />
          <Section title={t('help.title')}>
            {GESTURES.map((gesture) => (
              <Note key={gesture}>{t(`help.${gesture}`)}</Note>
            ))}
          </Section>
          <Section title={t('about.title')}>
            {offlineCopy && <Note>{t(`about.offline.${offlineCopy}`)}</Note>}
            <Note>{t('about.privacy')}</Note>
            <Note>{t('about.rates')}</Note>
            <RatesCredit />
          </Section>
        </View>
      </ScrollView>
      <ToastHost bottomInset={bottom} />
    </Screen>
  );
}

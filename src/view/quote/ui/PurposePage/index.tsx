import { router } from 'expo-router';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePreferences } from '~/entity/preferences';
import { isPurpose, PURPOSES } from '~/entity/quote';
import { useWords } from '~/shared/i18n';
import { AppText, Screen, TitleBar, ToastHost, Touchable } from '~/shared/ui';
import { ContinueList } from '../ContinueList';

/** Asks what the user is doing, which settles the way that the money goes. */
export function PurposePage() {
  const { t } = useWords();
  const code = usePreferences((state) => state.home);
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <TitleBar title={t('quote.title')} />
      <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
        <AppText tone="muted" className="mx-4 mb-3">
          {t('quote.about')}
        </AppText>
        {Object.keys(PURPOSES)
          .filter(isPurpose)
          .map((purpose) => (
            <Touchable
              key={purpose}
              testID={`quote-${purpose}`}
              className="mx-4 mb-2 min-h-13 rounded bg-surface px-4 py-3 active:bg-pressed"
              onPress={() => router.navigate({ pathname: '/quote/currency', params: { purpose } })}>
              <AppText isStrong>{t(`purpose.${purpose}`, { code })}</AppText>
              <AppText size="note" tone="muted">
                {t(`purpose.${purpose}.detail`, { code })}
              </AppText>
            </Touchable>
          ))}
        <ContinueList />
      </ScrollView>
      <ToastHost bottomInset={bottom} />
    </Screen>
  );
}

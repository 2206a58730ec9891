import type { ErrorBoundaryProps } from 'expo-router';
import { ScrollView } from 'react-native';
import { useWords } from '../../i18n';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ThemeScope } from '../ThemeScope';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useWords();
  return (
    <ThemeScope>
      <ScrollView
        className="bg-ground"
        contentContainerClassName="grow items-center justify-center gap-4 px-6 py-16">
        <AppText role="heading" size="title" isStrong align="center">
          {t('app.error')}
        </AppText>
        <AppText tone="muted" align="center">
          {t('app.errorDetail')}
        </AppText>
        <Button testID="retry" label={t('app.retry')} onPress={retry} />
      </ScrollView>
    </ThemeScope>
  );
}

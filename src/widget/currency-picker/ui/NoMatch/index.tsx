import { View } from 'react-native';
import { useWords } from '~/shared/i18n';
import { AppText } from '~/shared/ui';

export function NoMatch({ advice }: { advice?: string }) {
  const { t } = useWords();
  return (
    <View className="gap-1 px-6 pb-2 pt-6">
      <AppText isStrong align="center">
        {t('picker.noMatch')}
      </AppText>
      {advice !== undefined && (
        <AppText size="note" tone="muted" align="center">
          {advice}
        </AppText>
      )}
    </View>
  );
}

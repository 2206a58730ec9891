import { View } from 'react-native';
import { useWords } from '~/shared/i18n';
import { PinnedText } from '~/shared/ui';

export function CheapestMark() {
  const { t } = useWords();
  return (
    <View testID="cheapest" className="rounded-sm bg-success-soft px-2">
      <PinnedText size="caption" tone="success" isStrong>
        {t('quote.cheapest')}
      </PinnedText>
    </View>
  );
}

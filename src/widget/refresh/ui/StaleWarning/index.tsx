import { View } from 'react-native';
import { AppText } from '~/shared/ui';
import { useFreshnessWords } from '../../model/useFreshness';

/** The label's warning, for a screen that has no label. */
export function StaleWarning() {
  const { isStale, headline, detail } = useFreshnessWords();
  if (!isStale) return null;
  return (
    <View accessible testID="stale-warning">
      <AppText size="note" tone="warning" isStrong>
        {headline}
      </AppText>
      <AppText size="caption" tone="muted">
        {detail}
      </AppText>
    </View>
  );
}

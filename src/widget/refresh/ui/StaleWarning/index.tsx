import { PinnedText } from '~/shared/ui';
import { useFreshnessWords } from '../../model/useFreshness';

/** The label's warning, for a screen that has no label. */
export function StaleWarning() {
  const { isStale, headline } = useFreshnessWords();
  if (!isStale) return null;
  return (
    <PinnedText testID="stale-warning" size="caption" tone="warning" align="center" isStrong>
      {headline}
    </PinnedText>
  );
}

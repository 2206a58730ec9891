import { View } from 'react-native';
import { Icon, PinnedText, Touchable } from '~/shared/ui';
import { pull, useIsPulling } from '../../model/pull';
import { useFreshness } from '../../model/useFreshness';

const LOOKS = {
  fresh: { icon: 'refresh-outline', tone: 'muted' },
  stale: { icon: 'alert-circle', tone: 'warning' },
} as const;

export function FreshnessLabel() {
  const { isStale, headline, detail } = useFreshness();
  const { icon, tone } = LOOKS[isStale ? 'stale' : 'fresh'];
  const isPulling = useIsPulling();
  return (
    <Touchable
      aria-label={detail ? `${headline}. ${detail}` : headline}
      accessibilityHint="Refreshes the rates"
      className="min-h-11 flex-1 flex-row items-center gap-1.5 active:opacity-60"
      onPress={pull}>
      <Icon name={isPulling ? 'hourglass-outline' : icon} size="small" tone={tone} />
      <View testID="freshness" className="flex-1">
        <PinnedText size="note" tone={tone} isStrong={isStale}>
          {headline}
        </PinnedText>
        {detail !== null && (
          <PinnedText size="caption" tone="muted">
            {detail}
          </PinnedText>
        )}
      </View>
    </Touchable>
  );
}

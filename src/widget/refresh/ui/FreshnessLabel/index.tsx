import { View } from 'react-native';
import { LEAST_TARGET } from '~/shared/consts/layout';
import { FONT_SIZES, LINE_HEIGHTS } from '~/shared/consts/typography';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { Icon, PinnedText, Touchable } from '~/shared/ui';
import { pull, useIsPulling } from '../../model/autoRefresh';
import { useFreshnessWords } from '../../model/useFreshness';

const LOOKS = {
  fresh: { icon: 'refresh-outline', tone: 'muted' },
  stale: { icon: 'alert-circle', tone: 'warning' },
} as const;

const ICON_WIDTH = 24;
/** Its longest line, at normal text size. */
const LINE_WIDTHS = { en: 178, ar: 196 };

/** Its text grows only as far as each line fits the width, and a second line moves nothing. */
export function FreshnessLabel({ width }: { width: number }) {
  const { t, language } = useWords();
  const { isStale, headline, detail } = useFreshnessWords();
  const { icon, tone } = LOOKS[isStale ? 'stale' : 'fresh'];
  const isPulling = useIsPulling();
  const { pinnedScale, density } = useWindowLayout();
  const twoLines = (FONT_SIZES.note + FONT_SIZES.caption) * LINE_HEIGHTS[language];
  // In a tight window the header is no taller than its buttons. Each line rounds up by a point.
  const heightLimit = density === 'tight' ? (LEAST_TARGET - 2) / twoLines : Infinity;
  const scale = Math.min(pinnedScale, width / LINE_WIDTHS[language], heightLimit);
  const hasIcon = width >= ICON_WIDTH + LINE_WIDTHS[language] * scale;
  return (
    <Touchable
      aria-label={detail ? `${headline}. ${detail}` : headline}
      accessibilityHint={t('refresh.hint')}
      className="min-h-11 flex-1 flex-row items-center gap-1.5 active:opacity-60"
      onPress={pull}>
      {hasIcon && <Icon name={isPulling ? 'hourglass-outline' : icon} size="small" tone={tone} />}
      <View
        testID="freshness"
        className="flex-1 justify-center"
        style={{ minHeight: Math.ceil(twoLines * scale) + 1 }}>
        <PinnedText size="note" scale={scale} tone={tone} isStrong={isStale}>
          {headline}
        </PinnedText>
        {detail !== null && (
          <PinnedText size="caption" scale={scale} tone="muted">
            {detail}
          </PinnedText>
        )}
      </View>
    </Touchable>
  );
}

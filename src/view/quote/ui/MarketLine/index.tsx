import { memo } from 'react';
import { View } from 'react-native';
import { useWords } from '~/shared/i18n';
import { PinnedText } from '~/shared/ui';
import { Attribution } from '~/widget/refresh';
import { QuoteNumber } from '../QuoteNumber';

interface MarketLineProps {
  rate: string | null;
  date: string;
  room: number;
}

/** The rate that the offers are held against, its date and its source. */
export const MarketLine = memo(function MarketLine({ rate, date, room }: MarketLineProps) {
  const { t } = useWords();
  return (
    <View className="items-start pt-2">
      {rate !== null && (
        <View
          accessible
          testID="quote-market"
          className="w-full flex-row flex-wrap items-center gap-x-1">
          <PinnedText size="caption" tone="muted">
            {t('quote.market', { date })}
          </PinnedText>
          <QuoteNumber room={room} size="caption" tone="muted" isStrong={false}>
            {rate}
          </QuoteNumber>
        </View>
      )}
      <Attribution />
    </View>
  );
});

import { memo } from 'react';
import { View } from 'react-native';
import { useWords } from '~/shared/i18n';
import { PinnedText } from '~/shared/ui';
import { Attribution, useRatesDate } from '~/widget/refresh';
import { QuoteNumber } from '../QuoteNumber';

/** The rate that the quote is held against, its date and its source. */
export const MarketLine = memo(function MarketLine(props: { rate: string | null; room: number }) {
  const { t } = useWords();
  return (
    <View className="pt-2">
      {props.rate !== null && (
        <View accessible className="flex-row flex-wrap items-center gap-x-1.5">
          <PinnedText size="note" tone="muted">
            {t('quote.market')}
          </PinnedText>
          <QuoteNumber room={props.room} size="note" tone="muted" isStrong={false}>
            {props.rate}
          </QuoteNumber>
        </View>
      )}
      <View className="flex-row flex-wrap items-center gap-x-2">
        <PinnedText testID="quote-date" size="caption" tone="muted">
          {useRatesDate()}
        </PinnedText>
        <Attribution />
      </View>
    </View>
  );
});

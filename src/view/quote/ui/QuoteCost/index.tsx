import { memo } from 'react';
import { View } from 'react-native';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { PinnedText } from '~/shared/ui';
import { useForm, usePrice } from '../../model/quoteForm';
import { headlineOf } from '../../model/quoteWords';
import { QuoteNumber } from '../QuoteNumber';

const PADDING = 12;

const Line = memo(function Line({ text, isWarning }: { text: string; isWarning?: boolean }) {
  return (
    <PinnedText size="note" tone={isWarning ? 'on-accent' : 'on-accent-muted'} isStrong={isWarning}>
      {text}
    </PinnedText>
  );
});

function Cost({ room }: { room: number }) {
  const { t } = useWords();
  const [price, base] = [usePrice(), useForm((form) => form.base)];
  const size = useWindowLayout().isCrowded ? 'heading' : 'large';
  const number = { size, tone: 'on-accent', isPinned: true, room } as const;
  return (
    <>
      {!price.missing && price.isFarFromMarket && (
        <Line text={t('quote.checkDirection')} isWarning />
      )}
      <Line text={headlineOf(price)} />
      {!price.missing && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <QuoteNumber testID="quote-cost" digits={price.cost} suffix={` ${base}`} {...number} />
          <QuoteNumber testID="quote-percent" digits={price.percent} suffix="%" {...number} />
        </View>
      )}
    </>
  );
}

/** The answer, pinned above the keypad so that it stays in view while the user types. */
export function QuoteCost({ width }: { width: number }) {
  return (
    <View
      accessible
      testID="quote-result"
      className="mx-4 my-1.5 min-h-14 justify-center rounded bg-accent px-3 py-1">
      <Cost room={width - 2 * PADDING} />
    </View>
  );
}

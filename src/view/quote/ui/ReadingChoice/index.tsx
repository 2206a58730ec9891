import { clsx } from 'clsx';
import { View } from 'react-native';
import { chooseReading, isSameReading, type Pair, type QuotePrice } from '~/entity/quote';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { Choice } from '~/shared/ui';
import { measureQuote } from '../../lib/measureQuote';
import { rateLine } from '../../model/quoteWords';
import { QuoteNumber } from '../QuoteNumber';

/** The ways to read the typed rate. They stay once one is chosen, so that a slip can be mended. */
export function ReadingChoice({ price, pair }: { price: QuotePrice; pair: Pair }) {
  const { t } = useWords();
  const { width, gap } = measureQuote(useWindowLayout());
  const half = Math.floor((width - gap) / 2);
  return (
    <View
      role="radiogroup"
      aria-label={t('quote.needs.reading')}
      className="flex-row flex-wrap"
      style={{ gap }}>
      {price.readings.map((reading) => {
        const isChosen = price.reading !== null && isSameReading(reading, price.reading);
        const id = `${reading.per}-${reading.unit}`;
        return (
          <Choice
            key={id}
            testID={`reading-${id}`}
            role="radio"
            isChosen={isChosen}
            className={clsx(
              'min-h-11 items-center justify-center rounded border-2 bg-accent-soft active:opacity-70',
              isChosen ? 'border-accent-ink' : 'border-accent-soft'
            )}
            style={{ width: half }}
            onPress={() => chooseReading(reading)}>
            <QuoteNumber room={half - 4} size="body" tone="accent-ink">
              {rateLine(price.rate, reading, pair)}
            </QuoteNumber>
          </Choice>
        );
      })}
    </View>
  );
}

import { clsx } from 'clsx';
import { View } from 'react-native';
import { chooseReading, isSameReading, type Price, type Quote } from '~/entity/quote';
import { useWords } from '~/shared/i18n';
import { Choice, PinnedText } from '~/shared/ui';
import { choiceWords } from '../../model/fieldWords';
import { QuoteNumber } from '../QuoteNumber';

/** What a choice's classes spend on its border and padding. */
const EDGES = 24;

interface ReadingChoiceProps {
  price: Price;
  quote: Quote;
  width: number;
}

/** The ways to read the typed rate. They stay once one is chosen, so that a slip can be mended. */
export function ReadingChoice({ price, quote, width }: ReadingChoiceProps) {
  const { t } = useWords();
  return (
    <View role="radiogroup" aria-label={t('prompt.reading')} className="gap-1.5">
      {price.choices.map((choice) => {
        const { reading } = choice;
        const [rate, sum] = choiceWords(choice, price, quote);
        const isChosen = isSameReading(reading, price.reading);
        const id = `${reading.per}-${reading.unit}`;
        return (
          <Choice
            key={id}
            testID={`reading-${id}`}
            role="radio"
            isChosen={isChosen}
            className={clsx(
              'min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-2 rounded border-2 bg-accent-soft px-2.5 py-0.5 active:opacity-70',
              isChosen ? 'border-accent-ink' : 'border-accent-soft'
            )}
            onPress={() => chooseReading(reading)}>
            <QuoteNumber room={width - EDGES} size="body" tone="accent-ink">
              {rate}
            </QuoteNumber>
            <PinnedText size="note">{sum}</PinnedText>
          </Choice>
        );
      })}
    </View>
  );
}

import { useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { Screen, TitleBar, ToastHost } from '~/shared/ui';
import { WithKeypad } from '~/widget/keypad';
import { StaleWarning } from '~/widget/refresh';
import { FormContext, useNewForm } from '../../model/quoteForm';
import { MarketRates } from '../MarketRates';
import { QuoteCost } from '../QuoteCost';
import { QuoteFields } from '../QuoteFields';
import { QuoteKeypad } from '../QuoteKeypad';
import { QuoteSums } from '../QuoteSums';

const MARGIN = 16;

export function QuotePage() {
  const { t } = useWords();
  const { listWidth, isCrowded, hasSideKeypad } = useWindowLayout();
  const width = listWidth - 2 * MARGIN;
  const scrollRef = useRef<ScrollView>(null);
  const scrollTo = useCallback(
    (y: number) => scrollRef.current?.scrollTo({ y, animated: false }),
    []
  );
  const mayHideFields = isCrowded || hasSideKeypad;
  return (
    <Screen>
      <FormContext value={useNewForm()}>
        <WithKeypad keypad={<QuoteKeypad />}>
          <TitleBar title={t('quote.title')} />
          <View className="flex-1">
            <ScrollView ref={scrollRef} contentContainerClassName="gap-3 px-4">
              <QuoteFields width={width} onActive={mayHideFields ? scrollTo : undefined} />
              <QuoteSums width={width} />
              <MarketRates width={width} />
            </ScrollView>
            <ToastHost />
          </View>
          <StaleWarning />
          <QuoteCost width={width} />
        </WithKeypad>
      </FormContext>
    </Screen>
  );
}

import { ScrollView } from 'react-native';
import { swapSides } from '~/entity/quote';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { IconButton, TitleBar, ToastHost } from '~/shared/ui';
import { KeypadScreen } from '~/widget/keypad';
import { StaleWarning } from '~/widget/refresh';
import { measureQuote } from '../../lib/measureQuote';
import { useKeepInView } from '../../model/useKeepInView';
import { useQuoteVisit } from '../../model/visit';
import { QuoteBody } from '../QuoteBody';
import { QuoteKeypad } from '../QuoteKeypad';

export function QuotePage() {
  useQuoteVisit();
  const { t } = useWords();
  const { margin, gap, rowHeight } = measureQuote(useWindowLayout());
  const { scrollProps, onAnswerLayout } = useKeepInView(rowHeight + gap);
  return (
    <KeypadScreen keypad={<QuoteKeypad />}>
      <TitleBar
        title={t('quote.title')}
        note={<StaleWarning />}
        action={
          <IconButton
            testID="quote-swap"
            icon="swap-vertical"
            label={t('quote.swap')}
            onPress={swapSides}
          />
        }
      />
      <ScrollView {...scrollProps} contentContainerStyle={{ paddingHorizontal: margin }}>
        <QuoteBody onAnswerLayout={onAnswerLayout} />
      </ScrollView>
      <ToastHost />
    </KeypadScreen>
  );
}

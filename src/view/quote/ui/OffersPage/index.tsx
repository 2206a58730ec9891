import { Redirect, router } from 'expo-router';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectField, useQuoteForm } from '~/entity/quote';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { onAbsence } from '~/shared/lib/lifecycle/onAbsence';
import { HoldSurface, TitleBar, ToastHost } from '~/shared/ui';
import { KeypadScreen } from '~/widget/keypad';
import { StaleWarning } from '~/widget/refresh';
import { measureQuote } from '../../lib/measureQuote';
import { useKeepInView } from '../../model/useKeepInView';
import { QuoteBody } from '../QuoteBody';
import { QuoteKeypad } from '../QuoteKeypad';

export function OffersPage() {
  const { t } = useWords();
  const purpose = useQuoteForm((form) => form?.quote.purpose);
  const code = useQuoteForm((form) => form?.quote.payCode ?? '');
  const hasKeypad = useQuoteForm((form) => Boolean(form?.active));
  const insets = useSafeAreaInsets();
  const { margin, gap, rowHeight } = measureQuote(useWindowLayout());
  const { scrollProps, onAnswerLayout } = useKeepInView(rowHeight + gap);
  useEffect(() => onAbsence(selectField), []);
  // After a reload, the quote is to be found under Continue.
  if (!purpose) return <Redirect href="/quote" />;

  const bottom = hasKeypad ? 0 : insets.bottom;
  return (
    <KeypadScreen keypad={hasKeypad && <QuoteKeypad />}>
      <TitleBar
        title={t(`purpose.${purpose}`, { code })}
        note={<StaleWarning />}
        onBack={router.back}
      />
      <HoldSurface hasScroll>
        <ScrollView
          {...scrollProps}
          contentContainerStyle={{ paddingHorizontal: margin, paddingBottom: bottom }}>
          <QuoteBody onAnswerLayout={onAnswerLayout} />
        </ScrollView>
      </HoldSurface>
      <ToastHost bottomInset={bottom} />
    </KeypadScreen>
  );
}

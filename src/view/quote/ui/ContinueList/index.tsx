import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { continueQuote, recentQuotes, useQuotes, type Quote } from '~/entity/quote';
import { HOUR, MINUTE } from '~/shared/consts/time';
import { useWords, type Translate } from '~/shared/i18n';
import { onReturn } from '~/shared/lib/lifecycle/appState';
import { AppText, ListHeading, Touchable } from '~/shared/ui';
import { show } from '../../model/fieldWords';

function ageWords(age: number, t: Translate) {
  if (age < MINUTE) return t('continue.justNow');
  const [unit, span] = age < HOUR ? (['minute', MINUTE] as const) : (['hour', HOUR] as const);
  return t('continue.ago', { age: t(`age.${unit}`, { count: Math.floor(age / span) }) });
}

function open(quote: Quote) {
  continueQuote(quote);
  router.navigate('/quote/offers');
}

const readStored = () => ({ stored: useQuotes.getState().quotes, now: Date.now() });

export function ContinueList() {
  const { t } = useWords();
  const [{ stored, now }, setRead] = useState(readStored);
  // Under an open quote it stays as it was, or each of that quote's keys would redraw it.
  useFocusEffect(
    useCallback(() => {
      const read = () => setRead(readStored());
      const stops = [useQuotes.subscribe(read), onReturn(read)];
      read();
      return () => stops.forEach((stop) => stop());
    }, [])
  );
  const quotes = recentQuotes(stored, now);
  if (quotes.length === 0) return null;
  return (
    <>
      <ListHeading>{t('continue.title')}</ListHeading>
      {quotes.map((quote, index) => {
        const { id, purpose, amount, payCode, getCode, offers, changedAt } = quote;
        return (
          <Touchable
            key={id}
            testID={`continue-${index + 1}`}
            className="mx-4 min-h-13 border-b border-line py-2.5 active:opacity-60"
            onPress={() => open(quote)}>
            <AppText isStrong>
              {t(`continue.${purpose}`, { amount: show(amount), payCode, getCode })}
            </AppText>
            <AppText size="caption" tone="muted">
              {t('continue.offers', { count: offers.length, age: ageWords(now - changedAt, t) })}
            </AppText>
          </Touchable>
        );
      })}
    </>
  );
}

import { router } from 'expo-router';
import { useEffect, useState } from 'react';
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

export function ContinueList() {
  const { t } = useWords();
  const [now, setNow] = useState(Date.now);
  useEffect(() => onReturn(() => setNow(Date.now())), []);
  const quotes = recentQuotes(useQuotes().quotes, now);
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

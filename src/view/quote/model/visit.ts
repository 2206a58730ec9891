import { useEffect, useState } from 'react';
import { useConverter } from '~/entity/converter';
import { changePreferences, usePreferences } from '~/entity/preferences';
import { openQuote, selectField, useQuote, type Pair } from '~/entity/quote';
import { onAbsence } from '~/shared/lib/lifecycle/onAbsence';

function openOnLikelyScene() {
  const { home, quoteSource, quoteTarget } = usePreferences.getState();
  openQuote({ ...useConverter.getState(), home, lastPaid: quoteSource, lastGot: quoteTarget });
}

function rememberPair({ payCode, getCode }: Pair) {
  const { quoteSource, quoteTarget } = usePreferences.getState();
  if (payCode !== quoteSource || getCode !== quoteTarget)
    changePreferences({ quoteSource: payCode, quoteTarget: getCode });
}

/** One visit to the screen. It starts from the converter's numbers, and never writes them. */
export function useQuoteVisit() {
  // Before the first draw, which would otherwise show the last visit's form.
  useState(openOnLikelyScene);
  useEffect(() => onAbsence(selectField), []);
  useEffect(() => useQuote.subscribe(rememberPair), []);
}

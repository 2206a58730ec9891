import { create } from 'zustand';
import { DAY } from '~/shared/consts/time';
import { saveChange } from '~/shared/lib/storage/storageTrouble';
import type { Quote } from '../lib/quote';
import { quotesRecord } from './quotesRecord';

/** The quotes that are stored. */
export const useQuotes = create<{ quotes: readonly Quote[] }>(() => ({ quotes: [] }));

/** Newest first. A day counts on either side of now, so that a clock set back a little loses none. */
export const recentQuotes = (quotes: readonly Quote[], now: number) =>
  quotes
    .filter(({ changedAt }) => Math.abs(now - changedAt) < DAY)
    .sort((one, other) => other.changedAt - one.changedAt);

export async function adoptStoredQuotes() {
  if (await quotesRecord.load()) useQuotes.setState({ quotes: quotesRecord.data() ?? [] });
}

/** A quote is worth keeping from its first offer on. */
export function storeQuote(quote: Quote) {
  const stored = useQuotes.getState().quotes;
  const others = stored.filter(({ id }) => id !== quote.id);
  const hasOffer = quote.offers.some(({ rate, theirAmount }) => rate || theirAmount);
  if (others.length === stored.length && !hasOffer) return;
  const quotes = recentQuotes([quote, ...others], Date.now());
  useQuotes.setState({ quotes });
  void saveChange([quotesRecord.write(quotes)], true);
}

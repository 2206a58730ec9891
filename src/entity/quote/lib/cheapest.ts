import { compare } from './exchange';
import type { Price } from './priceOffer';

/** Those that get most for each unit paid. None, while one is unanswered or the best may be a slip. */
export function cheapestOf(prices: readonly Price[]) {
  const totals = prices.flatMap(({ verdict }) => verdict?.totals ?? []);
  if (prices.length < 2 || totals.length < prices.length) return [];
  const best = prices.filter(
    ({ verdict }) => verdict && totals.every((other) => compare(verdict.totals, other) >= 0)
  );
  return prices.every(({ isFar }) => isFar) ? best : best.filter(({ isFar }) => !isFar);
}

import { compare } from './exchange';
import { isComplete, type Price } from './priceOffer';

/** Those that get most for each unit paid. None, while one is incomplete or the best may be a slip. */
export function cheapestOf(prices: readonly Price[]) {
  if (prices.length < 2 || !prices.every(isComplete)) return [];
  const totals = prices.flatMap(({ verdict }) => verdict?.totals ?? []);
  const most = totals.reduce((one, other) => (compare(one, other) >= 0 ? one : other));
  const best = prices.filter(({ verdict }) => verdict && compare(verdict.totals, most) === 0);
  return best.some(({ isFar, verdict }) => isFar && verdict?.favour) ? [] : best;
}

import { HOUR } from '~/shared/consts/time';
import { isWithin } from '~/shared/lib/numbers/isWithin';
import { selected, type Entry } from './entry';
import { endsInSign } from './sum';

/**
 * A pause selects the amount, since the next digit begins a new price. Only a sum that ends in a
 * sign waits, for an hour, while its shopper walks to the next shelf.
 */
export const afterPause = (entry: Entry, typedAt: number, now: number) =>
  endsInSign(entry.sum) && isWithin(HOUR, typedAt, now) ? entry : selected(entry.amountText);

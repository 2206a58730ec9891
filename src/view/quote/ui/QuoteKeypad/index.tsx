import type { AmountKey } from '~/entity/currency';
import { decimalsOf, typeIntoQuote, useQuote } from '~/entity/quote';
import { getRates } from '~/entity/rates';
import { Keypad } from '~/widget/keypad';

const type = (key: AmountKey) => typeIntoQuote(key, getRates());

export function QuoteKeypad() {
  const hasDecimals = useQuote((form) => decimalsOf(form.active, form) > 0);
  return <Keypad onKey={type} hasDecimals={hasDecimals} />;
}

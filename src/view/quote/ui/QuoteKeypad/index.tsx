import { useCallback, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { isAboveZero, type AmountKey } from '~/entity/currency';
import { hapticTick } from '~/entity/preferences';
import { advance, nextField, numberIn, typeIntoQuote, useQuoteForm } from '~/entity/quote';
import { getRates } from '~/entity/rates';
import { withdrawToast } from '~/shared/lib/feedback/toasts';
import { guardArea } from '~/shared/lib/touch/strayTouch';
import { Keypad } from '~/widget/keypad';

const type = (key: AmountKey) => typeIntoQuote(key, getRates());

export function QuoteKeypad() {
  const ref = useRef<View>(null);
  const hasDecimals = useQuoteForm(
    (form) => !form?.active || numberIn(form.active, form.quote).decimals > 0
  );
  const isLastField = useQuoteForm((form) => !form || nextField(form) === null);
  const hasAmount = useQuoteForm((form) => isAboveZero(form?.quote.amount ?? ''));
  const active = useQuoteForm((form) => form?.active);
  // A key's message is about one field, and its "Tap C" would clear the next.
  useEffect(() => () => withdrawToast('key'), [active]);

  const next = useCallback(() => {
    hapticTick();
    advance();
    // Done uncovers the offers, and a second tap must not remove one.
    if (ref.current && !useQuoteForm.getState()?.active)
      guardArea(ref.current.getBoundingClientRect());
  }, []);

  return (
    <Keypad
      ref={ref}
      onKey={type}
      onNext={next}
      isLastField={isLastField}
      isNextDisabled={!hasAmount}
      hasDecimals={hasDecimals}
    />
  );
}

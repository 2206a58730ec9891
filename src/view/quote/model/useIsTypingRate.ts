import { useEffect, useState } from 'react';
import type { QuoteForm } from '~/entity/quote';

const PAUSE = 900;

/** True from a key in the rate until a pause, as a rate's first digits are rarely likely. */
export function useIsTypingRate({ active, isSelected, rate }: QuoteForm) {
  const [restedRate, setRestedRate] = useState(rate);
  useEffect(() => {
    const timer = setTimeout(() => setRestedRate(rate), rate === '' ? 0 : PAUSE);
    return () => clearTimeout(timer);
  }, [rate]);
  return active === 'rate' && !isSelected && rate !== restedRate;
}

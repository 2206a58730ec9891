import { useEffect, useState } from 'react';
import { isDoubtful, type Price, type QuoteForm } from '~/entity/quote';

const PAUSE = 900;

/** A rate's first digits are rarely near the market, so a doubtful price waits for a pause. */
export function useSettledPrice(price: Price, { active, isSelected }: QuoteForm): Price {
  const { rate } = price;
  const [restedRate, setRestedRate] = useState(rate);
  useEffect(() => {
    const timer = setTimeout(() => setRestedRate(rate), PAUSE);
    return () => clearTimeout(timer);
  }, [rate]);
  const isTyping = rate !== restedRate && !isSelected && active !== 'fee';
  return isTyping && isDoubtful(price) ? { ...price, isFar: false, verdict: null } : price;
}

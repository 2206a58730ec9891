import { create } from 'zustand';
import { amountIn, useConverter } from '~/entity/converter';
import { formatAmount, unitRate, type CurrencyCode } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { getRates, useRates } from '~/entity/rates';
import { afterPaint } from '~/shared/lib/afterPaint';

/** Every number that the board shows, as text; null where a rate is missing. */
export interface Figures {
  baseCode: CurrencyCode;
  amountOf: (code: CurrencyCode) => string | null;
  unitRateOf: (code: CurrencyCode) => string | null;
}

/** Works a number out when it is first asked for, so rows off the screen cost nothing. */
function onDemand(compute: (code: CurrencyCode) => string | null) {
  const style = useNumberStyle.getState();
  const known = new Map<CurrencyCode, string | null>();
  return (code: CurrencyCode) => {
    if (!known.has(code)) {
      const digits = compute(code);
      known.set(code, digits === null ? null : formatAmount(digits, style));
    }
    return known.get(code) ?? null;
  };
}

function amounts() {
  const [state, rates] = [useConverter.getState(), getRates()];
  return { amountOf: onDemand((code) => amountIn(code, state, rates)) };
}

function everything(): Figures {
  const [{ baseCode }, rates] = [useConverter.getState(), getRates()];
  return {
    baseCode,
    ...amounts(),
    unitRateOf: onDemand((code) => unitRate(baseCode, code, rates)),
  };
}

export const useFigures = create<Figures>((set) => {
  useConverter.subscribe((now, before) => {
    if (now.baseCode !== before.baseCode) set(everything());
    else if (now.amountText !== before.amountText) set(amounts());
  });
  useRates.subscribe((now, before) => now.snapshot !== before.snapshot && set(everything()));
  useNumberStyle.subscribe(() => set(everything()));
  return everything();
});

/** The same figures for spoken labels, which let a key's digits be painted first. */
export const useSpokenFigures = create<Figures>((set) => {
  const catchUp = () => set(useFigures.getState());
  useFigures.subscribe((now, before) => {
    const isTyping = now.unitRateOf === before.unitRateOf;
    if (isTyping) afterPaint(catchUp);
    else catchUp();
  });
  return useFigures.getState();
});

export const shownAmount = (figures: Figures, code: CurrencyCode) => figures.amountOf(code) ?? '—';

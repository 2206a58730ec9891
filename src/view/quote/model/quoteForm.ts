import { createContext, use, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useConverter } from '~/entity/converter';
import { CURRENCIES, priceQuote, type CurrencyCode } from '~/entity/currency';
import { usePreferences } from '~/entity/preferences';
import { useRates } from '~/entity/rates';

export type FieldName = 'amount' | 'fee' | 'rate';

const RATE_DECIMALS = 6;

/** The last one picked, else the likeliest. It is never the base. */
function targetFor(base: CurrencyCode): CurrencyCode {
  const { quoteTarget, home } = usePreferences.getState();
  const abroad = useConverter.getState().list.filter((code) => !CURRENCIES[code].isGcc);
  return [quoteTarget, home, ...abroad].find((code) => code !== null && code !== base) ?? 'USD';
}

function startingForm() {
  const { baseCode, amountText } = useConverter.getState();
  return {
    base: baseCode,
    target: targetFor(baseCode),
    amount: amountText,
    fee: '',
    rate: '',
    isFlipped: false,
    /** The field that the keypad edits, and whether its next digit replaces it. */
    active: (Number(amountText) > 0 ? 'rate' : 'amount') as FieldName,
    isSelected: true,
  };
}

export type QuoteForm = ReturnType<typeof startingForm>;

const createForm = () => createStore(startingForm);

export type FormStore = ReturnType<typeof createForm>;

/** A form for one visit to the screen. It copies the converter's numbers, and never writes them. */
export function useNewForm() {
  const [form] = useState(createForm);
  useEffect(
    () =>
      usePreferences.subscribe(({ quoteTarget }, before) => {
        const target = targetFor(form.getState().base);
        if (quoteTarget === before.quoteTarget || target === form.getState().target) return;
        // A rate for another currency would give a wrong cost.
        form.setState({ target, rate: '', isFlipped: false, active: 'rate' });
      }),
    [form]
  );
  return form;
}

export const FormContext = createContext<FormStore | null>(null);

export function useFormStore() {
  const form = use(FormContext);
  if (!form) throw new Error('A part of the quote is outside its page');
  return form;
}

export const useForm = <Part>(select: (form: QuoteForm) => Part) =>
  useStore(useFormStore(), select);

export const decimalsOf = ({ active, base }: QuoteForm) =>
  active === 'rate' ? RATE_DECIMALS : CURRENCIES[base].decimals;

export const usePrice = () =>
  priceQuote(
    useForm((form) => form),
    useRates(({ snapshot }) => snapshot.rates)
  );

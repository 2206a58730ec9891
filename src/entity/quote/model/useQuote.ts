import { create } from 'zustand';
import {
  editAmount,
  type AmountKey,
  type CurrencyCode,
  type KeyResult,
  type Rates,
} from '~/entity/currency';
import {
  decimalsOf,
  formFor,
  givenSide,
  readyForNextOffer,
  subjectOf,
  withCurrency,
  withSidesSwapped,
  withText,
  type Field,
  type QuoteForm,
  type Scene,
  type Side,
} from '../lib/form';
import { withOffer } from '../lib/offers';
import { priceQuote } from '../lib/priceQuote';
import type { Reading } from '../lib/reading';
import { forgetOldOffers, setOffers, useOffers } from './useOffers';

/** The form of the present visit to the screen. It is never stored. */
export const useQuote = create<QuoteForm>(() =>
  formFor({ baseCode: 'QAR', amountText: '', list: [], home: 'QAR', lastPaid: null, lastGot: null })
);

export function openQuote(scene: Scene) {
  forgetOldOffers();
  useQuote.setState(formFor(scene));
}

export const selectField = (active: Field = useQuote.getState().active) =>
  useQuote.setState({ active, isSelected: true });

export const chooseReading = (reading: Reading) => useQuote.setState({ reading, isSelected: true });

export function typeIntoQuote(key: AmountKey, rates: Rates): KeyResult {
  const form = useQuote.getState();
  const { active, isSelected } = form;
  // Backspace edits a worked-out number as it shows.
  const amountText = (key === 'backspace' ? priceQuote(form, rates) : form)[active];
  const decimals = decimalsOf(active, form);
  const edit = editAmount({ amountText, isSelected }, key, decimals);
  if ('limit' in edit) {
    const code = active === 'get' ? form.getCode : form.payCode;
    return { refusal: { ...edit, subject: active === 'rate' ? 'rate' : 'amount', code, decimals } };
  }

  useQuote.setState(withText(form, edit.text));
  const typed = useQuote.getState();
  return { takeBack: () => useQuote.getState() === typed && useQuote.setState(form) };
}

export const swapSides = () => useQuote.setState(withSidesSwapped);

export function chooseCurrency(side: Side, code: CurrencyCode) {
  const form = useQuote.getState();
  if (code === subjectOf(side, form)) return;
  if (code === form.payCode || code === form.getCode) return swapSides();
  useQuote.setState(withCurrency(form, side, code));
}

/** Holds the typed rate and its fee as a line, and clears them for the next offer. */
export function keepOffer(rates: Rates) {
  const form = useQuote.getState();
  const { payCode, getCode, rate, fee } = form;
  const { reading } = priceQuote(form, rates);
  if (!reading || rate === '') return;
  const offer = { payCode, getCode, rate, reading, fee, keptAt: Date.now() };
  const given = { side: givenSide(form), amount: form[givenSide(form)] };
  void setOffers(withOffer(useOffers.getState().offers, offer, given, rates));
  useQuote.setState(readyForNextOffer(form));
}

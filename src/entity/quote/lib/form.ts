import { CURRENCIES, Decimal, isAboveZero, type CurrencyCode } from '~/entity/currency';
import type { Pair, Reading } from './reading';

export type Side = 'pay' | 'get';
export type Field = Side | 'rate' | 'fee';

/** What the user has typed and chosen. Nothing that is worked out is held here. */
export interface Terms extends Pair, Record<Field, string> {
  lastTyped: Side;
  /** How to read the rate, once the user has settled that. */
  reading: Reading | null;
}

export interface QuoteForm extends Terms {
  /** The field that the keypad edits, and whether its next digit replaces it. */
  active: Field;
  isSelected: boolean;
}

const RATE_DECIMALS = 12;

const OTHER_SIDE = { pay: 'get', get: 'pay' } as const;

const isSide = (field: Field) => field === 'pay' || field === 'get';

/** What the converter shows, and what is known of its user. */
export interface Scene {
  baseCode: CurrencyCode;
  amountText: string;
  list: readonly CurrencyCode[];
  home: CurrencyCode;
  lastPaid: CurrencyCode | null;
  lastGot: CurrencyCode | null;
}

/** An amount of one's own money is to be handed over. Any other is a price, or has to arrive. */
export function formFor({ baseCode, amountText, list, home, lastPaid, lastGot }: Scene): QuoteForm {
  const isOwnMoney = baseCode === home || (baseCode === lastPaid && CURRENCIES[baseCode].isGcc);
  const abroad = list.filter((code) => !CURRENCIES[code].isGcc);
  const wanted = [lastGot, ...abroad].find((code) => code && code !== baseCode) ?? 'USD';
  const side = isOwnMoney ? 'pay' : 'get';
  return {
    payCode: isOwnMoney ? baseCode : home,
    getCode: isOwnMoney ? wanted : baseCode,
    pay: '',
    get: '',
    [side]: amountText,
    rate: '',
    fee: '',
    lastTyped: side,
    reading: null,
    active: side,
    isSelected: true,
  };
}

/** The side that a rate is applied to: the one typed last, unless that was left empty. */
export function givenSide(form: Terms): Side {
  const other = OTHER_SIDE[form.lastTyped];
  return !isAboveZero(form[form.lastTyped]) && isAboveZero(form[other]) ? other : form.lastTyped;
}

export const subjectOf = (field: Field, { payCode, getCode }: Pair) =>
  (({ pay: payCode, get: getCode, rate: 'rate', fee: payCode }) as const)[field];

export function decimalsOf(field: Field, pair: Pair) {
  const subject = subjectOf(field, pair);
  return subject === 'rate' ? RATE_DECIMALS : CURRENCIES[subject].decimals;
}

/** New text in the active field. A typed rate stands, so it leaves room for one typed amount. */
export function withText(form: QuoteForm, text: string): QuoteForm {
  const { active } = form;
  const lastTyped = isSide(active) ? active : givenSide(form);
  const reading = active === 'rate' ? null : form.reading;
  const typed = { ...form, [active]: text, lastTyped, reading, isSelected: false };
  return typed.rate === '' ? typed : { ...typed, [OTHER_SIDE[lastTyped]]: '' };
}

/** The rate stays, and a reading that the user chose. The fee goes, as 15 riyals are not 15 pounds. */
export const withSidesSwapped = (form: QuoteForm): QuoteForm => ({
  ...form,
  payCode: form.getCode,
  getCode: form.payCode,
  pay: form.get,
  get: form.pay,
  fee: '',
  lastTyped: OTHER_SIDE[form.lastTyped],
  active: isSide(form.active) ? OTHER_SIDE[form.active] : form.active,
  isSelected: true,
});

/** Another currency on one side. Its numbers stay, rounded to its decimals, and the rate goes. */
export function withCurrency(form: QuoteForm, side: Side, code: CurrencyCode): QuoteForm {
  const next = { ...form, [`${side}Code`]: code, rate: '', reading: null, isSelected: true };
  const fit = (field: Field) =>
    next[field] && new Decimal(next[field]).dp(decimalsOf(field, next)).toFixed();
  return { ...next, pay: fit('pay'), get: fit('get'), fee: fit('fee') };
}

export const readyForNextOffer = (form: QuoteForm): QuoteForm => ({
  ...form,
  rate: '',
  fee: '',
  reading: null,
  active: 'rate',
  isSelected: true,
});

import { formatAmount } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import {
  givenSide,
  otherCode,
  type Field,
  type Pair,
  type QuoteForm,
  type QuotePrice,
  type Reading,
} from '~/entity/quote';
import { getRates } from '~/entity/rates';
import { getWords } from '~/shared/i18n';

const NOT_YET_KNOWN = '…';

export const show = (digits: string) => formatAmount(digits, useNumberStyle.getState());

/** A rate as a board writes it, or its bare number while its reading is open. */
export function rateLine(rate: string, reading: Reading | null, pair: Pair) {
  const number = rate === '' ? NOT_YET_KNOWN : show(rate);
  if (!reading) return number;
  return `${show(String(reading.per))} ${reading.unit} = ${number} ${otherCode(reading.unit, pair)}`;
}

export function fieldText(field: Field, form: QuoteForm, price: QuotePrice) {
  if (field === 'rate') return rateLine(price.rate, price.reading, form);
  if (field === 'fee') return `${show(price.fee)} ${form.payCode}`;
  const isUnknown = price[field] === '' && field !== givenSide(form) && field !== form.active;
  return isUnknown ? NOT_YET_KNOWN : show(price[field]);
}

export function speakField(field: Field, form: QuoteForm, price: QuotePrice) {
  const { t } = getWords();
  const code = field === 'pay' || field === 'get' ? ` ${form[`${field}Code`]}` : '';
  const text = fieldText(field, form, price) + code;
  return t(`quote.${field}`) + t('app.comma') + text;
}

/** The answer's first line: what it is, or what is still needed for there to be one. */
export function headlineOf({ outcome }: QuotePrice, form: QuoteForm, hasOffers: boolean) {
  const { t } = getWords();
  if (outcome.kind !== 'needs') return t(`quote.${outcome.kind}`);
  if (outcome.need === 'marketRate')
    return t('row.noRate', { code: getRates()[form.payCode] ? form.getCode : form.payCode });
  return t(outcome.need === 'rate' && hasOffers ? 'quote.nextRate' : `quote.needs.${outcome.need}`);
}

export const gapLine = ({ gap, isInFavour }: { gap: string; isInFavour: boolean }) =>
  getWords().t(isInFavour ? 'quote.gapInFavour' : 'quote.gapAgainst', { gap: show(gap) });

/** The field being typed, what follows from it, and the answer, for a screen reader. */
export function speakQuote(form: QuoteForm, price: QuotePrice, headline: string | null) {
  const { outcome, workedOut } = price;
  const fields = new Set([form.active, workedOut ?? form.active]);
  const sentences = [...fields].map((field) => speakField(field, form, price));
  if (headline === null) return sentences.join('. ');

  const comma = getWords().t('app.comma');
  const hasCost = outcome.kind === 'cost' || outcome.kind === 'better';
  const cost = hasCost
    ? ` ${show(outcome.cost)} ${form.payCode}${comma}${show(outcome.percent)}%`
    : '';
  const gap = outcome.kind === 'unlikely' ? [gapLine(outcome)] : [];
  return [...sentences, headline + cost, ...gap].join('. ');
}

import { formatAmount } from '~/entity/currency';
import { useNumberStyle, usePreferences } from '~/entity/preferences';
import {
  givenSide,
  otherCode,
  type Field,
  type Pair,
  type QuoteForm,
  type QuotePrice,
  type Reading,
  type Verdict,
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
  if (outcome.need === 'rate' && hasOffers) return t('quote.nextRate');
  return t(`quote.needs.${outcome.need}`, { code: form.getCode });
}

export const gapLine = ({ gap, isInFavour }: { gap: string; isInFavour: boolean }) =>
  getWords().t(isInFavour ? 'quote.gapInFavour' : 'quote.gapAgainst', { gap: show(gap) });

function speakVerdict(headline: string, verdict: Verdict, { payCode, getCode }: Pair) {
  const { t } = getWords();
  const { kind, cost, homeCost, percent, total, isInFavour } = verdict;
  const figures = [
    `${show(cost)} ${payCode}`,
    homeCost && `${show(homeCost)} ${usePreferences.getState().home}`,
    `${show(percent)}%`,
  ];
  const hasCost = kind === 'cost' || kind === 'better';
  return [
    hasCost ? `${headline} ${figures.filter(Boolean).join(t('app.comma'))}` : headline,
    kind === 'unlikely' && gapLine(verdict),
    total && `${t('quote.total')} ${show(total)} ${payCode}`,
    isInFavour && t('quote.swapHint', { code: getCode }),
  ];
}

interface Answer {
  /** Null while the warning waits for a pause. */
  headline: string | null;
  isCheapest: boolean;
  keptCount: number;
}

/** The field being typed, what follows from it, and all of the answer, for a screen reader. */
export function speakQuote(form: QuoteForm, price: QuotePrice, answer: Answer) {
  const { t } = getWords();
  const { outcome, workedOut, readings } = price;
  const { headline, isCheapest, keptCount } = answer;
  const fields = new Set([form.active, workedOut ?? form.active]);
  const sentences: (string | false | null)[] = [...fields].map((field) =>
    speakField(field, form, price)
  );
  if (outcome.kind === 'needs') {
    const choices = readings.map((reading) => rateLine(price.rate, reading, form));
    sentences.push(keptCount > 0 && t('quote.keptCount', { total: keptCount }), headline);
    if (outcome.need === 'reading') sentences.push(...choices);
  } else if (headline !== null) {
    sentences.push(...speakVerdict(headline, outcome, form), isCheapest && t('quote.cheapest'));
  }
  return sentences
    .filter(Boolean)
    .join('. ')
    .replace(/([.?؟])\./g, '$1');
}

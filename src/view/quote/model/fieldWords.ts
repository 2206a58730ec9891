import { formatAmount } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import {
  codeIn,
  otherCode,
  PURPOSES,
  sideOf,
  type Field,
  type Pair,
  type Price,
  type Quote,
} from '~/entity/quote';
import { getWords } from '~/shared/i18n';

const NOT_YET_KNOWN = '…';

export const show = (digits: string) =>
  digits === '' ? NOT_YET_KNOWN : formatAmount(digits, useNumberStyle.getState());

/** A rate as a board writes it, or its bare number while its reading is open. */
export function rateLine({ rate, reading }: Pick<Price, 'rate' | 'reading'>, pair: Pair) {
  if (!reading) return show(rate);
  return `${show(String(reading.per))} ${reading.unit} = ${show(rate)} ${otherCode(reading.unit, pair)}`;
}

/** A reading of the typed rate, and what it comes to. */
export function choiceWords(choice: Price['choices'][number], { rate }: Price, quote: Quote) {
  const sum = { amount: show(choice.theirAmount), code: codeIn('theirAmount', quote) };
  const comesTo = getWords().t(`reading.${sideOf('theirAmount', quote)}`, sum);
  return [rateLine({ rate, ...choice }, quote), comesTo] as const;
}

const isAmount = (field: Field) => field === 'amount' || field === 'theirAmount';

/** Whether it is the amount that a fee adds to, or comes off. */
export const isBeforeFee = (field: Field, quote: Quote) =>
  PURPOSES[quote.purpose].hasFee && isAmount(field) && codeIn(field, quote) === quote.feeCode;

export function fieldName(field: Field, quote: Quote) {
  const { place } = PURPOSES[quote.purpose];
  return getWords().t(isAmount(field) ? `${place}.${sideOf(field, quote)}` : `field.${field}`);
}

export function fieldLabel(field: Field, quote: Quote) {
  const { t } = getWords();
  if (field === 'rate' && quote.offers.length > 1)
    return t('field.offersRate', { number: quote.current });
  const name = fieldName(field, quote);
  return isBeforeFee(field, quote) ? t('field.beforeFee', { name }) : name;
}

export function fieldText(field: Field, quote: Quote, price: Price) {
  if (field === 'rate') return rateLine(price, quote);
  return field === 'fee' ? `${show(price.fee)} ${quote.feeCode}` : show(price[field]);
}

export function speakField(field: Field, quote: Quote, price: Price) {
  const { t } = getWords();
  const needsOwner = quote.offers.length > 1 && (field === 'theirAmount' || field === 'fee');
  const code = isAmount(field) ? ` ${codeIn(field, quote)}` : '';
  const parts = [
    needsOwner && t('offer.name', { number: quote.current }),
    fieldLabel(field, quote),
    price[field] === '' ? t('field.empty') : fieldText(field, quote, price) + code,
  ];
  return parts.filter(Boolean).join(t('app.comma'));
}

import { formatAmount } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import {
  codeOf,
  feeSide,
  otherCode,
  ownSide,
  theirSide,
  type Field,
  type Pair,
  type Price,
  type Purpose,
  type Quote,
  type Reading,
  type Side,
} from '~/entity/quote';
import { getWords } from '~/shared/i18n';

const NOT_YET_KNOWN = '…';

export const show = (digits: string) =>
  digits === '' ? NOT_YET_KNOWN : formatAmount(digits, useNumberStyle.getState());

/** A rate as a board writes it, or its bare number while its reading is open. */
export function rateLine({ rate, reading }: { rate: string; reading: Reading | null }, pair: Pair) {
  if (!reading) return show(rate);
  return `${show(String(reading.per))} ${reading.unit} = ${show(rate)} ${otherCode(reading.unit, pair)}`;
}

/** A reading of the typed rate, and what it comes to. */
export function choiceWords(
  { reading, theirAmount }: Price['choices'][number],
  { rate }: Price,
  quote: Quote
) {
  const side = theirSide(quote.purpose);
  const sum = { amount: show(theirAmount), code: codeOf(side, quote) };
  return [rateLine({ rate, reading }, quote), getWords().t(`reading.${side}`, sum)] as const;
}

export function currencyQuestion(purpose: Purpose, side: Side) {
  const { t } = getWords();
  if (purpose === 'sell' && side === 'pay') return t('quote.ask.sold');
  return t(purpose === 'card' && side === 'get' ? 'quote.ask.bill' : `quote.ask.${side}`);
}

export function fieldName(field: Field, { purpose }: Quote) {
  const isCardsAmount = purpose === 'card' && (field === 'pay' || field === 'get');
  return getWords().t(isCardsAmount ? `field.card.${field}` : `field.${field}`);
}

export function fieldLabel(field: Field, quote: Quote, { fee }: Price) {
  const { t } = getWords();
  if (field === 'rate' && quote.offers.length > 1)
    return t('field.offersRate', { number: quote.current });
  const name = fieldName(field, quote);
  return field === feeSide(quote) && Number(fee) > 0 ? t('field.beforeFee', { name }) : name;
}

export function fieldText(field: Field, quote: Quote, price: Price) {
  if (field === 'rate') return rateLine(price, quote);
  return field === 'fee' ? `${show(price.fee)} ${quote.feeCode}` : show(price[field]);
}

export function speakField(field: Field, quote: Quote, price: Price) {
  const { t } = getWords();
  const code = field === 'pay' || field === 'get' ? ` ${codeOf(field, quote)}` : '';
  const needsOwner =
    quote.offers.length > 1 && field !== 'rate' && field !== ownSide(quote.purpose);
  const text = price[field] === '' ? t('field.empty') : fieldText(field, quote, price) + code;
  const parts = [fieldLabel(field, quote, price), text];
  return (needsOwner ? [t('offer.name', { number: quote.current }), ...parts] : parts).join(
    t('app.comma')
  );
}

import { formatAmount, priceQuote, type QuotePrice } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { getRates } from '~/entity/rates';
import { getWords } from '~/shared/i18n';
import type { FieldName, QuoteForm } from './quoteForm';

/** What stands on either side of a field's number. */
export function wordsAround(name: FieldName, { base, target, isFlipped }: QuoteForm) {
  if (name !== 'rate') return { prefix: '', suffix: ` ${base}` };
  const [from, to] = isFlipped ? [target, base] : [base, target];
  return { prefix: `1 ${from} = `, suffix: ` ${to}` };
}

/** The line above the cost: what it is, or what is missing for there to be one. */
export function headlineOf(price: QuotePrice) {
  const { t } = getWords();
  if (price.missing === 'noRate') return t('row.noRate', { code: price.code });
  if (price.missing) return t(`quote.${price.missing}`);
  return t(price.isBetter ? 'quote.better' : 'quote.cost');
}

/** A change in words for a screen reader, followed by what the quote now comes to. */
export function speakChange(change: string, form: QuoteForm) {
  const price = priceQuote(form, getRates());
  const show = (digits: string) => formatAmount(digits, useNumberStyle.getState());
  const { t } = getWords();
  if (price.missing) return `${change}. ${headlineOf(price)}`;
  if (price.isFarFromMarket) return `${change}. ${t('quote.checkDirection')}`;
  return `${change}. ${headlineOf(price)} ${show(price.cost)} ${form.base}${t('app.comma')}${show(price.percent)}%`;
}

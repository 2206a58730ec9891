import { currencyLabel } from '~/entity/currency';
import { codeIn, currentOffer, priceFieldOf, type Need, type QuoteForm } from '~/entity/quote';
import { getRates } from '~/entity/rates';
import { getWords } from '~/shared/i18n';
import { fieldName, isBeforeFee, show } from './fieldWords';

/** It speaks of the field being typed, unless Next would never lead from there to the price. */
function askToType({ quote, active }: QuoteForm) {
  const { t } = getWords();
  if (!active || active === 'fee')
    return t('prompt.tap', { name: fieldName(priceFieldOf(quote), quote) });
  if (active === 'rate') return t('prompt.rate', { name: fieldName('theirAmount', quote) });
  const beforeFee = isBeforeFee(active, quote) ? t('prompt.beforeFee') : '';
  return t(`prompt.${quote.purpose}.${active}`, { beforeFee });
}

export function promptFor(need: Need | null, form: QuoteForm) {
  const { t, language } = getWords();
  const { quote } = form;
  if (need === 'reading' || need === 'smallerFee') return t(`prompt.${need}`);
  if (need === 'marketRate') {
    const code = getRates()[quote.payCode] ? quote.getCode : quote.payCode;
    return t('row.noRate', { currency: currencyLabel(code, language) });
  }
  if (need !== 'amountAgain') return askToType(form);
  const sum = { amount: show(currentOffer(quote).forAmount || '0'), code: codeIn('amount', quote) };
  return `${t('prompt.otherSum', sum)} ${askToType(form)}`;
}

import {
  codeOf,
  currentOffer,
  ownSide,
  theirSide,
  type Field,
  type Need,
  type Quote,
  type QuoteForm,
} from '~/entity/quote';
import { getRates } from '~/entity/rates';
import { getWords } from '~/shared/i18n';
import { fieldName, show } from './fieldWords';

function askFor(field: Field, quote: Quote) {
  const { t } = getWords();
  const { purpose } = quote;
  if (field === ownSide(purpose)) return t(`prompt.own.${purpose}`);
  if (field === 'pay' && purpose === 'card') return t('prompt.charge');
  return t(`prompt.${field}`, { name: fieldName(theirSide(purpose), quote) });
}

/** The rate and their amount are two ways of taking the same step. */
const stepOf = (field: Field, { purpose }: Quote) =>
  Number(field !== ownSide(purpose)) + Number(field === 'fee');

/** It speaks of the field being typed, unless Next would never lead to the one that is missing. */
function askToFill(missing: Field, { quote, active }: QuoteForm) {
  const { t } = getWords();
  if (!active || stepOf(active, quote) > stepOf(missing, quote))
    return t('prompt.tap', { name: fieldName(missing, quote) });
  return missing === 'fee' && stepOf(active, quote) === 1
    ? t('prompt.thenFee')
    : askFor(active, quote);
}

export function promptFor(need: Need, form: QuoteForm) {
  const { t } = getWords();
  const { quote } = form;
  const { purpose, payCode, getCode } = quote;
  switch (need) {
    case 'marketRate':
      return t('row.noRate', { code: getRates()[payCode] ? getCode : payCode });
    case 'amount':
      return askToFill(ownSide(purpose), form);
    case 'offer':
      return askToFill(purpose === 'card' ? 'pay' : 'rate', form);
    case 'theirAmountAgain': {
      const sum = {
        amount: show(currentOffer(quote).forAmount),
        code: codeOf(ownSide(purpose), quote),
      };
      return `${t('prompt.otherSum', sum)} ${askToFill(theirSide(purpose), form)}`;
    }
    case 'fee':
      return askToFill('fee', form);
    default:
      return t(`prompt.${need}`);
  }
}

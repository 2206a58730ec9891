import { isAboveZero } from '~/entity/currency';
import { isDoubtful, isSameReading, type Price, type Quote } from '~/entity/quote';
import { getWords } from '~/shared/i18n';
import { rateLine, show } from './fieldWords';

function outcomeOf({ isFar, verdict }: Price) {
  const { t } = getWords();
  if (verdict?.loss)
    return t('offer.lose', { amount: show(verdict.loss.cost), code: verdict.loss.code });
  if (isFar) return t('offer.check');
  if (!verdict) return t('offer.waiting');
  return t(verdict.isSame ? 'offer.same' : 'offer.favour');
}

/** An offer's line. Its bare rate will do only while all the boards write theirs the same way. */
export function offerWords(price: Price, all: readonly Price[], quote: Quote) {
  const { t } = getWords();
  const { fee, need, verdict } = price;
  const isAlike = all.every(({ reading }) => !reading || isSameReading(reading, price.reading));
  const rate = isAlike ? show(price.rate) : rateLine(price, quote);
  const hasNoFee = !isAboveZero(fee) && (fee !== '' || need === null);
  return {
    terms: t(hasNoFee ? 'offer.noFee' : 'offer.withFee', { rate, fee: show(fee) }),
    outcome: outcomeOf(price),
    totals: verdict && t('offer.totals', { paid: show(verdict.paid), got: show(verdict.got) }),
    isDoubtful: isDoubtful(price),
  };
}

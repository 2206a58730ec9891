import { isAboveZero } from '~/entity/currency';
import { isDoubtful, isSameReading, type Price, type Quote } from '~/entity/quote';
import { getWords } from '~/shared/i18n';
import { rateLine, show } from './fieldWords';

/** A percentage, since that ranks offers as Cheapest does, and a sum of money need not. */
function outcomeOf({ isFar, need, verdict }: Price) {
  const { t } = getWords();
  if (verdict?.loss) return t('offer.lose', { percent: show(verdict.loss.percent) });
  if (isFar) return t('offer.check');
  if (!verdict) return t(need === 'smallerFee' ? 'offer.smallerFee' : 'offer.waiting');
  return t(verdict.favour ? 'offer.favour' : 'offer.same');
}

/** An offer's line. Its bare rate will do only while all the boards write theirs the same way. */
export function offerWords(price: Price, all: readonly Price[], quote: Quote) {
  const { t } = getWords();
  const { fee, isFeeKnown, verdict } = price;
  const isAlike = all.every(({ reading }) => !reading || isSameReading(reading, price.reading));
  const rate = isAlike ? show(price.rate) : rateLine(price, quote);
  const knownFee = isAboveZero(fee) ? 'offer.withFee' : 'offer.noFee';
  return {
    terms: t(isFeeKnown ? knownFee : 'offer.unknownFee', { rate, fee: show(fee) }),
    outcome: outcomeOf(price),
    totals: verdict && t('offer.totals', { paid: show(verdict.paid), got: show(verdict.got) }),
    isDoubtful: isDoubtful(price),
  };
}

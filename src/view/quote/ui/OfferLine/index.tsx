import { memo } from 'react';
import { View } from 'react-native';
import { isAboveZero } from '~/entity/currency';
import { removeOffer, type Offer, type Verdict } from '~/entity/quote';
import { useWords, type Translate } from '~/shared/i18n';
import { announce } from '~/shared/lib/access/screenReader';
import { AppText, IconButton } from '~/shared/ui';
import { rateLine, show } from '../../model/quoteWords';
import { CheapestMark } from '../CheapestMark';

function resultOf({ kind, cost, percent, gap }: Verdict, code: string, t: Translate) {
  if (kind === 'same') return t('quote.same');
  if (kind === 'unlikely') return t('offer.unlikely', { gap: show(gap) });
  return t(`offer.${kind}`, { cost: show(cost), code, percent: show(percent) });
}

interface OfferLineProps {
  offer: Offer;
  number: number;
  verdict: Verdict | null;
  isCheapest: boolean;
  /** Its bare number would do only while all boards quote the same way. */
  showsReading: boolean;
}

export const OfferLine = memo(function OfferLine(props: OfferLineProps) {
  const { offer, number, verdict, isCheapest, showsReading } = props;
  const { t } = useWords();
  const name = t(isAboveZero(offer.fee) ? 'offer.withFee' : 'offer.noFee', {
    rate: rateLine(offer.rate, showsReading ? offer.reading : null, offer),
    fee: show(offer.fee),
  });

  async function remove() {
    if (await removeOffer(offer)) announce(t('offer.removed'));
  }

  return (
    <View testID={`offer-${number}`} className="flex-row items-center border-b border-line">
      <View
        accessible
        className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 py-1">
        <AppText size="note" className="shrink grow">
          {name}
        </AppText>
        {isCheapest && <CheapestMark />}
        {verdict && (
          <AppText
            size="note"
            tone={verdict.kind === 'unlikely' ? 'warning' : 'ink'}
            isStrong
            className="shrink">
            {resultOf(verdict, offer.payCode, t)}
          </AppText>
        )}
      </View>
      <IconButton
        testID={`remove-offer-${number}`}
        icon="close"
        tone="muted"
        label={t('offer.remove', { rate: rateLine(offer.rate, offer.reading, offer) })}
        onPress={remove}
      />
    </View>
  );
});

import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { useNumberStyle, usePreferences } from '~/entity/preferences';
import {
  givenSide,
  isSameReading,
  lowestLoss,
  marketRate,
  offersFor,
  priceOffer,
  priceQuote,
  useOffers,
  useQuote,
  type QuoteForm,
} from '~/entity/quote';
import { useRates } from '~/entity/rates';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { measureQuote } from '../../lib/measureQuote';
import { headlineOf, rateLine, speakQuote } from '../../model/quoteWords';
import { useIsTypingRate } from '../../model/useIsTypingRate';
import { useSpokenChange } from '../../model/useSpokenChange';
import { MarketLine } from '../MarketLine';
import { OfferLine } from '../OfferLine';
import { Prompt } from '../Prompt';
import { QuoteFields } from '../QuoteFields';
import { ReadingChoice } from '../ReadingChoice';
import { VerdictCard } from '../VerdictCard';

const useMarketRates = () => useRates(({ snapshot }) => snapshot.rates);

/** The pair's kept offers, priced again only when the amount or the rates change. */
function useKeptOffers(form: QuoteForm) {
  const [offers, rates] = [useOffers((state) => state.offers), useMarketRates()];
  const { payCode, getCode } = form;
  const side = givenSide(form);
  const amount = form[side];
  return useMemo(
    () =>
      offersFor(offers, { payCode, getCode }).map((offer) => ({
        offer,
        verdict: priceOffer(offer, { side, amount }, rates),
      })),
    [offers, payCode, getCode, side, amount, rates]
  );
}

/** Prices the form once, and hands the result to each part of the screen. */
export function QuoteBody({ onAnswerLayout }: { onAnswerLayout: ViewProps['onLayout'] }) {
  const { t } = useWords();
  const [form, rates] = [useQuote(), useMarketRates()];
  // The words below read it for themselves, and have to be written again when it changes.
  useNumberStyle();
  const home = usePreferences((state) => state.home);
  const { width, gap } = measureQuote(useWindowLayout());
  const price = useMemo(() => priceQuote(form, rates, home), [form, rates, home]);
  const kept = useKeptOffers(form);

  const { outcome } = price;
  const isWaiting = useIsTypingRate(form) && outcome.kind === 'unlikely';
  const verdict = isWaiting || outcome.kind === 'needs' ? null : outcome;
  const headline = isWaiting ? null : headlineOf(price, form, kept.length > 0);
  const lowest = lowestLoss([verdict, ...kept.map((line) => line.verdict)]);
  const market = marketRate(form, price.reading, rates);
  const isCheapest = verdict?.loss === lowest;
  const hasMixedReadings = kept.some(({ offer }) =>
    kept.some((other) => !isSameReading(offer.reading, other.offer.reading))
  );
  useSpokenChange(speakQuote(form, price, { headline, isCheapest, keptCount: kept.length }));

  return (
    <View>
      <View className="pb-1" style={{ gap }} onLayout={onAnswerLayout}>
        <QuoteFields form={form} price={price} gap={gap} />
        {verdict && headline ? (
          <VerdictCard
            headline={headline}
            verdict={verdict}
            payCode={form.payCode}
            getCode={form.getCode}
            canKeep={form.rate !== ''}
            isCheapest={isCheapest}
          />
        ) : (
          <Prompt text={headline ?? t('quote.needs.rate')} />
        )}
        {price.readings.length > 1 && <ReadingChoice price={price} pair={form} />}
      </View>
      {kept.map((line, index) => (
        <OfferLine
          key={index}
          number={index + 1}
          isCheapest={line.verdict?.loss === lowest}
          showsReading={hasMixedReadings}
          {...line}
        />
      ))}
      <MarketLine rate={market && rateLine(market.rate, market.reading, form)} room={width} />
    </View>
  );
}

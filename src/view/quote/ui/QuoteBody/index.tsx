import { useEffect, useState, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { useNumberStyle, usePreferences } from '~/entity/preferences';
import {
  currentOffer,
  marketRate,
  priceOffer,
  useQuoteForm,
  type Offer,
  type QuoteForm,
} from '~/entity/quote';
import { useRates } from '~/entity/rates';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { afterPaint } from '~/shared/lib/lifecycle/afterPaint';
import { useRatesDate } from '~/widget/refresh';
import { measureQuote } from '../../lib/measureQuote';
import { answerTo } from '../../model/answer';
import { rateLine } from '../../model/fieldWords';
import { useSettledPrice } from '../../model/useSettledPrice';
import { AnswerCard } from '../AnswerCard';
import { Comparison } from '../Comparison';
import { MarketLine } from '../MarketLine';
import { QuoteFields } from '../QuoteFields';
import { ReadingChoice } from '../ReadingChoice';

interface QuoteBodyProps {
  onAnswerLayout: ViewProps['onLayout'];
}

/** Its children change a frame after the rest, so that a key's digits do not wait for them. */
function FrameLater({ children }: PropsWithChildren) {
  const [shown, setShown] = useState(children);
  useEffect(() => afterPaint(() => setShown(children)), [children]);
  return shown;
}

function Priced({ form, onAnswerLayout }: QuoteBodyProps & { form: QuoteForm }) {
  const { quote } = form;
  const rates = useRates(({ snapshot }) => snapshot.rates);
  const [home, date] = [usePreferences((state) => state.home), useRatesDate()];
  // The words below read it for themselves, and have to be written again when it changes.
  useNumberStyle();
  const { width, gap } = measureQuote(useWindowLayout());

  const priceOf = (offer: Offer) => priceOffer(offer, quote, rates, home);
  const price = useSettledPrice(priceOf(currentOffer(quote)), form);
  const answer = answerTo(form, price, date);
  const market = marketRate(quote, price.reading, rates);

  return (
    <View>
      <View className="pb-1" style={{ gap }} onLayout={onAnswerLayout}>
        <QuoteFields form={form} price={price} />
        <AnswerCard answer={answer} quote={quote} width={width} />
        {price.choices.length > 0 && <ReadingChoice price={price} quote={quote} width={width} />}
      </View>
      <FrameLater>
        <Comparison form={form} price={price} answer={answer} priceOf={priceOf} />
      </FrameLater>
      <MarketLine rate={market && rateLine(market, quote)} date={date} room={width} />
    </View>
  );
}

export function QuoteBody(props: QuoteBodyProps) {
  const form = useQuoteForm();
  return form && <Priced form={form} {...props} />;
}

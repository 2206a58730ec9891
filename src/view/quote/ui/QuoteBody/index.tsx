import { View, type ViewProps } from 'react-native';
import { useNumberStyle, usePreferences } from '~/entity/preferences';
import {
  canAddOffer,
  cheapestOf,
  currentOffer,
  marketRate,
  priceOffer,
  useQuoteForm,
  type QuoteForm,
} from '~/entity/quote';
import { useRates } from '~/entity/rates';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { useRatesDate } from '~/widget/refresh';
import { measureQuote } from '../../lib/measureQuote';
import { answerTo, speakAnswer } from '../../model/answer';
import { rateLine } from '../../model/fieldWords';
import { offerWords } from '../../model/offerWords';
import { useSettledPrice } from '../../model/useSettledPrice';
import { useSpokenChange } from '../../model/useSpokenChange';
import { AnotherOffer } from '../AnotherOffer';
import { AnswerCard } from '../AnswerCard';
import { MarketLine } from '../MarketLine';
import { OfferLine } from '../OfferLine';
import { QuoteFields } from '../QuoteFields';
import { ReadingChoice } from '../ReadingChoice';

interface QuoteBodyProps {
  onAnswerLayout: ViewProps['onLayout'];
}

/** Prices each offer once, and hands the results to the parts of the screen. */
function Priced({ form, onAnswerLayout }: QuoteBodyProps & { form: QuoteForm }) {
  const { quote } = form;
  const rates = useRates(({ snapshot }) => snapshot.rates);
  const [home, date] = [usePreferences((state) => state.home), useRatesDate()];
  // The words below read it for themselves, and have to be written again when it changes.
  useNumberStyle();
  const { width, gap } = measureQuote(useWindowLayout());

  const price = useSettledPrice(priceOffer(currentOffer(quote), quote, rates, home), form);
  const offers = [...quote.offers].sort((one, other) => one.number - other.number);
  const lines = offers.map((offer) => ({
    number: offer.number,
    price: offer.number === quote.current ? price : priceOffer(offer, quote, rates, home),
  }));
  const prices = lines.map((line) => line.price);
  const best = cheapestOf(prices);
  const cheapest = lines.filter((line) => best.includes(line.price)).map(({ number }) => number);

  const answer = answerTo(form, price, date);
  const market = marketRate(quote, price.reading, rates);
  // The next key has to be able to cut it short, but not the change of focus that Done brings.
  useSpokenChange(speakAnswer(form, price, answer, cheapest), form.active ? 'default' : 'high');

  return (
    <View>
      <View className="pb-1" style={{ gap }} onLayout={onAnswerLayout}>
        <QuoteFields form={form} price={price} />
        <AnswerCard answer={answer} quote={quote} width={width} />
        {price.choices.length > 0 && <ReadingChoice price={price} quote={quote} width={width} />}
      </View>
      {lines.length > 1 &&
        lines.map((line) => (
          <OfferLine
            key={line.number}
            number={line.number}
            isCurrent={line.number === quote.current}
            isCheapest={cheapest.includes(line.number)}
            {...offerWords(line.price, prices, quote)}
          />
        ))}
      {canAddOffer(quote) && <AnotherOffer />}
      <MarketLine rate={market && rateLine(market, quote)} date={date} room={width} />
    </View>
  );
}

export function QuoteBody(props: QuoteBodyProps) {
  const form = useQuoteForm();
  return form && <Priced form={form} {...props} />;
}

import {
  cheapestOf,
  isComplete,
  PURPOSES,
  type Offer,
  type Price,
  type QuoteForm,
} from '~/entity/quote';
import { speakAnswer, type Answer } from '../../model/answer';
import { offerWords } from '../../model/offerWords';
import { useSpokenChange } from '../../model/useSpokenChange';
import { AnotherOffer } from '../AnotherOffer';
import { OfferLine } from '../OfferLine';

interface ComparisonProps {
  form: QuoteForm;
  /** Of the offer that is in the fields. */
  price: Price;
  answer: Answer;
  priceOf: (offer: Offer) => Price;
}

/** A line for each offer. It speaks the answer too, as that ends with which is cheapest. */
export function Comparison({ form, price, answer, priceOf }: ComparisonProps) {
  const { quote } = form;
  const lines = quote.offers.map((offer) => ({
    number: offer.number,
    price: offer.number === quote.current ? price : priceOf(offer),
  }));
  const prices = lines.map((line) => line.price);
  const best = cheapestOf(prices);
  const cheapest = lines.filter((line) => best.includes(line.price)).map(({ number }) => number);
  // The next key has to be able to cut it short, but not the change of focus that Done brings.
  useSpokenChange(speakAnswer(form, price, answer, cheapest), form.active ? 'default' : 'high');

  return (
    <>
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
      {PURPOSES[quote.purpose].hasRivals && prices.every(isComplete) && <AnotherOffer />}
    </>
  );
}

import { z } from 'zod/v3';
import { CURRENCIES, isCurrencyCode, type CurrencyCode } from '~/entity/currency';
import { defineRecord } from '~/shared/lib/storage/records';
import { isPurpose, type Purpose } from '../lib/purposes';
import { blankOffer, type Quote } from '../lib/quote';

const code = z.custom<CurrencyCode>(isCurrencyCode);
const digits = z.string().regex(/^(?!\.)\d{0,40}\.?\d{0,12}$/);
const reading = z.object({
  unit: code,
  per: z.union([z.literal(1), z.literal(100), z.literal(1000)]),
});

/** A damaged item is dropped alone. */
const listOf = <Item>(item: z.ZodType<Item, z.ZodTypeDef, unknown>) =>
  z
    .array(z.unknown())
    .transform((all) => all.flatMap((one): Item | Item[] => item.safeParse(one).data ?? []));

const offerSchema = z.object({
  number: z.number(),
  rate: digits,
  reading: reading.nullable(),
  theirAmount: digits,
  forAmount: digits,
  fee: digits,
});

const quoteSchema = z
  .object({
    id: z.string(),
    purpose: z.custom<Purpose>(isPurpose),
    payCode: code,
    getCode: code,
    feeCode: code,
    amount: digits,
    offers: listOf(offerSchema).pipe(z.array(offerSchema).nonempty()),
    current: z.number(),
    changedAt: z.number(),
  })
  .transform(({ offers, current, ...quote }): Quote => {
    const shown = offers.find(({ number }) => number === current) ?? offers[0];
    // Release 1.3.0 used a removed offer's number again, and took their amount before the user's own.
    const inOrder = offers
      .map((offer) => ({ ...offer, forAmount: offer.forAmount || quote.amount }))
      .sort((one, other) => one.number - other.number);
    return { ...quote, offers: inOrder, current: shown.number };
  });

const keptOfferSchema = z.object({
  payCode: code,
  getCode: code,
  rate: digits,
  reading,
  fee: digits,
  keptAt: z.number(),
});

/** Version 1 kept single offers, with no amount and with their fees in the currency paid. */
function groupByPair(kept: z.infer<typeof keptOfferSchema>[]) {
  const quotes = new Map<string, Quote>();
  for (const { payCode, getCode, keptAt, ...terms } of kept) {
    const id = payCode + getCode;
    const earlier = quotes.get(id)?.offers ?? [];
    const current = earlier.length + 1;
    quotes.set(id, {
      id,
      purpose: CURRENCIES[payCode].isGcc ? 'send' : 'sell',
      payCode,
      getCode,
      feeCode: payCode,
      amount: '',
      offers: [...earlier, { ...blankOffer(current), ...terms, fee: terms.fee || '0' }],
      current,
      changedAt: keptAt,
    });
  }
  return [...quotes.values()];
}

export const quotesRecord = defineRecord('offers', {
  1: listOf(keptOfferSchema).transform(groupByPair),
  2: listOf(quoteSchema),
});

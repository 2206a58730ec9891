import { z } from 'zod/v3';
import { create } from 'zustand';
import { isCurrencyCode, type CurrencyCode } from '~/entity/currency';
import { defineRecord } from '~/shared/lib/storage/records';
import { saveChange } from '~/shared/lib/storage/storageTrouble';
import { isCurrent, type Offer } from '../lib/offers';

const code = z.custom<CurrencyCode>(isCurrencyCode);
const digits = z.string().regex(/^(?!\.)\d{0,40}\.?\d{0,12}$/);

const offerSchema = z.object({
  payCode: code,
  getCode: code,
  rate: digits,
  reading: z.object({ unit: code, per: z.union([z.literal(1), z.literal(100), z.literal(1000)]) }),
  fee: digits,
  keptAt: z.number(),
});

// A damaged offer is dropped alone.
const offersRecord = defineRecord('offers', {
  1: z
    .array(z.unknown())
    .transform((all) => all.flatMap((one) => offerSchema.safeParse(one).data ?? [])),
});

export const useOffers = create<{ offers: readonly Offer[] }>(() => ({ offers: [] }));

export const forgetOldOffers = () =>
  useOffers.setState(({ offers }) => ({
    offers: offers.filter((offer) => isCurrent(offer, Date.now())),
  }));

export async function loadOffers() {
  if (await offersRecord.load()) useOffers.setState({ offers: offersRecord.data() ?? [] });
  forgetOldOffers();
}

/** Resolves to whether they are stored. */
export function setOffers(offers: Offer[]) {
  useOffers.setState({ offers });
  return saveChange([offersRecord.write(offers)]);
}

export const removeOffer = (removed: Offer) =>
  setOffers(useOffers.getState().offers.filter((offer) => offer !== removed));

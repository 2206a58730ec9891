import { z } from 'zod/v3';
import { isCurrencyCode, type CurrencyCode } from '~/entity/currency';
import { defineRecord } from '~/shared/lib/storage';
import { DEFAULT_AMOUNT } from '../lib/amount';

export const converterRecord = defineRecord(
  'converter',
  z.object({
    baseCode: z.custom<CurrencyCode>(isCurrencyCode),
    amountText: z.string().catch(DEFAULT_AMOUNT),
  })
);

/** The base leads the stored list, so losing the other record loses no currency. */
export const listRecord = defineRecord(
  'list',
  z.array(z.unknown()).transform((codes) => [...new Set(codes.filter(isCurrencyCode))])
);

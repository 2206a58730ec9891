// Rewrites the built-in rates from the newest table in a CC0 package, or from a named version.
import { writeFileSync } from 'node:fs';
import { z } from 'zod/v3';
import { CURRENCY_CODES } from '../src/entity/currency/model/catalogue';
import { installData } from './installData';

const PACKAGE = '@fawazahmed0/currency-api';
const TARGET = 'src/entity/rates/model/seedRates.json';

const version = z
  .string()
  .regex(/^(latest|[\d.]+)$/, 'Name a version such as 2026.9.29')
  .parse(process.argv[2] ?? 'latest');

const read = installData(`${PACKAGE}@${version}`);

const table = z
  .object({ date: z.string().date(), usd: z.record(z.unknown()) })
  .parse(read(`${PACKAGE}/v1/currencies/usd.json`));

const rates = Object.fromEntries(
  CURRENCY_CODES.map((code) => [
    code,
    z
      .number()
      .positive()
      .parse(table.usd[code.toLowerCase()], { path: [code] }),
  ])
);

const seed = { source: PACKAGE, licence: 'CC0-1.0', date: table.date, rates };
writeFileSync(TARGET, `${JSON.stringify(seed, null, 2)}\n`);
console.log(`Wrote ${CURRENCY_CODES.length} rates of ${table.date} to ${TARGET}`);

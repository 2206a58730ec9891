import { STAND_IN_RATES } from './standInRates';

export const storageKey = (name: string) => `gulf-converter/${name}`;

/** Storage entries in format version 1, by record name. A string is stored as it is, null not at all. */
export const toEntries = (records: Record<string, unknown>) =>
  Object.entries(records)
    .filter(([, data]) => data !== null)
    .map(([name, data]): [string, string] => [
      storageKey(name),
      typeof data === 'string' ? data : JSON.stringify({ version: 1, data }),
    ]);

/** Downloaded rates that differ from the stand-in's next answer in EUR: 100 QAR is 25.00. */
export const snapshotAt = (fetchedAt: number, fields: object = {}) => ({
  base: 'USD',
  rates: { ...STAND_IN_RATES, EUR: 0.91 },
  providerUpdatedAt: Math.floor(fetchedAt / 1000),
  fetchedAt,
  source: 'network',
  ...fields,
});

import { storageKey, toEntries } from '~/mocks/records';
import { phone } from './phone';

export const store = (records) =>
  toEntries(records).forEach(([key, value]) => phone.disk.set(key, value));

export const stored = (name) => JSON.parse(phone.disk.get(storageKey(name)) ?? '{}').data;

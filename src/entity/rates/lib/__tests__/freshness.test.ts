import { snapshotAt } from '~/mocks/records';
import { DAY, HOUR, MINUTE } from '~/shared/consts/time';
import { NOW } from '~/test-utils/clock';
import { freshnessOf } from '../freshness';

const datedAt = (moment) => snapshotAt(NOW, { providerUpdatedAt: moment / 1000 });

test.each([
  [-5 * MINUTE - 1, 'ageUnknown', 0, 'minute'],
  [-5 * MINUTE, 'updated', 0, 'minute'],
  [MINUTE - 1, 'updated', 0, 'minute'],
  [MINUTE, 'updated', 1, 'minute'],
  [HOUR - 1, 'updated', 59, 'minute'],
  [3.9 * HOUR, 'updated', 3, 'hour'],
  [DAY, 'updated', 24, 'hour'],
  [DAY + 1, 'old', 24, 'hour'],
  [30 * HOUR, 'old', 30, 'hour'],
  [3.5 * DAY, 'old', 3, 'day'],
  [400 * DAY, 'old', 400, 'day'],
])('downloaded rates that are %d ms old are "%s", by %d %s', (age, kind, count, unit) => {
  expect(freshnessOf(snapshotAt(NOW), NOW + age)).toEqual({
    kind,
    count,
    unit,
    isStale: kind !== 'updated',
  });
});

test("the warning counts from the provider's date, however recent the download", () => {
  expect(freshnessOf(datedAt(NOW - 30 * HOUR), NOW)).toMatchObject({ kind: 'old', count: 30 });
});

test('rates are never younger than their download', () => {
  expect(freshnessOf(datedAt(NOW + 365 * DAY), NOW + 10 * DAY)).toMatchObject({
    kind: 'old',
    count: 10,
  });
});

test('built-in rates say so, and warn after a day', () => {
  const seed = snapshotAt(NOW, { source: 'seed' });
  expect(freshnessOf(seed, NOW + HOUR)).toMatchObject({ kind: 'builtIn', isStale: false });
  expect(freshnessOf(seed, NOW + DAY + 1)).toMatchObject({ kind: 'builtIn', isStale: true });
});

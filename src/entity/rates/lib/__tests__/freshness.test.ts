import { snapshotAt } from '~/mocks/records';
import { DAY, HOUR, MINUTE } from '~/shared/consts/time';
import { NOW } from '~/test-utils/clock';
import { describeFreshness } from '../freshness';

const STALE = 'Rates may be out of date';

test.each([
  [-3 * HOUR, 'Updated just now', null],
  [MINUTE - 1, 'Updated just now', null],
  [MINUTE, 'Updated 1 minute ago', null],
  [HOUR - 1, 'Updated 59 minutes ago', null],
  [3.9 * HOUR, 'Updated 3 hours ago', null],
  [DAY, 'Updated 24 hours ago', null],
  [DAY + 1, STALE, 'Rates from 24 hours ago'],
  [30 * HOUR, STALE, 'Rates from 30 hours ago'],
  [3.5 * DAY, STALE, 'Rates from 3 days ago'],
  [400 * DAY, STALE, 'Rates from 400 days ago'],
])('downloaded rates that are %d ms old read "%s", "%s"', (age, headline, detail) => {
  expect(describeFreshness(snapshotAt(NOW), NOW + age)).toEqual({
    headline,
    detail,
    isStale: headline === STALE,
  });
});

test("the warning counts from the provider's date, however recent the download", () => {
  const snapshot = snapshotAt(NOW, { providerUpdatedAt: (NOW - 30 * HOUR) / 1000 });
  expect(describeFreshness(snapshot, NOW)).toMatchObject({
    isStale: true,
    detail: 'Rates from 30 hours ago',
  });
});

test('an early day of the month has no leading zero', () => {
  const seed = snapshotAt(Date.parse('2026-10-05'), { source: 'seed' });
  expect(describeFreshness(seed, NOW).detail).toBe('Built-in rates from 5 Oct 2026');
});

test('built-in rates say so, with their date', () => {
  const published = Date.parse('2026-09-29');
  const seed = snapshotAt(published, { source: 'seed' });
  const builtIn = 'Built-in rates from 29 Sep 2026';
  expect(describeFreshness(seed, published + HOUR)).toEqual({
    isStale: false,
    headline: builtIn,
    detail: null,
  });
  expect(describeFreshness(seed, NOW)).toEqual({ isStale: true, headline: STALE, detail: builtIn });
});

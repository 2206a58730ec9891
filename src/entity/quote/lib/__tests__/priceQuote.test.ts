import * as fc from 'fast-check';
import { CURRENCIES, CURRENCY_CODES } from '~/entity/currency';
import { QUOTE_RATES } from '~/mocks/quoteRates';
import {
  fraction,
  isBelow,
  minus,
  over,
  plus,
  rounded,
  roundedUp,
  times,
} from '~/test-utils/exactValue';
import { marketRate, priceQuote } from '../priceQuote';

/** Sides are written as "1000 QAR", or as a bare code for one that is not typed. */
function price(paid, got, rate = '', more = {}) {
  const [[payCode, pay = ''], [getCode, get = '']] = [paid, got].map((side) =>
    side.split(' ').reverse()
  );
  const terms = { payCode, getCode, pay, get, rate, fee: '', lastTyped: 'pay', reading: null };
  return priceQuote({ ...terms, ...more }, QUOTE_RATES, 'QAR');
}

const per = (count, unit) => ({ per: count, unit });
const cost = (amount, percent, more = {}) => ({ kind: 'cost', cost: amount, percent, ...more });

// prettier-ignore
test.each([
  ['1000 QAR', 'PHP', '17.05', { fee: '15' }, { get: '17050.00', reading: per(1, 'QAR') }, cost('22.01', '2.17', { total: '1015.00', homeCost: null })],
  ['QAR', '50000 PHP', '17.05', { fee: '15' }, { pay: '2932.56' }, cost('35.56', '1.21', { total: '2947.56' })],
  ['QAR', '200 GBP', '5.11', {}, { pay: '1022.00', reading: per(1, 'GBP') }, cost('57.76', '5.65', { total: null })],
  ['1022 QAR', '200 GBP', '', {}, { rate: '5.11000', reading: per(1, 'GBP') }, cost('57.76', '5.65')],
  ['3000 TRY', 'GEL', '0.0475', {}, { get: '142.50', reading: per(1, 'TRY') }, cost('314.42', '10.48', { homeCost: '23.36' })],
  ['250 KWD', 'IDR', '0.0000174', { fee: '1.25' }, { get: '14367816.09', reading: per(1, 'IDR') }, cost('5.061', '2.01', { homeCost: '59.67' })],
  ['100 KWD', 'INR', '3.25', {}, { get: '30769.23', reading: per(1000, 'INR') }, cost('1.058', '1.06', { homeCost: '12.47' })],
  ['QAR', '500 AED', '1.03', { reading: per(1, 'AED') }, { pay: '515.00' }, cost('19.42', '3.77')],
  ['1000 QAR', 'USD', '3.64', {}, { get: '274.73', reading: per(1, 'USD') }, { kind: 'same' }],
  ['1000 QAR', 'PHP', '17.25', {}, { get: '17250.00' }, { kind: 'better', cost: '4.64', percent: '0.46', isInFavour: true }],
  ['1000 QAR', 'PHP', '18.5', {}, { get: '18500.00' }, { kind: 'unlikely', gap: '7.74', isInFavour: true }],
  ['100 KWD', 'INR', '3.12', {}, { get: '32051.28', reading: per(1000, 'INR') }, { kind: 'unlikely', gap: '3.06', isInFavour: true }],
  ['1000 QAR', 'USD', '3.65', {}, { get: '273.97', reading: per(1, 'USD') }, cost('2.75', '0.27', { isInFavour: false })],
  ['QAR', '10000 JPY', '2.35', {}, { pay: '235.00', reading: per(100, 'JPY') }, cost('3.86', '1.64')],
  ['1000 QAR', 'PHP', '17.25', { fee: '15' }, { get: '17250.00' }, cost('10.36', '1.02', { isInFavour: true })],
  ['QAR', '50001 PHP', '0.05824', {}, { pay: '2912.06' }, { kind: 'same' }],
  ['1000. QAR', 'PHP', '17.', { fee: '0.' }, { get: '17000.00' }, cost('9.92', '0.99', { total: null })],
])('paying %s for %s at "%s" with %j works out %j', (paid, got, rate, more, shown, outcome) => {
  expect(price(paid, got, rate, more)).toMatchObject({
    ...shown,
    workedOut: Object.keys(shown)[0],
    outcome,
  });
});

test.each([
  ['QAR', 'PHP', '', 'amount'],
  ['0. QAR', 'PHP', '17', 'amount'],
  ['100 QAR', 'PHP', '', 'rate'],
  ['100 QAR', 'PHP', '0.00', 'rateAboveZero'],
  ['100 QAR', '50000 PHP', '', 'likelyRate'],
  ['920 QAR', '200 GBP', '', 'rateOrSwap'],
  ['QAR', '500 AED', '1.03', 'reading'],
])('paying %s for %s at "%s" needs its %s, and works nothing out', (paid, got, rate, need) => {
  expect(price(paid, got, rate)).toMatchObject({ workedOut: null, outcome: { need } });
});

test.each([
  ['46.875', 'cost'],
  ['46.874999', 'unlikely'],
  ['64.375', 'better'],
  ['64.375001', 'unlikely'],
])('against a mid-market 62.5, the rate %s is %s', (rate, kind) => {
  expect(price('100 USD', 'PHP', rate).outcome.kind).toBe(kind);
});

test.each([
  ['QAR', 'AED', '1.03', [per(1, 'QAR'), per(1, 'AED')]],
  ['QAR', 'AED', '1', [per(1, 'QAR')]],
  ['AED', 'BDT', '33.2', [per(1, 'AED')]],
  ['AED', 'BDT', '30.1', [per(1, 'AED'), per(1000, 'BDT')]],
  ['INR', 'KWD', '3.15', [per(1000, 'INR')]],
])('between %s and %s, %s can be read as %j', (paid, got, rate, readings) => {
  expect(price(`100 ${paid}`, got, rate).readings).toEqual(readings);
});

test.each([
  ['', per(1, 'QAR')],
  ['900', per(1, 'QAR')],
  ['0.5', per(1, 'PHP')],
])('the empty or unlikely rate "%s" is read as %j from either side', (rate, reading) => {
  expect(price('100 QAR', 'PHP', rate).reading).toEqual(reading);
  expect(price('100 PHP', 'QAR', rate).reading).toEqual(reading);
});

test.each([
  ['QAR', 'PHP', null, '17.1703'],
  ['QAR', 'PHP', per(1, 'PHP'), '0.0582400'],
  ['QAR', 'USD', null, '3.64000'],
  ['KWD', 'INR', per(1000, 'INR'), '3.21563'],
  ['KWD', 'LBP', null, '289925'],
])('mid-market between %s and %s, read as %j, is %s', (payCode, getCode, reading, rate) => {
  expect(marketRate({ payCode, getCode }, reading, QUOTE_RATES).rate).toBe(rate);
});

describe('over random offers', () => {
  const decimal = (least, wholeDigits, places) =>
    fc
      .bigInt(least, 10n ** BigInt(wholeDigits + places) - 1n)
      .map((units) => rounded([units, 10n ** BigInt(places)], places));

  /** A board that gives this many thousandths of what mid-market would, and its customer. */
  const anyOffer = (least, most) =>
    fc
      .uniqueArray(fc.constantFrom(...CURRENCY_CODES), { minLength: 2, maxLength: 2 })
      .chain(([payCode, getCode]) => {
        const amountIn = (code) =>
          fc.oneof(decimal(1n, 12, CURRENCIES[code].decimals), decimal(1n, 3, 0));
        return fc.record({
          payCode: fc.constant(payCode),
          getCode: fc.constant(getCode),
          pay: amountIn(payCode),
          get: amountIn(getCode),
          fee: fc.oneof(fc.constant('0'), decimal(0n, 2, CURRENCIES[payCode].decimals)),
          lastTyped: fc.constantFrom('pay', 'get'),
          reading: fc.constantFrom(per(1, payCode), per(1, getCode), per(1000, getCode)),
          thousandths: fc.bigInt(least, most),
        });
      })
      .map(({ thousandths, ...terms }) => {
        const market = over(...[terms.getCode, terms.payCode].map((c) => fraction(QUOTE_RATES[c])));
        const offered = times(market, [thousandths, 1000n]);
        const units = fraction(terms.reading.per);
        const isOfPaid = terms.reading.unit === terms.payCode;
        const rate = rounded(isOfPaid ? offered : over(units, offered), 12);
        const getPerPay = isOfPaid ? fraction(rate) : over(units, fraction(rate));
        return { terms: { ...terms, rate }, market, getPerPay };
      });

  function expectExactVerdict(terms, market, { pay, get, outcome }) {
    const places = CURRENCIES[terms.payCode].decimals;
    const total = plus(fraction(pay), fraction(terms.fee));
    const lost = minus(total, over(fraction(get), market));
    const inRiyals = times(lost, over(fraction(3.64), fraction(QUOTE_RATES[terms.payCode])));
    expect(outcome).toMatchObject({
      cost: rounded(lost, places),
      percent: rounded(times(over(lost, total), [100n, 1n]), 2),
      homeCost: terms.payCode === 'QAR' ? null : rounded(inRiyals, 2),
      total: Number(terms.fee) ? rounded(total, places) : null,
    });
    expect(outcome.kind).not.toBe(lost[0] > 0n ? 'better' : 'cost');
  }

  test('all three ways of working out agree with exact fractions', () => {
    let workedOutRates = 0;
    const holds = fc.property(anyOffer(600n, 1200n), ({ terms, market, getPerPay }) => {
      const [payPlaces, getPlaces] = [terms.payCode, terms.getCode].map(
        (code) => CURRENCIES[code].decimals
      );
      const priced = priceQuote(terms, QUOTE_RATES, 'QAR');
      expect(priced).toMatchObject(
        terms.lastTyped === 'pay'
          ? { pay: terms.pay, get: rounded(times(fraction(terms.pay), getPerPay), getPlaces) }
          : { pay: roundedUp(over(fraction(terms.get), getPerPay), payPlaces), get: terms.get }
      );
      expectExactVerdict(terms, market, priced);

      const { pay, get } = priced;
      const both = priceQuote({ ...terms, pay, get, rate: '', reading: null }, QUOTE_RATES, 'QAR');
      const share = over(over(fraction(get), fraction(pay)), market);
      const isLikely = !isBelow(share, [75n, 100n]) && !isBelow([103n, 100n], share);
      expect(both.workedOut).toBe(isLikely ? 'rate' : null);
      if (!isLikely) return;
      workedOutRates += 1;
      const [small, large] = [pay, get].map(fraction).sort((a, b) => (isBelow(a, b) ? -1 : 1));
      expect(both.rate).toBe(rounded(over(large, small), both.rate.split('.')[1]?.length ?? 0));
      expectExactVerdict(terms, market, both);
    });
    fc.assert(holds, { numRuns: 1500 });
    expect(workedOutRates).toBeGreaterThan(300);
  });

  test('one that is worse than mid-market is never called better, with its reading left to the app', () => {
    const holds = fc.property(anyOffer(751n, 999n), ({ terms }) => {
      const { outcome } = priceQuote({ ...terms, reading: null }, QUOTE_RATES, 'QAR');
      // Per 1,000 of the stronger currency is on no board, so the app does not look for it.
      const isOnBoards =
        terms.reading.per === 1 || QUOTE_RATES[terms.getCode] > 10 * QUOTE_RATES[terms.payCode];
      if (isOnBoards) expect(outcome.kind).not.toBe('better');
    });
    fc.assert(holds, { numRuns: 3000 });
  });
});

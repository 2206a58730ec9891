import * as fc from 'fast-check';
import { STAND_IN_RATES } from '~/mocks/standInRates';
import { fraction, minus, over, plus, rounded, times } from '~/test-utils/exactValue';
import { CURRENCIES, CURRENCY_CODES } from '../../model/catalogue';
import { significantRate } from '../convert';
import { priceQuote } from '../priceQuote';

const RATES = { USD: 1, QAR: 3.64, PHP: 62.5, KWD: 0.307, LBP: 89500 };

const price = (quote, rates = RATES) =>
  priceQuote(
    {
      base: 'QAR',
      target: 'PHP',
      amount: '1000',
      fee: '',
      rate: '17.05',
      isFlipped: false,
      ...quote,
    },
    rates
  );

test.each([
  [{ fee: '15' }, ['17050.00', '17427.88', '22.01', '2.17', false]],
  [
    { target: 'USD', amount: '500', rate: '3.65', isFlipped: true },
    ['136.99', '137.36', '1.36', '0.27', false],
  ],
  [{ rate: '17.25' }, ['17250.00', '17170.33', '4.64', '0.46', true]],
  [
    { target: 'USD', amount: '364', rate: '3.64', isFlipped: true },
    ['100.00', '100.00', '0.00', '0.00', false],
  ],
  [
    { amount: '1000.', fee: '0.', rate: '17.17033' },
    ['17170.33', '17170.33', '0.00', '0.00', false],
  ],
])('%j comes to %j', (quote, [arrives, market, cost, percent, isBetter]) => {
  expect(price(quote)).toEqual({
    missing: null,
    arrives,
    market,
    cost,
    percent,
    isBetter,
    isFarFromMarket: false,
  });
});

test.each([
  [{ rate: '' }, { missing: 'noOffer' }],
  [{ rate: '0.00' }, { missing: 'zeroOffer' }],
  [{ amount: '' }, { missing: 'noAmount' }],
  [{ amount: '0.', fee: '15' }, { missing: 'noAmount' }],
  [{ target: 'MXN' }, { missing: 'noRate', code: 'MXN' }],
  [{ base: 'EUR' }, { missing: 'noRate', code: 'EUR' }],
])('%j has no price: %j', (quote, expected) => {
  expect(price(quote)).toEqual(expected);
});

test.each([
  ['75', false],
  ['75.000001', true],
  ['50', false],
  ['49.999999', true],
])('against a mid-market 62.5, the rate %s is far: %s', (rate, isFar) => {
  expect(price({ base: 'USD', rate }).isFarFromMarket).toBe(isFar);
  expect(price({ base: 'PHP', target: 'USD', rate, isFlipped: true }).isFarFromMarket).toBe(isFar);
});

test.each([
  ['QAR', 'PHP', RATES, '17.1703'],
  ['PHP', 'QAR', RATES, '0.0582400'],
  ['USD', 'QAR', RATES, '3.64000'],
  ['KWD', 'LBP', RATES, '291531'],
  ['LBP', 'KWD', RATES, '0.00000343017'],
  ['KWD', 'LBP', { ...RATES, LBP: 895000 }, '2915310'],
  ['USD', 'PHP', { ...RATES, PHP: 9.999995 }, '10.0000'],
])('%s in %s has six significant digits', (base, target, rates, expected) => {
  expect(significantRate(base, target, rates, 6)).toBe(expected);
});

test('every sum agrees with exact fractions, rounded once', () => {
  const code = fc.constantFrom(...CURRENCY_CODES);
  const decimal = (least, wholeDigits, places) =>
    fc
      .bigInt(least, 10n ** BigInt(wholeDigits + places) - 1n)
      .map((units) => rounded([units, 10n ** BigInt(places)], places));
  const anyQuote = fc.record({
    base: code,
    target: code,
    amount: fc.oneof(decimal(1n, 12, 3), decimal(1n, 3, 0)),
    fee: decimal(0n, 3, 2),
    rate: fc.oneof(decimal(1n, 6, 6), decimal(1n, 1, 3)),
    isFlipped: fc.boolean(),
  });

  const holds = fc.property(anyQuote, (quote) => {
    const [amount, fee, rate] = [quote.amount, quote.fee, quote.rate].map(fraction);
    const market = over(
      fraction(STAND_IN_RATES[quote.target]),
      fraction(STAND_IN_RATES[quote.base])
    );
    const places = CURRENCIES[quote.target].decimals;
    const arrives = rounded((quote.isFlipped ? over : times)(amount, rate), places);
    const paid = plus(amount, fee);
    const cost = minus(paid, over(fraction(arrives), market));
    const shown = [
      rounded(cost, CURRENCIES[quote.base].decimals),
      rounded(times(over(cost, paid), [100n, 1n]), 2),
    ];
    expect(priceQuote(quote, STAND_IN_RATES)).toMatchObject({
      arrives,
      market: rounded(times(paid, market), places),
      cost: shown[0],
      percent: shown[1],
      isBetter: cost[0] < 0n && shown.some(Number),
    });
  });
  fc.assert(holds, { numRuns: 3000 });
});

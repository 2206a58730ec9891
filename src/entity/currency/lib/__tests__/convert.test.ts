import * as fc from 'fast-check';
import { SEED } from '~/entity/rates/model/seed';
import { STAND_IN_RATES } from '~/mocks/standInRates';
import { exactValue } from '~/test-utils/exactValue';
import { CURRENCIES, CURRENCY_CODES } from '../../model/catalogue';
import { convert, unitRate } from '../convert';

const PAIRS = CURRENCY_CODES.flatMap((base) =>
  CURRENCY_CODES.filter((target) => target !== base).map((target) => [base, target])
);

const anyRate = fc.integer({ min: 1, max: 10 ** 11 }).map((millionths) => millionths / 10 ** 6);

describe('convert', () => {
  test.each([
    ['10', 'QAR', 'AED', '10.09', 'the formula'],
    ['100', 'QAR', 'AED', '100.89', 'first launch'],
    ['100', 'QAR', 'SAR', '103.02', 'first launch'],
    ['100', 'QAR', 'KWD', '8.434', 'first launch'],
    ['100', 'QAR', 'BHD', '10.330', 'first launch'],
    ['100', 'QAR', 'OMR', '10.563', 'first launch'],
    ['100', 'QAR', 'USD', '27.47', 'first launch'],
    ['100', 'QAR', 'JPY', '4326', 'first launch'],
    ['2', 'USD', 'AED', '7.35', 'tie'],
    ['6', 'USD', 'AED', '22.04', 'tie'],
    ['0.1', 'USD', 'SAR', '0.38', 'tie'],
    ['1', 'USD', 'OMR', '0.385', 'tie'],
    ['3', 'USD', 'OMR', '1.154', 'tie'],
    ['7.28', 'QAR', 'AED', '7.35', 'tie after a division'],
    ['3.64', 'QAR', 'OMR', '0.385', 'tie after a division'],
    ['1.82', 'QAR', 'KWD', '0.154', 'tie after a division'],
    ['0', 'QAR', 'KWD', '0.000', 'zero'],
    ['0.01', 'QAR', 'KWD', '0.001', 'smallest amount'],
    ['0.001', 'KWD', 'QAR', '0.01', 'third decimal'],
    ['1.005', 'BHD', 'QAR', '9.73', 'third decimal'],
    ['1', 'IDR', 'KWD', '0.000', 'rounds to zero'],
    ['5000', 'JPY', 'QAR', '115.57', 'no decimals in the base'],
    ['999999999999.99', 'QAR', 'AED', '1008928571428.56', 'largest amount'],
    ['999999999999.99', 'QAR', 'IDR', '4591346153846107.93', 'past a float'],
    ['999999999999.999', 'KWD', 'LBP', '291530944625406874.59', 'past a float'],
  ])('%s %s in %s is %s (%s)', (amount, base, target, expected) => {
    expect(convert(amount, base, target, STAND_IN_RATES)).toBe(expected);
  });

  test.each([
    ['', '0.00'],
    ['12.', '12.11'],
  ])('takes the half-typed amount "%s"', (amount, expected) => {
    expect(convert(amount, 'QAR', 'AED', STAND_IN_RATES)).toBe(expected);
  });

  test('gives no number where either rate is missing', () => {
    expect(convert('1', 'QAR', 'AED', { QAR: 3.64 })).toBeNull();
    expect(convert('1', 'AED', 'QAR', { QAR: 3.64 })).toBeNull();
    expect(unitRate('QAR', 'AED', { QAR: 3.64 })).toBeNull();
  });

  test('agrees with exact fractions over all 3,540 pairs', () => {
    expect(PAIRS).toHaveLength(3540);
    const digits = fc.tuple(fc.bigInt(0n, 10n ** 12n - 1n), fc.stringMatching(/^\d{3}$/));
    const anyRates = fc.record(Object.fromEntries(CURRENCY_CODES.map((code) => [code, anyRate])));
    const agrees = fc.property(
      digits,
      fc.oneof(fc.constant(SEED.rates), anyRates),
      ([whole, fraction], rates) => {
        const wrong = PAIRS.filter(([base, target]) => {
          const amount = `${whole}.${fraction.slice(0, CURRENCIES[base].decimals)}`;
          const expected = exactValue(
            amount,
            rates[base],
            rates[target],
            CURRENCIES[target].decimals
          );
          return convert(amount, base, target, rates) !== expected;
        });
        expect(wrong).toEqual([]);
      }
    );
    fc.assert(agrees, { numRuns: 10, examples: [[[999999999999n, '999'], SEED.rates]] });
  });
});

describe('unitRate', () => {
  test.each([
    ['QAR', 'AED', '1.01'],
    ['QAR', 'KWD', '0.084'],
    ['QAR', 'USD', '0.27'],
    ['QAR', 'JPY', '43'],
    ['KWD', 'QAR', '11.86'],
    ['INR', 'USD', '0.01041'],
    ['INR', 'JPY', '1.639'],
    ['JPY', 'KWD', '0.001949'],
    ['IDR', 'QAR', '0.0002178'],
    ['LBP', 'KWD', '0.000003430'],
  ])('1 %s in %s is %s', (base, target, expected) => {
    expect(unitRate(base, target, STAND_IN_RATES)).toBe(expected);
  });

  test('keeps four digits when rounding carries into a new one', () => {
    expect(unitRate('USD', 'EUR', { USD: 1, EUR: 0.0099996 })).toBe('0.01000');
  });

  test('never reads zero, and is exact at the places it shows', () => {
    const wrong = PAIRS.filter(([base, target]) => {
      const rate = unitRate(base, target, SEED.rates);
      const places = rate.split('.')[1]?.length ?? 0;
      const significant = rate.replace('.', '').replace(/^0+/, '');
      return (
        significant.length < 2 ||
        rate !== exactValue('1', SEED.rates[base], SEED.rates[target], places)
      );
    });
    expect(wrong).toEqual([]);
  });
});

import { CURRENCY_CODES } from '~/entity/currency';
import { SEED } from '../../model/seed';
import { validRates } from '../judge';

const GULF = ['QAR', 'AED', 'SAR', 'KWD', 'BHD', 'OMR'];
const OTHERS = CURRENCY_CODES.filter((code) => code !== 'USD' && !GULF.includes(code));

const judge = (changes) => validRates({ ...SEED.rates, ...changes });

test.each([
  ['a Gulf rate', 2, GULF],
  ['any other rate', 50, OTHERS],
])('%s is valid while less than %d times off its built-in rate, either way', (_, bound, codes) => {
  const validAt = (change) =>
    codes.filter((code) => code in judge({ [code]: change(SEED.rates[code]) }));
  expect(validAt((rate) => rate * (bound - 0.001))).toEqual(codes);
  expect(validAt((rate) => rate / (bound - 0.001))).toEqual(codes);
  expect(validAt((rate) => rate * bound)).toEqual([]);
  expect(validAt((rate) => rate / bound)).toEqual([]);
});

test('two rates out of bounds are left out, and a third condemns the table', () => {
  expect(Object.keys(judge({ KWD: 3.087, INR: 1 }))).toHaveLength(58);
  expect(() => judge({ KWD: 3.087, INR: 1, JPY: 1 })).toThrow('implausible');
});

test.each([undefined, null, 0, -1, '1'])('three rates of %p say nothing of the rest', (rate) => {
  expect(Object.keys(judge({ KWD: rate, INR: rate, JPY: rate }))).toHaveLength(57);
});

test('a dollar that is not exactly 1 condemns the table, and an absent one is only missing', () => {
  expect(() => judge({ USD: 1.01 })).toThrow('implausible');
  expect(Object.keys(judge({ USD: undefined }))).toHaveLength(59);
});

test('codes outside the catalogue count for nothing', () => {
  expect(judge({ XAU: 0.0003, XAG: 0.03, IRR: 42_000 })).toEqual(SEED.rates);
});

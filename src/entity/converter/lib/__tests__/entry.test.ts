import * as fc from 'fast-check';
import { CURRENCIES } from '~/entity/currency';
import { keyNames } from '~/mocks/keyIds';
import { STAND_IN_RATES } from '~/mocks/standInRates';
import { stored } from '~/test-utils/disk';
import { exactValue, fraction, minus, over, plus, rounded, times } from '~/test-utils/exactValue';
import { wipeMemory } from '~/test-utils/memory';
import { phone } from '~/test-utils/phone';
import { loadConverter, swapBase, typeKey, useConverter } from '../..';
import { isValidAmount } from '../amount';

const state = () => useConverter.getState();

/** The limit that the last key met, if any. */
function type(baseCode, keys) {
  useConverter.setState({ baseCode });
  return keyNames(keys.replace(/ /g, ''))
    .map((key) => typeKey(key).refusal?.limit)
    .at(-1);
}

test.each([
  ['TRY', '450 + 320 + 85.5', '855.50'],
  ['TRY', '2 * 450 + 3 * 120', '1260'],
  ['TRY', '4850 + 485 = / 5', '1067'],
  ['QAR', '100 / 3 * 3', '100'],
  ['KWD', '10 / 3', '3.333'],
  ['JPY', '1985 * .7', '1390'],
  ['QAR', '+ 5', '105'],
  ['QAR', 'C + 5', '5'],
  ['QAR', '8 + * - 3', '5'],
  ['QAR', '8 + 2 *', '10'],
  ['QAR', '8 / 0.0', '8'],
  ['QAR', '8 / 0.05', '160'],
  ['QAR', '100 - 150', '0'],
  ['QAR', '100 - 150 + 200', '150'],
  ['QAR', '0.01 / 2', '0.01'],
  ['QAR', '12.50 + 3 <<', '12.50'],
  ['QAR', '12 + 3 * 4 <<< 5', '17'],
  ['QAR', '12 + 3 C', ''],
  ['QAR', '12 + 3 = 7', '7'],
  ['IDR', '25ZZ', '25000000'],
  ['IDR', 'Z', '0'],
  ['IDR', '5Z + 2Z', '7000'],
  ['KWD', '1.Z', '1.000'],
])('in %s, %s is "%s"', (baseCode, keys, amountText) => {
  expect(type(baseCode, keys)).toBeUndefined();
  expect(state().amountText).toBe(amountText);
});

test.each([
  ['QAR', '8 / 0', '=', 'zeroDivisor'],
  ['QAR', '8 / 0.', '+', 'zeroDivisor'],
  ['QAR', '1 * 0.123456', '7', 'decimals'],
  ['QAR', '1 + 0.12', '3', 'decimals'],
  ['JPY', '1 + ', '.', 'decimals'],
  ['QAR', '999999999999 + ', '1', 'resultDigits'],
  ['QAR', '999999999999 / 0.', '5', 'resultDigits'],
  ['QAR', `1${'+1'.repeat(39)}`, '+', 'numbers'],
  ['IDR', '1234567890', 'Z', 'wholeDigits'],
  ['IDR', '1.', 'Z', 'decimals'],
])('in %s after %s, %s is refused for %s and changes nothing', (baseCode, keys, key, limit) => {
  expect(type(baseCode, keys)).toBeUndefined();
  const before = state();
  expect(type(baseCode, key)).toBe(limit);
  expect(state()).toEqual(before);
});

test('an amount that a swap made longer than 12 digits can be divided', () => {
  useConverter.setState({ amountText: '43262992582374' });
  expect(type('JPY', '/ 2')).toBeUndefined();
  expect(state().amountText).toBe('21631496291187');
});

/** The sum as written, worked out the way it is taught, with nothing of the app's. */
function expectedAmount(written, decimals) {
  const finished = written.replace(/(\/0\.?0*|[-+*/])$/, '');
  const product = (term) =>
    term
      .split(/(?=[*/])/)
      .map((part, index) => [part[0] === '/' ? over : times, index ? part.slice(1) : part])
      .reduce((result, [apply, digits]) => apply(result, fraction(digits)), [1n, 1n]);
  const total = `+${finished}`
    .split(/(?=[+-])/)
    .reduce((sum, term) => (term[0] === '-' ? minus : plus)(sum, product(term.slice(1))), [0n, 1n]);
  return total[0] < 0n ? '0' : rounded(total, decimals).replace(/\.0+$/, '');
}

/** What a calculator's display would read after a key that it accepted. */
function write(written, key) {
  if (key === 'C') return '';
  if (key === '<') return written.slice(0, -1);
  if ('+-*/'.includes(key)) return (written.replace(/[-+*/]$/, '') || '0') + key;
  return (written + key.replace('Z', '000'))
    .replace(/(^|[-+*/])\.$/, '$10.')
    .replace(/(^|[-+*/])0+(\d+)$/, (_, sign, digits) => sign + BigInt(digits));
}

test('random keys, sums, backspaces and swaps keep the amount exact, valid and stored', async () => {
  const step = fc.oneof(
    { weight: 30, arbitrary: fc.constantFrom(...'01234567890123456789..Z++--**//<<<') },
    { weight: 1, arbitrary: fc.constantFrom('=', 'C', 'QAR', 'KWD', 'JPY', 'LBP') }
  );
  const holds = fc.asyncProperty(
    fc.array(step, { minLength: 30, maxLength: 90 }),
    async (steps) => {
      phone.disk.clear();
      wipeMemory();
      await loadConverter();
      let [written, amount, isSelected] = ['100', '100', true];
      for (const each of steps) {
        const { baseCode } = state();
        if (each in CURRENCIES) {
          if (!swapBase(each, STAND_IN_RATES)) continue;
          const rates = [baseCode, each].map((code) => STAND_IN_RATES[code]);
          amount = exactValue(amount || '0', ...rates, CURRENCIES[each].decimals);
          [written, isSelected] = [amount, true];
        } else if (type(baseCode, each)) {
          continue;
        } else if (each === '=') {
          [written, isSelected] = [amount, true];
        } else {
          written = write(isSelected && /[\d.Z]/.test(each) ? '' : written, each);
          isSelected = false;
          const isSum = /[-+*/]/.test(written);
          amount = isSum ? expectedAmount(written, CURRENCIES[baseCode].decimals) : written;
        }
        expect(state().amountText).toBe(amount);
        expect(isValidAmount(amount, CURRENCIES[state().baseCode].decimals)).toBe(true);
      }
      const { baseCode } = state();
      expect(stored('converter') ?? { baseCode: 'QAR', amountText: '100' }).toMatchObject({
        baseCode,
        amountText: amount,
      });
      const { sum } = state();
      wipeMemory();
      await loadConverter();
      expect(state()).toMatchObject({ amountText: amount, sum: sum?.last === '' ? sum : null });
    }
  );
  await fc.assert(holds, { numRuns: 300 });
});

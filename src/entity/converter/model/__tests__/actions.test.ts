import * as fc from 'fast-check';
import { CURRENCIES, CURRENCY_CODES } from '~/entity/currency';
import { keyNames } from '~/mocks/keyIds';
import { STAND_IN_RATES } from '~/mocks/standInRates';
import { wipeMemory } from '~/test-utils/memory';
import { phone } from '~/test-utils/phone';
import * as converter from '../..';

const { useConverter, addCurrency, removeCurrency, undoRemoval } = converter;
const state = () => useConverter.getState();
const typeKey = (key) => converter.typeKey(key).refusal?.limit ?? null;

const type = (keys) => keyNames(keys).map(typeKey).at(-1);
const swap = (code) => converter.swapBase(code, STAND_IN_RATES);

describe('typing', () => {
  test.each([
    ['QAR', '5', '5'],
    ['QAR', '.', '0.'],
    ['QAR', '<', '10'],
    ['QAR', '<5', '105'],
    ['QAR', '007', '7'],
    ['QAR', '000', '0'],
    ['QAR', 'C', ''],
    ['QAR', 'C<<', ''],
    ['QAR', 'C.', '0.'],
    ['QAR', '12.50', '12.50'],
    ['QAR', '123456789012.34', '123456789012.34'],
    ['KWD', '.001', '0.001'],
  ])('in %s, %s gives "%s"', (baseCode, keys, expected) => {
    useConverter.setState({ baseCode });
    expect(type(keys)).toBeNull();
    expect(state()).toMatchObject({ amountText: expected, isSelected: false });
  });

  test.each([
    ['QAR', '123456789012', '3', 'wholeDigits'],
    ['QAR', '1.23', '4', 'decimals'],
    ['QAR', '1.2', '.', 'secondDecimalSign'],
    ['JPY', '', '.', 'decimals'],
  ])('in %s after "%s", %s is refused for %s and changes nothing', (baseCode, keys, key, limit) => {
    useConverter.setState({ baseCode });
    type(keys);
    const before = state();
    expect(type(key)).toBe(limit);
    expect(state()).toBe(before);
  });
});

describe('swapping', () => {
  test('carries a value of more than 12 digits whole, and refuses only more of them', () => {
    type('999999999999');
    swap('JPY');
    expect(state().amountText).toBe('43262992582374');
    expect(type('<')).toBeNull();
    expect(type('1')).toBe('wholeDigits');
    expect(state().amountText).toBe('4326299258237');
  });

  test('refuses a currency that has no rate, or is the base', () => {
    expect(converter.swapBase('AED', { QAR: 3.64 })).toBe(false);
    expect(swap('QAR')).toBe(false);
    expect(state().baseCode).toBe('QAR');
  });
});

describe('undo', () => {
  const firstRows = () => state().list.slice(0, 4).join(' ');

  test('after a swap puts the row back in its place', () => {
    removeCurrency('SAR');
    swap('KWD');
    undoRemoval();
    expect(firstRows()).toBe('AED SAR QAR BHD');
  });

  test('after a drag puts the row back after the one that it followed', () => {
    removeCurrency('KWD');
    converter.moveCurrency('OMR', 0);
    undoRemoval();
    expect(firstRows()).toBe('OMR AED SAR KWD');
  });

  test('puts the row at its old position when the one that it followed has become the base', () => {
    removeCurrency('KWD');
    swap('SAR');
    undoRemoval();
    expect(firstRows()).toBe('AED QAR KWD BHD');
  });

  test('ends when the same currency is added again', () => {
    removeCurrency('SAR');
    addCurrency('SAR');
    expect(state().removal).toBeNull();
    undoRemoval();
    expect(state().list.slice(-2)).toEqual(['THB', 'SAR']);
    expect(state().list).toHaveLength(14);
  });

  test('leaves the list alone when the currency has become the base', () => {
    removeCurrency('SAR');
    addCurrency('SAR');
    swap('SAR');
    undoRemoval();
    expect(state().list).not.toContain('SAR');
  });

  test('after a second removal brings back only the second', () => {
    removeCurrency('AED');
    removeCurrency('KWD');
    undoRemoval();
    undoRemoval();
    expect(firstRows()).toBe('SAR KWD BHD OMR');
  });
});

test('no run of keys, swaps and list edits gives a bad amount or a duplicate, or fails to reload', async () => {
  const code = fc.constantFrom(...CURRENCY_CODES.slice(0, 12), 'LBP');
  const step = fc.oneof(
    fc.tuple(fc.constant(type), fc.stringMatching(/^[0-9.<C]{1,16}$/)),
    fc.tuple(fc.constantFrom(swap, swap, addCurrency, removeCurrency, undoRemoval), code),
    fc.tuple(fc.constant(converter.moveCurrency), code, fc.integer({ min: -1, max: 20 }))
  );
  const lineup = ({ baseCode, amountText, list }) => ({ baseCode, amountText, list });

  const holds = fc.asyncProperty(
    fc.array(step, { size: 'medium', maxLength: 40 }),
    async (steps) => {
      phone.disk.clear();
      wipeMemory();
      await converter.loadConverter();
      for (const [action, ...values] of steps) {
        action(...values);
        const { amountText, baseCode, list } = state();
        const { decimals } = CURRENCIES[baseCode];
        const fraction = decimals ? `(\\.\\d{0,${decimals}})?` : '';
        expect(amountText).toMatch(new RegExp(`^((0|[1-9]\\d*)${fraction})?$`));
        expect(new Set([baseCode, ...list]).size).toBe(list.length + 1);
      }
      const before = lineup(state());
      wipeMemory();
      await converter.loadConverter();
      expect(lineup(state())).toEqual(before);
    }
  );
  await fc.assert(holds, { numRuns: 200 });
});

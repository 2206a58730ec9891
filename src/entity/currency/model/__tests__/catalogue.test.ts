import { code as isoEntry } from 'currency-codes';
import { SEED } from '~/entity/rates/model/seed';
import { CURRENCIES, CURRENCY_CODES } from '../catalogue';
import { REGIONS } from '../regions';

const eachCode = (describe) =>
  Object.fromEntries(CURRENCY_CODES.map((code) => [code, describe(code)]));

test('there are 60 currencies, six of them in the GCC', () => {
  expect(CURRENCY_CODES).toHaveLength(60);
  expect(CURRENCY_CODES.filter((code) => CURRENCIES[code].isGcc).join(' ')).toBe(
    'QAR AED SAR KWD BHD OMR'
  );
});

test('decimals are the minor units in the published ISO 4217 table', () => {
  expect(eachCode((code) => CURRENCIES[code].decimals)).toEqual(
    eachCode((code) => isoEntry(code).digits)
  );
});

test("each flag is that of the code's country", () => {
  const country = (flag) =>
    [...flag].map((sign) => String.fromCharCode(sign.codePointAt(0) - 0x1f1a5)).join('');
  expect(eachCode((code) => country(CURRENCIES[code].flag))).toEqual(
    eachCode((code) => code.slice(0, 2))
  );
});

test('the built-in rates cover all 60 and hold the Gulf pegs', () => {
  expect(CURRENCY_CODES.filter((code) => !(SEED.rates[code] > 0))).toEqual([]);
  expect(SEED.rates).toMatchObject({ USD: 1, QAR: 3.64, AED: 3.6725, SAR: 3.75 });
  expect(SEED.fetchedAt).toBe(SEED.providerUpdatedAt * 1000);
});

test('each currency is in one region', () => {
  expect(Object.values(REGIONS).flat().sort()).toEqual([...CURRENCY_CODES].sort());
});

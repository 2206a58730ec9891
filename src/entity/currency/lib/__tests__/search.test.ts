import { runInNewContext } from 'node:vm';
import { CURRENCIES, CURRENCY_CODES } from '../../model/catalogue';
import { currencyName } from '../format';
import { searchCurrencies } from '../search';

// Node's own copy of the countries' names, which the app's file does not come from.
const { DisplayNames } = runInNewContext('Intl');

test.each([
  [' PESO ', ['PHP', 'MXN']],
  ['kwd', ['KWD']],
  ['KD', ['KWD']],
  ['dirhams', ['AED', 'MAD']],
  ['(.*', []],
  ['...', []],
  ['Złoty', ['PLN']],
  ['đồng', ['VND']],
  ['hong   kong', ['HKD']],
  ['ｕｓｄ', ['USD']],
  ['oman', ['OMR']],
  ['aud', ['AUD']],
])('"%s" finds only %j', (query, expected) => {
  expect(searchCurrencies(query)).toEqual(expected);
});

test.each(
  Object.entries({
    PHP: ['Philippines', 'philippine pesos', '₱', 'pesos filipino', 'phil'],
    NPR: ['Nepali', 'nepal rupee', 'rupee nepal'],
    TRY: ['ليرة', 'ليره', 'Turkey', 'TÜRKİYE', 'LİRA', 'tl'],
    THB: ['Thailand'],
    LBP: ['Lebanon'],
    SAR: ['السعوديه', 'Saudi Arabia', 'saudiarabia', 'sar', 'KSA'],
    CNY: ['China', 'rmb'],
    GBP: ['UK', 'U.K.', 'sterling', '£', 'england'],
    USD: ['USA', '$', 'dollar', 'u s d', 'Ecuador'],
    AED: ['Dubai', 'Emirates', 'U.A.E', 'abudhabi', 'Dhs'],
    EUR: ['ألمانيا', 'المانيا', 'Germany', 'Spain', '€'],
    CHF: ['Switzerland'],
    OMR: ['omani riyal'],
    RUB: ['ruble', 'roubles'],
    JOD: ['الأردن', 'الاردن', 'اردن', 'الأُرْدُنّ'],
    KWD: ['الكويت', 'كويــت', 'د.ك', 'الدينار الكويتي'],
    QAR: ['قطر', 'ريال قطري', 'ريال قطرى', 'QR', 'q.r.', 'riyal'],
    BAM: ['Bosnia and Herzegovina'],
    BRL: ['reais', 'R$'],
    LKR: ['srilanka'],
  }).flatMap(([code, queries]) => queries.map((query) => [query, code]))
)('"%s" finds %s first', (query, code) => {
  expect(searchCurrencies(query)[0]).toBe(code);
});

const missedBy = (queryFor) =>
  CURRENCY_CODES.filter((code) => searchCurrencies(queryFor(code))[0] !== code);

test.each(['en', 'ar'])("each of the 60 is found first by its country's name in %s", (language) => {
  const countries = new DisplayNames(language, { type: 'region' });
  expect(missedBy((code) => countries.of(code.slice(0, 2)))).toEqual([]);
});

test('each of the 60 is found first by its code and by its name', () => {
  expect(missedBy((code) => code.toLowerCase())).toEqual([]);
  expect(missedBy((code) => CURRENCIES[code].name)).toEqual([]);
  expect(missedBy((code) => currencyName(code, 'ar'))).toEqual([]);
});

import { runInNewContext } from 'node:vm';
import { CURRENCIES, CURRENCY_CODES } from '../../model/catalogue';
import { currencyName } from '../format';
import { searchCurrencies } from '../search';
import { suggestionsFor } from '../suggestions';

// Node's own copy of the countries' names, which the app's file does not come from.
const { DisplayNames } = runInNewContext('Intl');

const find = (query) => searchCurrencies(query).codes;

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
  ['\u20c1', ['SAR']],
  ['\u20c3', ['AED']],
  ['\u20c4', ['OMR']],
])('"%s" finds only %j', (query, expected) => {
  expect(find(query)).toEqual(expected);
});

test.each(
  Object.entries({
    PHP: [
      'Philippines',
      'Philipines',
      'بيسو',
      'الفيليبين',
      'philippine pesos',
      '₱',
      'pesos filipino',
      'phil',
    ],
    NPR: ['Nepali', 'nepal rupee', 'rupee nepal'],
    TRY: ['ليرة', 'ليره', 'Turkey', 'TÜRKİYE', 'LİRA', 'tl'],
    THB: ['Thailand'],
    LBP: ['Lebanon'],
    SAR: [
      'ريالات سعودية',
      'Saudi Arabian riyal',
      'مكة',
      'السعوديه',
      'Saudi Arabia',
      'saudiarabia',
      'sar',
      'KSA',
    ],
    CNY: ['China', 'rmb'],
    GBP: [
      'british',
      'brit',
      'بريطاني',
      'English pound',
      'باوند',
      'انكلترا',
      'UK',
      'U.K.',
      'sterling',
      '£',
      'england',
    ],
    USD: ['دولارات', 'USA', '$', 'dollar', 'u s d', 'Ecuador'],
    AED: ['دراهم', 'دراهم اماراتية', 'Dubai', 'Emirates', 'U.A.E', 'abudhabi', 'Dhs'],
    EUR: ['ألمانيا', 'المانيا', 'Germany', 'Spain', '€'],
    CHF: ['Switzerland'],
    OMR: ['omani riyal'],
    RUB: ['ruble', 'roubles'],
    JOD: ['الأردن', 'الاردن', 'اردن', 'الأُرْدُنّ'],
    KWD: ['دنانير', 'الكويت', 'كويــت', 'د.ك', 'الدينار الكويتي'],
    QAR: ['قطر', 'ريال قطري', 'ريال قطرى', 'QR', 'q.r.', 'riyal'],
    BAM: ['Bosnia and Herzegovina'],
    BRL: ['reais', 'R$'],
    LKR: ['srilanka', 'سيريلانكا'],
    INR: ['Indian', 'ind', 'هندي', 'india currency', 'عملة الهند', 'ربية'],
    BDT: ['بنجلاديش'],
    HKD: ['هونج كونج'],
  }).flatMap(([code, queries]) => queries.map((query) => [query, code]))
)('"%s" finds %s first', (query, code) => {
  expect(find(query)[0]).toBe(code);
});

test.each([
  ['india?', 'INR'],
  ['"india"', 'INR'],
  ['«الهند»؟', 'INR'],
  ['C$', 'CAD'],
  ['دولة الكويت', 'KWD'],
  ['جمهورية مصر العربية', 'EGP'],
  ['جمهورية مصر الع', 'EGP'],
  ['سلطنة عمان', 'OMR'],
  ['Hashemite Kingdom of Jordan', 'JOD'],
  ["People's Republic of China", 'CNY'],
  ['United Kingdom', 'GBP'],
  ['الشارقة', 'AED'],
  ['مانيلا', 'PHP'],
])('with its marks or its title, "%s" finds %s first', (query, code) => {
  expect(find(query)[0]).toBe(code);
});

test.each([
  ['Phillippines', 'PHP'],
  ['Kazakstan', 'KZT'],
  ['Thai bath', 'THB'],
  ['Kuwiat', 'KWD'],
  ['Katar', 'QAR'],
  ['Jorgia', 'GEL'],
  ['Filipines', 'PHP'],
  ['Omen', 'OMR'],
  ['Irak', 'IQD'],
  ['Barsalona', 'EUR'],
  ['Tiblisi', 'GEL'],
  ['Honkong', 'HKD'],
  ['Kazaks', 'KZT'],
  ['الفيلبين', 'PHP'],
  ['سيرلانكا', 'LKR'],
  ['بنغلادش', 'BDT'],
  ['كازخستان', 'KZT'],
])('"%s" is a near spelling of %s alone', (query, code) => {
  expect([find(query), suggestionsFor(query)]).toEqual([[], [code]]);
});

test.each([
  ['London Heathrow', 'GBP'],
  ['Tbilisi (TBS)', 'GEL'],
  ['Seoul Incheon', 'KRW'],
  ['Denpasar Bali', 'IDR'],
  ['مطار اسطنبول', 'TRY'],
  ['the airport of Paris, France', 'EUR'],
])('the words of "%s" find %s alone, which is offered', (query, code) => {
  expect([find(query), suggestionsFor(query)]).toEqual([[], [code]]);
});

test.each([
  'London Paris',
  'Damascus London',
  'xyzzy',
  '(.*',
  '$$$^',
  '[zq-^]',
  '\\',
  '😀😀😀😀',
  'Romenia',
  'Latakia',
  'Port Louis',
  'East Caribbean dollar',
])('"%s" names no one country, and is near none of the 60', (query) =>
  expect([searchCurrencies(query), suggestionsFor(query)]).toEqual([{ codes: [] }, []])
);

test('any one slip in the name of a Gulf country is forgiven', () => {
  const gulf = { qatar: 'QAR', oman: 'OMR', kuwait: 'KWD', bahrain: 'BHD', الكويت: 'KWD' };
  const missed = Object.entries(gulf).flatMap(([name, code]) => {
    const word = name.replace(/^ال/, '');
    const stray = word === name ? 'x' : 'ظ';
    const slips = [...word].flatMap((letter, at) => {
      const [before, after] = [word.slice(0, at), word.slice(at + 1)];
      const swapped = before + after.slice(0, 1) + letter + after.slice(1);
      return [swapped, ...['', stray, stray + letter].map((typed) => before + typed + after)];
    });
    return slips.filter((slip) => find(slip).length === 0 && !suggestionsFor(slip).includes(code));
  });
  expect(missed).toEqual([]);
});

const missedBy = (queryFor) => CURRENCY_CODES.filter((code) => find(queryFor(code))[0] !== code);

test.each(['en', 'ar'])("each of the 60 is found first by its country's name in %s", (language) => {
  const countries = new DisplayNames(language, { type: 'region' });
  expect(missedBy((code) => countries.of(code.slice(0, 2)))).toEqual([]);
});

test('each of the 60 is found first by its code and by its name', () => {
  expect(missedBy((code) => code.toLowerCase())).toEqual([]);
  expect(missedBy((code) => CURRENCIES[code].name)).toEqual([]);
  expect(missedBy((code) => currencyName(code, 'ar'))).toEqual([]);
});

test.each([
  ['الإمارات العربية', 'AED'],
  ['الريال السعودي', 'SAR'],
  ['the Philippines', 'PHP'],
])('"%s" keeps %s among its results as it is typed', (query, code) => {
  const steps = [...query].map((_, length) => query.slice(0, length + 1));
  // An article alone says nothing yet.
  const telling = steps.filter((step) => !/(^| )(ا|ال|t|th|the) ?$/.test(step));
  expect(telling.filter((step) => !find(step).includes(code))).toEqual([]);
});

import { searchCurrencies } from '../search';

test.each([
  [' PESO ', ['PHP', 'MXN']],
  ['kwd', ['KWD']],
  ['dirhams', ['AED', 'MAD']],
  ['(.*', []],
  ['Złoty', ['PLN']],
  ['đồng', ['VND']],
  ['LİRA', ['TRY']],
  ['hong   kong', ['HKD']],
  ['ｕｓｄ', ['USD']],
  ['rub', ['RUB']],
  ['gel', ['GEL']],
])('"%s" finds %j', (query, expected) => {
  expect(searchCurrencies(query)).toEqual(expected);
});

test('an exact code comes before the names that hold it', () => {
  expect(searchCurrencies('aud')).toEqual(['AUD', 'SAR']);
});

test('a blank query finds all 60', () => {
  expect(searchCurrencies('  ')).toHaveLength(60);
});

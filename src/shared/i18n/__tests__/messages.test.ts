import { getWords, setLanguage } from '..';
import { ar } from '../ar';
import { en } from '../en';

test.each([
  ['ar', ['0 ساعة', 'ساعة', 'ساعتين', '3 ساعات', '10 ساعات', '11 ساعة', '100 ساعة']],
  ['en', ['0 hours', '1 hour', '2 hours', '3 hours', '10 hours', '11 hours', '100 hours']],
])('%s counts hours without PluralRules, which Hermes lacks', (language, expected) => {
  setLanguage(language);
  expect(Intl.PluralRules.polyfill).toBe(true);
  expect([0, 1, 2, 3, 10, 11, 100].map((count) => getWords().t('age.hour', { count }))).toEqual(
    expected
  );
});

test("Arabic's many and other differ in days", () => {
  setLanguage('ar');
  expect([11, 100].map((count) => getWords().t('age.day', { count }))).toEqual([
    '11 يومًا',
    '100 يوم',
  ]);
});

test('no Arabic message uses a wording that misleads, or that reads as a translation', () => {
  const wordings = /المحلية|الوسطي|مضمّنة|عرض الصرافة|العرض عليك|^النظام$|المقبض/;
  expect(Object.values(ar).filter((message) => wordings.test(message))).toEqual([]);
});

test('each Arabic message takes the values that its English does', () => {
  const valuesIn = (message) =>
    [...message.matchAll(/{{(\w+)}}/g)]
      .map(([, name]) => name)
      .filter((name) => name !== 'count')
      .sort();
  const differing = Object.keys(ar).filter(
    (key) => `${valuesIn(ar[key])}` !== `${valuesIn(en[key] ?? en[key.replace(/_\w+$/, '_other')])}`
  );
  expect(differing).toEqual([]);
});

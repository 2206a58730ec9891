import { currencyName, formatAmount, formatForClipboard, speakAmount } from '../format';
import { numberStyleOf } from '../numberStyle';

const styleOf = (languageTag) => numberStyleOf({ languageTag });

test.each([
  ['en-QA', '1234567.89', '1,234,567.89'],
  ['en-IN', '1234567.89', '12,34,567.89'],
  ['de-DE', '1234567.89', '1.234.567,89'],
  ['ar-QA', '1234567.89', '1,234,567.89'],
  ['ar-QA-u-nu-arab', '1234567.89', '1,234,567.89'],
  ['ar-QA', '2345.89', '2,345.89'],
  ['bn-BD', '1234567.89', '1,234,567.89'],
  ['fa-IR', '1234567.89', '1,234,567.89'],
  ['ar-MA', '1234567.89', '1.234.567,89'],
  ['en_US', '1234567.89', '1,234,567.89'],
  ['', '1234567.89', '1,234,567.89'],
  ['fr-FR', '1234567.89', '1\u202f234\u202f567,89'],
  ['ja-JP', '0.001', '0.001'],
  ['en-US@posix', '1000', '1,000'],
  ['es-ES', '1234.5', '1234,5'],
  ['es-ES', '12345.5', '12.345,5'],
  ['en-QA', '291530944625406874.59', '291,530,944,625,406,874.59'],
  ['en-QA', '1234567890123456789012345', '1,234,567,890,123,456,789,012,345'],
  ['en-QA', '', '0'],
  ['de-DE', '12.', '12,'],
  ['en-QA', '12.50', '12.50'],
])('%s shows %s as %s', (languageTag, amount, expected) => {
  expect(formatAmount(amount, styleOf(languageTag))).toBe(expected);
});

test("a number format chosen in the phone's settings wins over the language's", () => {
  const style = numberStyleOf({
    languageTag: 'en-QA',
    decimalSeparator: ',',
    digitGroupingSeparator: '.',
  });
  expect(formatAmount('1234.5', style)).toBe('1.234,5');
});

test.each([
  ['ar-QA', '٬', '1.234,5'],
  ['de_DE', null, '1.234,5'],
  ['', '\u00a0', '1\u00a0234,5'],
  ['en-QA', ',', '1.234,5'],
])('"%s" with a decimal comma and the group sign %j shows %s', (languageTag, sign, expected) => {
  const style = numberStyleOf({ languageTag, decimalSeparator: ',', digitGroupingSeparator: sign });
  expect(formatAmount('1234.5', style)).toBe(expected);
});

test('Arabic signs are not put between Latin digits', () => {
  const style = numberStyleOf({
    languageTag: 'ar-QA',
    decimalSeparator: '٫',
    digitGroupingSeparator: '٬',
  });
  expect(formatAmount('1234.5', style)).toBe('1,234.5');
});

test.each([
  ['en-IN', '1234567.89', '1234567.89'],
  ['de-DE', '1234567.89', '1234567,89'],
  ['ar-QA', '1234.500', '1234.500'],
  ['en-QA', '12.', '12'],
  ['en-QA', '', '0'],
])('%s copies %s as %s', (languageTag, amount, expected) => {
  expect(formatForClipboard(amount, styleOf(languageTag))).toBe(expected);
});

test("CLDR's misspelt Arabic names are corrected", () => {
  expect(['MVR', 'AZN', 'ETB'].map((code) => currencyName(code, 'ar'))).toEqual([
    'روفية مالديفية',
    'مانات أذربيجاني',
    'بر إثيوبي',
  ]);
});

test('one unit is not spoken as a plural', () => {
  expect(speakAmount('8.274', 'KWD', 'en')).toBe('8.274 dinars');
  expect(speakAmount('1', 'QAR', 'en')).toBe('1 Qatari riyal');
  expect(speakAmount('8.274', 'KWD', 'ar')).toBe('8.274 دينار كويتي');
});

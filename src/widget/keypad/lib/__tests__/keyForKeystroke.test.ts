import { numberStyleOf } from '~/entity/currency';
import { keyForKeystroke } from '../keyForKeystroke';

test.each([
  ['en-QA', '7', 'Digit7', '7'],
  ['ar-QA', '٧', 'Digit7', '7'],
  ['ar-QA', '٫', 'Period', 'decimal'],
  ['en-QA', '.', 'Period', 'decimal'],
  ['en-QA', ',', 'Comma', 'groupingSign'],
  ['de-DE', ',', 'Comma', 'decimal'],
  ['de-DE', '.', 'Period', 'groupingSign'],
  ['de-DE', '.', 'NumpadDecimal', 'decimal'],
  ['fr-FR', '.', 'Period', 'decimal'],
  ['en-QA', '*', 'NumpadMultiply', 'times'],
  ['en-QA', 'x', 'KeyX', 'times'],
  ['en-QA', 'X', 'KeyX', 'times'],
  ['en-QA', 'Enter', 'NumpadEnter', 'equals'],
  ['en-QA', 'F1', 'F1', null],
  ['en-QA', ' ', 'Space', null],
])('in %s, "%s" on %s is %s', (languageTag, key, code, expected) => {
  expect(keyForKeystroke({ key, code }, numberStyleOf({ languageTag }))).toBe(expected);
});

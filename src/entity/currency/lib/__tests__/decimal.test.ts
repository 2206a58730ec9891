import { Decimal, divide, divideUp } from '../decimal';

test('a division leaves no precision behind for the next', () => {
  const third = () => new Decimal(100).div(3).toFixed();
  const before = third();
  expect(divide(new Decimal(2), 3, 5).toFixed()).toBe('0.66667');
  expect(third()).toBe(before);
});

test.each([
  [1, 3, '0.34'],
  [2, 3, '0.67'],
  [1, 4, '0.25'],
])('%d over %d rounds up to %s', (dividend, divisor, expected) => {
  expect(divideUp(new Decimal(dividend), divisor, 2).toFixed()).toBe(expected);
});

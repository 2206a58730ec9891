import { layoutFor } from '~/shared/lib/layout/windowLayout';
import { codeWidth, fitRowAmount, fitUnitLine } from '../fitRow';

const WINDOWS = [
  [320, 568],
  [360, 568],
  [360, 640],
  [390, 844],
  [568, 320],
  [820, 1180],
];

// Indian grouping and three decimals write the longest numbers.
const AMOUNTS = ['0', '999.99', '12,345.678', '12,34,567.890', '99,99,99,999.999'];

const fits = WINDOWS.flatMap((window) =>
  [1, 1.15, 1.3, 1.5, 1.75, 2].flatMap((scale) => {
    const layout = layoutFor(...window, scale);
    const unit = fitUnitLine('1 QAR = 43 JPY', '', layout).fontSize;
    return [codeWidth(layout), 115].flatMap((leadWidth) =>
      AMOUNTS.map((text) => ({
        window,
        scale,
        text,
        unit,
        ...fitRowAmount(text, leadWidth, layout),
      }))
    );
  })
);

test('up to nine whole digits, an amount is no smaller than its unit line', () => {
  expect(fits.filter(({ fontSize, unit }) => fontSize < unit)).toEqual([]);
});

test('at normal text it keeps its full size, on a line of its own if need be', () => {
  expect(fits.filter(({ scale, fontSize }) => scale === 1 && fontSize !== 20)).toEqual([]);
});

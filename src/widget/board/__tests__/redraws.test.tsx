import { screen } from 'expo-router/testing-library';
import { launch } from '~/test-utils/app';
import { landOnKey, tapRow, type } from '~/test-utils/fingers';
import { rendersOf } from '~/test-utils/renders';

const tally = (names) =>
  Object.fromEntries(
    [...new Set(names)].map((name) => [name, names.filter((other) => other === name).length])
  );

// docs/speed.md quotes these counts, for the 14 rows of the starter list.
test('a key redraws only the amounts, their labels and itself', async () => {
  await launch();
  await type('1');
  const rendered = await rendersOf(() => landOnKey('key-2'));
  expect(tally(rendered)).toMatchObject({ Amount: 14, SpokenRow: 14, Key: 1 });
  expect(rendered.length).toBeLessThanOrEqual(85);
});

test('a swap redraws one row, and of the others only the numbers', async () => {
  await launch();
  const rendered = await rendersOf(() => tapRow('KWD'));
  expect(tally(rendered)).toMatchObject({ RowContent: 1, UnitLine: 14 });
  expect(rendered).not.toContain('RowScroller');
});

test('the first screen has few views', async () => {
  await launch();
  const views = screen.root.findAll(({ type }) => typeof type === 'string');
  expect(views.length).toBeLessThanOrEqual(247);
});

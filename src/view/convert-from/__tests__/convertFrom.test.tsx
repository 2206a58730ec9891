import { screen } from 'expo-router/testing-library';
import { snapshotAt } from '~/mocks/records';
import { STAND_IN_RATES } from '~/mocks/standInRates';
import { byId, launch, press, rows, search, STARTER_ROWS, toast } from '~/test-utils/app';
import { NOW } from '~/test-utils/clock';
import { stored } from '~/test-utils/disk';
import { swipe, tapRow, type } from '~/test-utils/fingers';
import { testInBothLanguages } from '~/test-utils/languages';

async function convertFrom(code) {
  await press('open-base');
  await search(code);
  await press(`option-${code}`);
}

test("it is a button of its own, and opens on the home currency and the user's list", async () => {
  await launch({ converter: { baseCode: 'TRY', amountText: '1' }, list: ['TRY', 'INR', 'EUR'] });
  expect(byId('open-base')).toHaveAccessibleName('Convert from, Turkish lira, TRY');
  expect(byId('base')).not.toContainElement(byId('open-base'));
  await press('open-base');
  const options = screen.getAllByTestId(/^option-/).map(({ props }) => props.testID.slice(7));
  expect(options.slice(0, 4)).toEqual(['QAR', 'TRY', 'INR', 'EUR']);
  expect(byId('option-TRY')).toHaveAccessibleName('Turkish lira, TRY, Chosen');
});

testInBothLanguages('it keeps the number, selected, and only a tap on a row converts', async () => {
  await launch();
  await type('1250');
  await convertFrom('TRY');
  expect(stored('converter')).toEqual({ baseCode: 'TRY', amountText: '1250' });
  expect(rows()).toBe(STARTER_ROWS.replace('TRY', 'QAR'));
  await type('4850');
  await tapRow('QAR');
  expect(byId('base-amount')).toHaveTextContent('360.32');
});

test.each([
  ['12.505', 'USD', '12.51'],
  ['9.995', 'USD', '10.00'],
  ['12.5', 'USD', '12.5'],
  ['100.5', 'JPY', '101'],
  ['0.499', 'JPY', '0'],
  ['12.', 'JPY', '12'],
  ['C', 'JPY', ''],
  ['450+320+', 'TRY', '770'],
])('%s dinars become so many %s: "%s"', async (keys, baseCode, amountText) => {
  await launch({ converter: { baseCode: 'KWD', amountText: '1' }, list: ['KWD'] });
  await type(keys);
  await convertFrom(baseCode);
  expect(stored('converter')).toEqual({ baseCode, amountText });
});

test('the old base goes on top when the choice had no row', async () => {
  await launch();
  await convertFrom('LBP');
  expect(rows()).toBe(`QAR ${STARTER_ROWS}`);
});

test('a row that was just removed can be chosen, and Undo then goes', async () => {
  await launch();
  await swipe('EUR');
  await convertFrom('EUR');
  expect(screen.queryByTestId('undo')).toBeNull();
});

test.each([
  ['QAR', null],
  ['MXN', /There is no rate for MXN/],
])('choosing %s, the base or one without a rate, changes no row', async (code, message) => {
  await launch({ snapshot: snapshotAt(NOW, { rates: { ...STAND_IN_RATES, MXN: undefined } }) });
  await convertFrom(code);
  expect(screen).toHavePathname('/');
  expect(stored('list')).toBeUndefined();
  if (message) expect(toast()).toHaveTextContent(message);
});

test.each([
  ['1250', '85'],
  ['450+320', '85'],
  ['450+320+', '855'],
])('choosing the base itself is a pause: after %s, typing 85 gives %s', async (keys, amount) => {
  await launch();
  await type(keys);
  await convertFrom('QAR');
  await type('85');
  expect(byId('base-amount')).toHaveTextContent(amount);
});

import { screen } from 'expo-router/testing-library';
import { snapshotAt } from '~/mocks/records';
import { STAND_IN_RATES } from '~/mocks/standInRates';
import { byId, launch, press, rows, search, STARTER_ROWS, toast } from '~/test-utils/app';
import { NOW } from '~/test-utils/clock';
import { stored } from '~/test-utils/disk';
import { swipe } from '~/test-utils/fingers';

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

test('a listed choice acts as a tap on its row', async () => {
  await launch();
  await convertFrom('JPY');
  expect(byId('base')).toHaveAccessibleName(/^From Japanese yen, 4,326 yen/);
  expect(rows()).toBe(STARTER_ROWS.replace('JPY', 'QAR'));
});

test('any other becomes the base with its converted value, and the old base goes on top', async () => {
  await launch();
  await convertFrom('LBP');
  expect(stored('converter')).toEqual({ baseCode: 'LBP', amountText: '2458791.21' });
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
])('choosing %s, the base or one without a rate, changes nothing', async (code, message) => {
  await launch({ snapshot: snapshotAt(NOW, { rates: { ...STAND_IN_RATES, MXN: undefined } }) });
  await convertFrom(code);
  expect(screen).toHavePathname('/');
  expect(stored('list')).toBeUndefined();
  if (message) expect(toast()).toHaveTextContent(message);
});

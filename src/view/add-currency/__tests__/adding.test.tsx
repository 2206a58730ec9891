import { fireEvent, screen, within } from 'expo-router/testing-library';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { CURRENCY_CODES } from '~/entity/currency';
import { byId, launch, press, rows, STARTER_ROWS, wait } from '~/test-utils/app';
import { stored } from '~/test-utils/disk';

async function search(query) {
  fireEvent.changeText(byId('search'), query);
  await wait();
}

test('a tapped result joins the end of the list and closes the modal', async () => {
  await launch();
  await press('open-add');
  await search(' PESO ');
  expect(screen.getAllByTestId(/^option-/)).toHaveLength(2);
  expect(byId('options').props.keyboardShouldPersistTaps).toBe('handled');
  await press('option-PHP');
  expect(screen).toHavePathname('/');
  expect(rows()).toBe(`${STARTER_ROWS} PHP`);
});

test('the base and listed currencies are checked and cannot be tapped', async () => {
  await launch({}, '/add');
  expect(byId('option-QAR')).toBeDisabled();
  expect(byId('option-AED')).toHaveAccessibleName('UAE dirham, AED, already on your list');
  expect(byId('option-CHF')).toBeEnabled();
});

test('a search with no result says so', async () => {
  await launch({}, '/add');
  await search('(.*');
  expect(screen.getByText('No currency matches')).toBeOnTheScreen();
});

test('the sixtieth currency can be added', async () => {
  await launch({ list: CURRENCY_CODES.slice(0, -1) }, '/add');
  await search('mxn');
  await press('option-MXN');
  expect(stored('list')).toEqual(CURRENCY_CODES);
});

test.each(['/add', '/settings'])(
  '%s, opened directly, leads back to the converter',
  async (path) => {
    await launch({}, path);
    await press('back');
    expect(byId('base-code')).toHaveTextContent('QAR');
  }
);

test('the results end above the keyboard', async () => {
  await launch({}, '/add');
  const avoiding = screen.UNSAFE_getByProps({ behavior: 'padding', automaticOffset: true });
  expect(within(avoiding).getByTestId('options')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(KeyboardProvider)).toContainElement(byId('options'));
});

import { screen } from 'expo-router/testing-library';
import { KeyboardProvider, useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { getAnimatedStyle, makeMutable } from 'react-native-reanimated';
import { CURRENCY_CODES, isCurrencyCode } from '~/entity/currency';
import { byId, launch, press, rows, search, STARTER_ROWS } from '~/test-utils/app';
import { stored } from '~/test-utils/disk';
import { spoken } from '~/test-utils/phone';
import { browseItems } from '~/widget/currency-picker/lib/pickerItems';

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
  await search('riyal');
  expect(byId('option-QAR')).toBeDisabled();
  expect(byId('option-SAR')).toHaveAccessibleName('Saudi riyal, SAR, Already on your list');
  expect(byId('option-SAR')).toHaveTextContent(/SAR · Already on your list/);
  expect(byId('option-YER')).toBeEnabled();
});

test('it opens on currencies that can be added, under a heading and by name', async () => {
  await launch({}, '/add');
  const shown = screen.getAllByTestId('cell').slice(0, 4);
  ['Middle East and North Africa', /Algerian dinar/, /Iraqi dinar/, /Jordanian dinar/].forEach(
    (text, index) => expect(shown[index]).toHaveTextContent(text)
  );
});

test('all 60 are there to browse, with those already listed last', () => {
  const items = browseItems({ own: [], taken: ['QAR', 'INR', 'AED'] }, 'taken', 'en');
  expect(items.filter(isCurrencyCode)).toHaveLength(60);
  expect(items.slice(0, 5)).toEqual(['gulf', 'BHD', 'KWD', 'OMR', 'SAR']);
  expect(items.slice(-4)).toEqual(['taken', 'INR', 'QAR', 'AED']);
});

test.each([
  ['Syria', 'Syria: its currency is not among the 60 that the app carries'],
  ['النيجر', 'Niger: its currency is not among the 60 that the app carries'],
  ['xyzzy', "Try the country's name"],
])('for "%s" it shows and speaks only what it knows, once', async (query, advice) => {
  await launch({}, '/add');
  await search(query);
  await search(`${query} `);
  expect(byId('options')).toHaveTextContent(`No currency matches${advice}`);
  expect(spoken()).toEqual([`No currency matches. ${advice}`]);
});

test('the keyboard stays down until the field is tapped', async () => {
  await launch({}, '/add');
  expect(byId('search').props.autoFocus).toBe(false);
});

test.each(['Phillippines', 'Manila airport'])(
  'for "%s" the peso is offered and spoken, and can be added',
  async (query) => {
    await launch({}, '/add');
    await search(query);
    expect(byId('options')).toHaveTextContent(/^No currency matchesDid you mean.*Philippine peso/);
    expect(spoken()).toEqual(['No currency matches. Did you mean Philippine peso']);
    await press('option-PHP');
    expect(rows()).toBe(`${STARTER_ROWS} PHP`);
  }
);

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
  useReanimatedKeyboardAnimation.mockReturnValue({ height: makeMutable(-300) });
  await launch({}, '/add');
  expect(getAnimatedStyle(byId('above-keyboard'))).toMatchObject({ paddingBottom: 300 });
  expect(byId('above-keyboard')).toContainElement(byId('options'));
  expect(screen.UNSAFE_getByType(KeyboardProvider)).toContainElement(byId('options'));
});

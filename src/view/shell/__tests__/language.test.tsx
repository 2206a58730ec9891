import { setStringAsync } from 'expo-clipboard';
import { LocaleProvider } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { HOUR } from '~/shared/consts/time';
import {
  byId,
  launch,
  press,
  relaunch,
  returnAfter,
  rows,
  search,
  STARTER_ROWS,
} from '~/test-utils/app';
import { stored } from '~/test-utils/disk';
import { holdRow, swipe, tapAt, tapRow, type } from '~/test-utils/fingers';
import { phone } from '~/test-utils/phone';

/** The direction that Yoga gives a view: its own, or its nearest ancestor's. */
const directionOf = (view) =>
  StyleSheet.flatten(view.props.style)?.direction ?? directionOf(view.parent);

const label = () => byId('open-settings').props.accessibilityLabel;

test.each([
  ['ar-QA', 'الإعدادات', 'rtl'],
  ['ar_QA', 'الإعدادات', 'rtl'],
  ['ur-PK', 'Settings', 'ltr'],
  ['fa-IR', 'Settings', 'ltr'],
  ['ur-PK,ar-QA,en-QA', 'الإعدادات', 'rtl'],
  ['fr-FR,en-GB,ar-QA', 'Settings', 'ltr'],
])('a phone in %s reads "%s", %s', async (languageTag, words, direction) => {
  phone.languageTag = languageTag;
  await launch();
  expect(label()).toBe(words);
  expect(directionOf(byId('row-AED'))).toBe(direction);
  expect(screen.UNSAFE_getByType(LocaleProvider).props.direction).toBe(direction);
});

test('the setting takes effect at once, loses nothing and outlasts a relaunch', async () => {
  await launch();
  await tapRow('AED');
  await type('12.');
  await press('open-settings');
  await press('language-ar');
  expect(screen.getByText('الإعدادات')).toBeOnTheScreen();
  await press('back');
  await type('5');
  expect(byId('base')).toHaveAccessibleName(
    'التحويل من درهم إماراتي، 12.5 درهم إماراتي، يعادل 12.39 ريال قطري'
  );
  await relaunch();
  expect(label()).toBe('الإعدادات');
  expect(rows()).toBe(STARTER_ROWS.replace('AED', 'QAR'));
});

test("System follows the phone's language on a return, and English ignores it", async () => {
  await launch();
  phone.languageTag = 'ar-QA';
  await returnAfter(HOUR);
  expect(label()).toBe('الإعدادات');
  await press('open-settings');
  await press('language-en');
  await press('back');
  expect(label()).toBe('Settings');
});

describe('in Arabic', () => {
  beforeEach(() => (phone.languageTag = 'ar-QA'));

  test('the keypad and the numbers do not mirror, and a sheet does', async () => {
    await launch();
    expect(
      ['key-1', 'base-amount', 'amount-AED', 'unit-AED'].map((id) => directionOf(byId(id)))
    ).toEqual(Array(4).fill('ltr'));
    expect(byId('amount-AED')).toHaveStyle({ textAlign: 'left', writingDirection: 'ltr' });
    await press('open-settings');
    await press('reset');
    expect(directionOf(byId('reset-confirm'))).toBe('rtl');
  });

  test('a swipe to the left removes nothing', async () => {
    await launch();
    await swipe('EUR', -200);
    expect(rows()).toBe(STARTER_ROWS);
  });

  test('words have a line height of 1.5', async () => {
    await launch();
    expect(screen.getByText('درهم إماراتي')).toHaveStyle({
      fontSize: 16,
      lineHeight: 24,
      textAlign: 'left',
    });
    expect(screen.getByText('ريال قطري')).toHaveStyle({ fontSize: 14, lineHeight: 21 });
  });

  test('a copy holds no invisible mark', async () => {
    await launch();
    await holdRow('INR');
    expect(setStringAsync).toHaveBeenCalledWith('2639.71');
  });

  test('English is searched too', async () => {
    await launch({}, '/add');
    await search('Philippines');
    expect(byId('option-PHP')).toHaveAccessibleName('بيزو فلبيني، PHP');
  });
});

test('a double tap on العربية is one tap, though the mirrored screen puts System under it', async () => {
  await launch({}, '/settings');
  const spot = { x: 320, y: 150 };
  await tapAt('language-ar', spot);
  await tapAt('language-system', spot);
  expect(stored('preferences').language).toBe('ar');
});

test('in Arabic, Undo and the home currencies go by name', async () => {
  phone.languageTag = 'ar-QA';
  await launch();
  await swipe('AED');
  expect(byId('undo-bar')).toHaveTextContent(/^تمت إزالة درهم إماراتي/);
  await press('open-settings');
  expect(byId('home-KWD')).toHaveTextContent('دينار كويتي');
});

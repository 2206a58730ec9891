import { screen, within } from 'expo-router/testing-library';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';
import { byId, launch, press, pull, wait, relaunch, rows, STARTER_ROWS } from '~/test-utils/app';
import { land, swipe, tapAt, tapRow, type } from '~/test-utils/fingers';
import { testInBothLanguages } from '~/test-utils/languages';
import { stored } from '~/test-utils/disk';
import { navigationBar, ticks } from '~/test-utils/nativeMocks';
import { SettingsPage } from '..';

function expectBarIcons(style) {
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe(style);
  expect(navigationBar.icons).toBe(Platform.OS === 'android' ? style : null);
}

testInBothLanguages(
  "check 12: Dark and red outlast a relaunch, and the system's bars follow",
  async () => {
    await launch({}, '/settings');
    expectBarIcons('dark');
    await press('theme-dark');
    await press('accent-red');
    await relaunch();
    expectBarIcons('light');
    await press('open-settings');
    expect(byId('theme-dark')).toBeChecked();
    expect(byId('accent-red')).toBeChecked();
    expect(byId('accent-maroon')).not.toBeChecked();
  }
);

test("a colour's or a theme's neighbour counts at once, since nothing has moved", async () => {
  await launch({}, '/settings');
  for (const choice of ['accent-red', 'accent-orange', 'theme-light', 'theme-dark'])
    await tapAt(choice);
  expect(stored('preferences')).toMatchObject({ accent: 'orange', theme: 'dark' });
});

test('with haptics off, nothing makes a haptic call', async () => {
  await launch({}, '/settings');
  await press('haptics');
  await press('back');
  await type('12C');
  await tapRow('AED');
  await swipe('SAR');
  expect(ticks()).toBe(0);
});

test('reset asks first, then restores the list and leaves the preferences', async () => {
  const preferences = { theme: 'dark', accent: 'teal', haptics: false };
  const converter = { baseCode: 'EUR', amountText: '7' };
  await launch({ preferences, converter, list: ['EUR', 'MXN'] }, '/settings');
  await press('reset');
  await press('reset-cancel');
  expect(stored('list')).toEqual(['EUR', 'MXN']);

  await press('reset');
  await press('reset-confirm');
  await relaunch();
  expect(byId('base')).toHaveAccessibleName('From Qatari riyal, 100 riyals');
  expect(rows()).toBe(STARTER_ROWS);
  expect(stored('preferences')).toEqual(preferences);
});

test("the question's grabber closes it when pulled far enough", async () => {
  await launch({}, '/settings');
  await press('reset');
  for (const [distance, buttons] of [
    [30, 1],
    [100, 0],
  ]) {
    const finger = await land('grabber', 195, 10);
    await finger.moveBy(0, distance);
    await finger.release();
    expect(screen.queryAllByTestId('reset-confirm')).toHaveLength(buttons);
  }
});

test('a message is drawn on the screen in front, whichever showed the last', async () => {
  await launch();
  await pull();
  await press('open-settings');
  await wait(4000);
  await press('reset');
  await press('reset-confirm');
  expect(
    within(screen.UNSAFE_getByType(SettingsPage)).getByTestId('toast', {
      includeHiddenElements: true,
    })
  ).toHaveTextContent(/List restored/);
});

test("it explains the gestures, and credits the rates in a user's words", async () => {
  await launch({}, '/settings');
  expect(screen.getAllByText(/^(Tap|Hold|Swipe) a row/)).toHaveLength(3);
  expect(screen.getByText(/Fawaz Ahmed/)).not.toHaveTextContent(/@|api\b/);
});

test('About says nothing of an offline copy, which a phone does not need', async () => {
  await launch({}, '/settings');
  await wait(1000);
  expect(screen.getByText(/No data is collected/)).toBeOnTheScreen();
  expect(screen.queryByText(/browser|offline/)).toBeNull();
});

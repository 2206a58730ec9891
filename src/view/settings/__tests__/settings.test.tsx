import { selectionAsync } from 'expo-haptics';
import { screen } from 'expo-router/testing-library';
import { StatusBar } from 'expo-status-bar';
import { byId, launch, press, relaunch, rows, STARTER_ROWS, swipe, type } from '~/test-utils/app';
import { stored } from '~/test-utils/disk';

test('check 12: Dark and red outlast a relaunch, and the status bar follows', async () => {
  await launch({}, '/settings');
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('dark');
  await press('theme-dark');
  await press('accent-red');
  await relaunch();
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  await press('open-settings');
  expect(byId('theme-dark')).toBeChecked();
  expect(byId('accent-red')).toBeChecked();
  expect(byId('accent-maroon')).not.toBeChecked();
});

test('with haptics off, nothing makes a haptic call', async () => {
  await launch({}, '/settings');
  await press('haptics');
  await press('back');
  await type('12C');
  await press('row-AED');
  await swipe('SAR');
  expect(selectionAsync).not.toHaveBeenCalled();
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

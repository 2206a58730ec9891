import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { CURRENCY_CODES } from '~/entity/currency';
import { SECOND } from '~/shared/consts/time';
import { byId, launch, press, returnAfter, rows, STARTER_ROWS, wait } from '~/test-utils/app';
import { stored } from '~/test-utils/disk';
import {
  landOnHandle,
  landOnRow,
  liftedRow,
  PAUSE,
  swipe,
  tapAt,
  tapRow,
  TOPS,
  type,
} from '~/test-utils/fingers';

const base = () => byId('base').props.accessibilityLabel;

describe('a touch that does nothing', () => {
  test.each([
    ['a swipe to the right', landOnRow, 150, 0],
    ['a short swipe', landOnRow, -40, 0],
    ['a scroll', landOnRow, -5, -120],
    ['a tap on the handle', landOnHandle, 0, 0],
  ])('%s', async (_, land, across, down) => {
    await launch();
    const finger = await land('EUR');
    await finger.moveBy(across, down);
    await wait(SECOND);
    await finger.lift();
    await wait(SECOND);
    expect([stored('list'), stored('converter'), liftedRow()]).toEqual([
      undefined,
      undefined,
      null,
    ]);
    expect(setStringAsync).not.toHaveBeenCalled();
  });

  test('a press that travels inside a button', async () => {
    await launch();
    await tapAt('open-add', { x: 290, y: 20 }, { x: 320, y: 20 });
    expect(screen).toHavePathname('/');
  });
});

test('a swiped row follows the finger', async () => {
  await launch();
  const finger = await landOnRow('EUR');
  await finger.moveBy(-80, 0);
  await wait();
  expect(liftedRow()).toHaveTextContent(/EUR/);
  expect(getAnimatedStyle(liftedRow()).transform[0].translateX).toBeCloseTo(-80);
});

describe('a drag', () => {
  const cells = () => screen.getAllByTestId('cell');

  test('restacks no cell, which on iOS would cancel it', async () => {
    await launch({ list: CURRENCY_CODES });
    const before = cells();
    const finger = await landOnHandle('AED');
    await finger.moveBy(0, 900);
    await wait(SECOND);
    expect(cells().every((cell, index) => cell === before[index])).toBe(true);
    expect(cells().filter(({ props }) => 'zIndex' in StyleSheet.flatten(props.style))).toEqual([]);
  });

  test.each([
    ['the system cancels it', (finger) => finger.cancel()],
    ['it never ends, and another finger lands', () => landOnRow('USD')],
    ['it never ends, and the user leaves', () => returnAfter(SECOND)],
  ])('puts its row back when %s', async (_, interrupt) => {
    await launch();
    const finger = await landOnHandle('AED');
    await finger.moveBy(0, 200);
    await wait();
    expect(liftedRow()).not.toBeNull();
    await interrupt(finger);
    expect(liftedRow()).toBeNull();
    expect(rows()).toBe(STARTER_ROWS);
  });
});

describe('a double tap is one tap', () => {
  test('on a row, while another row or a later tap counts', async () => {
    await launch();
    await tapRow('TRY');
    await type('450');
    await tapRow('GBP', 150);
    await tapRow('TRY', 0);
    expect(stored('converter').baseCode).toBe('GBP');
    await tapRow('AED');
    expect(base()).toMatch(/^From UAE dirham/);
    await tapRow('GBP');
    expect(base()).toMatch(/^From British pound/);
  });

  test('on Reset, whose question stays open', async () => {
    await launch({ list: ['QAR', 'MXN'] }, '/settings');
    const spot = { x: 180, y: 520 };
    await tapAt('reset', spot);
    await tapAt('reset-confirm', spot);
    expect(stored('list')).toEqual(['QAR', 'MXN']);
    await wait(PAUSE);
    await tapAt('reset-confirm', spot);
    expect(stored('list')).toHaveLength(15);
  });

  test("on the empty list's button, which opens the picker", async () => {
    await launch({ list: ['QAR'] });
    await tapAt('empty-add', { x: 195, y: 240 });
    await tapAt('option-SAR', { x: 200, y: 245 });
    expect(screen).toHavePathname('/add');
    expect(stored('list')).toEqual(['QAR']);
  });

  test('on a search result, which uncovers a key', async () => {
    await launch({ list: ['QAR'] });
    await press('open-add');
    await tapAt('option-SAR', { x: 46, y: TOPS.keys + 29 });
    await type('12');
    expect(base()).toBe('From Qatari riyal, 2 riyals');
  });
});

test('a tap for Undo that comes just after it vanishes swaps nothing', async () => {
  await launch();
  await swipe('THB');
  await wait(4 * SECOND);
  await tapRow('BHD');
  expect(base()).toMatch(/^From Qatari riyal/);
  await tapRow('BHD');
  expect(base()).toMatch(/^From Bahraini dinar/);
});

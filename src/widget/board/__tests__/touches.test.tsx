import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { Platform, StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { CURRENCY_CODES } from '~/entity/currency';
import { SECOND } from '~/shared/consts/time';
import { byId, launch, pull, returnAfter, rows, STARTER_ROWS, toast, wait } from '~/test-utils/app';
import { stored } from '~/test-utils/disk';
import {
  land,
  landOn,
  landOnHandle,
  landOnKey,
  landOnRow,
  liftedRow,
  PAUSE,
  swipe,
  tapAt,
  tapRow,
  type,
} from '~/test-utils/fingers';
import { testInBothLanguages } from '~/test-utils/languages';
import { phone, WINDOW } from '~/test-utils/phone';
import { SHEET_TOP, TOPS } from '~/test-utils/places';
import { stuckGestures } from '~/test-utils/recognisers';
import { scrolls } from '~/test-utils/touchScreen';

const base = () => byId('base').props['aria-label'];

describe('a touch that does nothing', () => {
  test.each([
    ['a swipe to the right', landOnRow, 150, 0],
    ['a short swipe', landOnRow, -40, 0],
    ['a scroll', landOnRow, -5, -120],
    ['a tap on the handle', landOnHandle, 0, 0],
  ])('%s', async (_, landOn, across, down) => {
    await launch();
    const finger = await landOn('EUR');
    await finger.moveBy(across, down);
    await wait(SECOND);
    await finger.release();
    await wait(SECOND);
    expect([stored('list'), stored('converter'), liftedRow()]).toEqual([
      undefined,
      undefined,
      null,
    ]);
    expect(setStringAsync).not.toHaveBeenCalled();
    expect(stuckGestures()).toEqual([]);
  });

  test('a press that travels inside a button', async () => {
    await launch();
    const finger = await landOn('open-add');
    await finger.moveBy(30, 0);
    await finger.release();
    expect(screen).toHavePathname('/');
  });

  test('a press that the system takes', async () => {
    await launch();
    await (await landOn('open-add')).cancel();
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

testInBothLanguages(
  'a flick removes a row where the same swipe, made slowly, does not',
  async (say) => {
    await launch();
    for (const [code, across, pause] of [
      ['AED', say(-60, 60), SECOND],
      ['SAR', say(60, -60), 0],
      ['KWD', say(-60, 60), 0],
    ]) {
      const finger = await landOnRow(code);
      await finger.moveBy(across, 0);
      await wait(pause);
      await finger.release();
      await wait(SECOND);
    }
    expect(rows()).toBe(STARTER_ROWS.replace('KWD ', ''));
  }
);

describe('a drag', () => {
  const cells = () => screen.getAllByTestId('cell');

  testInBothLanguages('lifts its row under a finger that rests on the handle', async () => {
    await launch();
    const finger = await landOnHandle('AED');
    await wait(600);
    expect(liftedRow()).toHaveTextContent(/AED/);
    await finger.moveBy(-20, 0);
    await finger.moveBy(0, 120);
    await finger.release();
    expect(rows()).toMatch(/^SAR KWD AED/);
    expect(setStringAsync).not.toHaveBeenCalled();
  });

  test('wins over the scroll on one fast move', async () => {
    await launch();
    const finger = await landOnHandle('AED');
    await finger.moveBy(0, 120, 1);
    await finger.release();
    expect([rows().slice(0, 11), scrolls]).toEqual(['SAR KWD AED', 0]);
  });

  testInBothLanguages(
    "is a scroll from the amount's last digits, and from the flag",
    async (say) => {
      await launch();
      for (const x of say([WINDOW.width - 50, 22], [50, WINDOW.width - 22])) {
        const finger = await landOnRow('AED', x);
        await finger.moveBy(0, 120);
        await finger.release();
      }
      expect([stored('list'), scrolls]).toEqual([undefined, 2]);
    }
  );

  test('is a scroll from below the last handle', async () => {
    await launch({ list: ['QAR', 'AED'] });
    const finger = await land('rows', WINDOW.width - 22, 200);
    await finger.moveBy(0, 120);
    expect(scrolls).toBe(1);
  });

  test('keeps its resting row while another finger tries to scroll', async () => {
    await launch();
    await landOnHandle('AED');
    await wait(600);
    await (await landOnRow('USD')).moveBy(0, -100);
    expect(liftedRow()).toHaveTextContent(/AED/);
  });

  test('goes on when another finger brushes a row', async () => {
    await launch();
    const finger = await landOnHandle('AED');
    await finger.moveBy(0, 60);
    const other = await landOnRow('USD');
    await other.moveBy(-5, 5);
    await other.release();
    await finger.moveBy(0, 60);
    await finger.release();
    await wait();
    expect(rows()).toMatch(/^SAR KWD AED/);
    expect(base()).toMatch(/^From Qatari riyal/);
  });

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
    [
      'it never ends, and a new touch begins',
      (finger) => finger.vanish().then(() => landOnRow('USD')),
    ],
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

  test('on a search result, which uncovers a key, though an iOS sheet counts from its own corner', async () => {
    await launch({ list: ['QAR'] });
    await tapAt('open-add', { x: 320, y: 20 });
    await tapAt('option-SAR', { x: 46, y: TOPS.keys + 29 });
    await type('12');
    expect(base()).toBe('From Qatari riyal, 2 riyals');
  });
});

test('what was already in view beside a tapped row counts at once', async () => {
  // In this window the eighth row reaches under the keys.
  phone.listHeight = TOPS.keys - TOPS.rows;
  await launch();
  await (await landOnRow('EUR', 46, 0.99)).release();
  await (await landOnRow('GBP', 46, 0.01)).release();
  await (await landOnKey('key-1', 0)).release();
  await wait();
  expect(base()).toMatch(/^From British pound, 1 British pound/);
});

test('a key beside Undo counts at once', async () => {
  await launch();
  await swipe('AED');
  await tapAt('undo', { x: 46, y: TOPS.keys - 10 });
  await (await landOnKey('key-1', 0)).release();
  expect(byId('base-amount')).toHaveTextContent('1');
});

test('Undo stays while a finger is on it', async () => {
  await launch();
  await swipe('AED');
  await wait(3.8 * SECOND);
  const finger = await landOn('undo');
  await wait(10 * SECOND);
  await finger.release();
  await wait();
  expect(rows()).toBe(STARTER_ROWS);
});

test('a touch dismisses a toast, and its second half misses the row beneath', async () => {
  await launch();
  await pull();
  await tapAt('toast', { x: 195, y: 360 });
  await tapRow('BHD');
  expect([toast(), stored('converter')]).toEqual([null, undefined]);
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

test('Undo guards nothing as it expires under another screen', async () => {
  await launch({ list: ['QAR', 'AED'] });
  await swipe('AED');
  await wait(3.8 * SECOND);
  await tapAt('open-add');
  await wait(200);
  expect(screen.queryByTestId('undo', { includeHiddenElements: true })).toBeNull();
  await tapAt('option-SAR', { x: 195, y: 360 });
  expect(stored('list')).toEqual(['QAR', 'SAR']);
});

test('a double tap on a toast in the Add sheet misses the currency beneath', async () => {
  await launch({ list: ['QAR'] });
  await pull();
  await tapAt('open-add');
  const toastsFoot = { x: 195, y: 380 + (Platform.OS === 'ios' ? SHEET_TOP : 0) };
  await tapAt('toast', toastsFoot);
  await tapAt('option-SAR', toastsFoot);
  expect([toast(), stored('list')]).toEqual([null, ['QAR']]);
});

test("a second tap's guard has its own full time", async () => {
  await launch();
  await tapRow('AED', 300);
  await tapRow('USD', 300);
  await tapRow('AED');
  expect(base()).toMatch(/^From US dollar/);
});

test('a key between two taps on one spot shows that the second is meant', async () => {
  await launch();
  await tapRow('AED', 50);
  await type('5');
  await tapRow('QAR');
  expect(base()).toMatch(/^From Qatari riyal, 4.96/);
});

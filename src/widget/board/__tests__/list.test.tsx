import { setStringAsync } from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { SECOND } from '~/shared/consts/time';
import {
  add,
  byId,
  launch,
  press,
  pull,
  relaunch,
  rows,
  STARTER_ROWS,
  toast,
  wait,
} from '~/test-utils/app';
import { drag, hold, holdRow, swipe } from '~/test-utils/fingers';
import { testInBothLanguages } from '~/test-utils/languages';
import { spoken } from '~/test-utils/phone';

async function runAction(testId, actionName) {
  fireEvent(byId(testId), 'accessibilityAction', { nativeEvent: { actionName } });
  await wait();
}

testInBothLanguages('check 9: a swiped row goes, and Undo puts it back where it was', async () => {
  await launch();
  await swipe('EUR');
  expect(rows()).toBe(STARTER_ROWS.replace('EUR ', ''));
  await press('undo');
  expect(rows()).toBe(STARTER_ROWS);
});

testInBothLanguages(
  'check 10: a row dragged to the top is still there after a restart',
  async () => {
    await launch();
    await drag('GBP', -7 * 60);
    await relaunch();
    expect(rows()).toBe(`GBP ${STARTER_ROWS.replace('GBP ', '')}`);
  }
);

testInBothLanguages(
  'check 11: a long press copies the number without grouping, and a toast confirms',
  async (say) => {
    await launch();
    await holdRow('INR');
    expect(setStringAsync).toHaveBeenCalledWith('2639.71');
    expect(toast()).toHaveTextContent(say(/Copied 2639.71 INR$/, /تم نسخ 2639.71 روبية هندية$/));
    expect(byId('base-code')).toHaveTextContent('QAR');
    await hold('base-line');
    expect(setStringAsync).toHaveBeenLastCalledWith('100');
  }
);

test.each([
  ['declines', async () => false],
  ['throws', () => Promise.reject(new Error('No clipboard'))],
])('the toast says so when the clipboard %s', async (_, failure) => {
  await launch();
  setStringAsync.mockImplementationOnce(failure);
  await holdRow('AED');
  expect(toast()).toHaveTextContent(/Couldn't copy/);
});

test('Undo lasts four seconds from the latest removal, whatever toast comes by', async () => {
  await launch();
  await swipe('AED');
  await wait(3 * SECOND);
  await swipe('SAR');
  await pull();
  await wait(3.8 * SECOND);
  expect(byId('undo')).toBeOnTheScreen();
  await wait(0.2 * SECOND);
  expect(screen.queryByTestId('undo')).toBeNull();
});

test('the Undo bar goes when its currency is added again', async () => {
  await launch();
  await swipe('KWD');
  await add('KWD');
  expect(screen.queryByText('KWD removed')).toBeNull();
});

test('removing every row gives the prompt, also after a restart', async () => {
  await launch();
  for (const code of STARTER_ROWS.split(' ')) await swipe(code);
  await relaunch();
  expect(rows()).toBe('');
  expect(byId('base-code')).toHaveTextContent('QAR');
  expect(screen.getByText('Add currencies to compare')).toBeOnTheScreen();
  await press('empty-add');
  expect(screen).toHavePathname('/add');
});

test('a screen reader can move, copy and remove a row', async () => {
  await launch({ list: ['QAR', 'AED', 'SAR', 'KWD'] });
  const labels = byId('row-SAR').props.accessibilityActions.flatMap(({ label }) => label ?? []);
  expect(labels).toEqual(['Remove', 'Move up', 'Move down', 'Copy']);

  await runAction('row-SAR', 'moveUp');
  await runAction('row-SAR', 'moveUp');
  expect(rows()).toBe('SAR AED KWD');
  await runAction('row-AED', 'moveDown');
  expect(rows()).toBe('SAR KWD AED');
  expect(spoken().at(-1)).toBe('UAE dirham is 3 of 3');
  await wait();
  const [focused] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect(focused.props.testID).toBe('row-AED');
  await runAction('row-KWD', 'copy');
  expect(setStringAsync).toHaveBeenCalledWith('8.434');
  await runAction('row-KWD', 'remove');
  expect(rows()).toBe('SAR AED');
});

test("a screen reader's activation swaps a row", async () => {
  await launch();
  await press('row-KWD');
  expect(byId('base-code')).toHaveTextContent('KWD');
});

test('no change of focus can cut off "removed", "added" or the result of a refresh', async () => {
  await launch();
  await swipe('AED');
  await add('AED');
  await wait(SECOND);
  await pull();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(
    ['UAE dirham removed. Undo is available', 'UAE dirham added', 'Rates updated'].map((words) => [
      words,
      { priority: 'high' },
    ])
  );
});

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { snapshotAt } from '~/mocks/records';
import { keyIds } from '~/mocks/keyIds';
import { drain, shiftClock } from './clock';
import { store } from './disk';
import { wipeMemory } from './memory';
import { setAppState } from './phone';

const TWO_FRAMES = 34;

/** How far the clock moves between the start of a launch and its look at the rates' age. */
export const LAUNCH_TIME = 2 * TWO_FRAMES;

/** Lets time pass on screen, then lets what it started finish. */
export const wait = (span = TWO_FRAMES) =>
  act(async () => {
    await drain();
    jest.advanceTimersByTime(span);
    await drain();
  });

async function start(initialUrl = '/') {
  renderRouter('./src/app', { initialUrl });
  // The records are read, then the first frame is painted, then the refresh starts.
  for (let stage = 0; stage < 3; stage++) await wait();
}

/** Opens the whole app. Unless a test says otherwise, the stored rates are fresh. */
export function launch(records = {}, initialUrl) {
  store({ snapshot: snapshotAt(Date.now()), ...records });
  return start(initialUrl);
}

export function relaunch() {
  screen.unmount();
  wipeMemory();
  return start();
}

export async function returnAfter(span) {
  act(() => setAppState('background'));
  shiftClock(span);
  act(() => setAppState('active'));
  await wait();
}

export const byId = (testId) => screen.getByTestId(testId);

export async function press(testId) {
  fireEvent.press(byId(testId), { nativeEvent: {} });
  await wait();
}

export const gesture = (testId, events) =>
  act(() => fireGestureHandler(getByGestureTestId(testId), events));

export async function type(keys) {
  for (const id of keyIds(keys)) gesture(id);
  await wait();
}

async function pan(testId, to) {
  const from = { absoluteX: 0, absoluteY: 0, velocityX: 0 };
  const end = { ...from, ...to };
  gesture(testId, [
    { state: State.BEGAN, ...from },
    { state: State.ACTIVE, ...from },
    { state: State.ACTIVE, ...end },
    { state: State.END, ...end },
  ]);
  await wait();
}

export const swipe = (code, distance = 200) => pan(`swipe-${code}`, { absoluteX: -distance });

export const drag = (code, distance) => pan(`drag-${code}`, { absoluteY: distance });

export async function pull() {
  act(() => void screen.UNSAFE_getByProps({ refreshing: false }).props.onRefresh());
  await wait();
}

export const toast = () => screen.queryByTestId('toast', { includeHiddenElements: true });

/** The rows' codes from top to bottom, by where their cells are placed. */
export function rows() {
  const topOf = (node) =>
    [node.props.style].flat(3).find((style) => style?.top >= 0)?.top ?? topOf(node.parent);
  return screen
    .queryAllByTestId(/^row-/)
    .sort((first, second) => topOf(first) - topOf(second))
    .map((row) => row.props.testID.slice(4))
    .join(' ');
}

export const STARTER_ROWS = 'AED SAR KWD BHD OMR USD EUR GBP INR PKR EGP TRY JPY THB';

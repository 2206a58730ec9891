import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform, RefreshControl, StyleSheet } from 'react-native';
import { snapshotAt } from '~/mocks/records';
import { beginLaunch } from '~/view/shell';
import { drain, shiftClock } from './clock';
import { store } from './disk';
import { wipeMemory } from './memory';
import { restartNetInfo } from './netInfo';
import { setAppState } from './phone';
import { viewsHolding } from './tree';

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
  // A new process would run the root layout's module again.
  beginLaunch();
  renderRouter('./src/app', { initialUrl });
  // The records are read, then the first frame is painted, then the refresh starts.
  for (let stage = 0; stage < 3; stage++) await wait();
}

/** Opens the whole app. Unless a test says otherwise, the stored rates are fresh. */
export function launch(records = {}, initialUrl) {
  wipeMemory();
  store({ snapshot: snapshotAt(Date.now()), ...records });
  return start(initialUrl);
}

export function relaunch() {
  screen.unmount();
  wipeMemory();
  restartNetInfo();
  return start();
}

export async function returnAfter(span) {
  act(() => setAppState('background'));
  shiftClock(span);
  act(() => setAppState('active'));
  await wait();
}

export const byId = (testId) => screen.getByTestId(testId);

/** A screen reader's press, which has no place on the screen. */
export async function press(testId) {
  const button = viewsHolding(byId(testId)).find(({ props }) => props.role);
  const { onAccessibilityTap, onAccessibilityAction, onClick } = button.props;
  act(() => {
    if (onClick) onClick({ nativeEvent: {} });
    else if (Platform.OS === 'ios') onAccessibilityTap();
    else onAccessibilityAction({ nativeEvent: { actionName: 'activate' } });
  });
  await wait();
}

export async function search(query) {
  fireEvent.changeText(byId('search'), query);
  await wait();
}

export async function add(code) {
  await press('open-add');
  await search(code);
  await press(`option-${code}`);
}

const pullControl = () => screen.UNSAFE_getByType(RefreshControl);

export const isSpinning = () => pullControl().props.refreshing;

export async function pull() {
  act(() => pullControl().children[0].props.onRefresh());
  await wait();
}

export const toast = () => screen.queryByTestId('toast', { includeHiddenElements: true });

/** The style of the list's cell that holds a view. */
export const cellOf = (node) =>
  node.props.testID === 'cell' ? StyleSheet.flatten(node.props.style) : cellOf(node.parent);

/** The rows' codes from top to bottom, by where their cells are placed. */
export function rows() {
  return screen
    .queryAllByTestId(/^row-/)
    .sort((first, second) => cellOf(first).top - cellOf(second).top)
    .map((row) => row.props.testID.slice(4))
    .join(' ');
}

export const STARTER_ROWS = 'AED SAR KWD BHD OMR USD EUR GBP INR PKR EGP TRY JPY THB';

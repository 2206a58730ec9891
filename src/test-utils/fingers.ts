import { act, screen, within } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { keyIds } from '~/mocks/keyIds';
import { cellOf, wait } from './app';
import { phone, ROW_HEIGHT, WINDOW } from './phone';
import { TOPS } from './places';
import { touch } from './touchScreen';

/** Long enough that a tap in the same spot is not half of a double tap. */
export const PAUSE = 400;

const isMirrored = () => phone.languageTag.startsWith('ar');

/** A finger also finds what is hidden from screen readers, such as a toast. */
const byId = (testId) => screen.getByTestId(testId, { includeHiddenElements: testId === 'toast' });

async function run(step) {
  await act(async () => void step());
}

async function landOnView(view, spot) {
  let finger;
  await run(() => (finger = touch(view, spot, TOPS[view.props.testID])));
  return {
    /** In small steps, as gestures are told apart by how they start. */
    async moveBy(across, down, steps = 50) {
      for (let step = 0; step < steps; step++)
        act(() => finger.moveBy(across / steps, down / steps));
      await run(() => {});
    },
    release: () => run(finger.release),
    cancel: () => run(finger.cancel),
    vanish: () => run(finger.vanish),
  };
}

/** A finger on any view, at a spot in the window. */
export const landOn = (testId, spot = { x: 200, y: 100 }) => landOnView(byId(testId), spot);

/** The same, at a place that counts from the corner of a view with a gesture. */
export const land = (areaId, x, y) => landOn(areaId, { x, y: TOPS[areaId] + y });

export function landOnKey(testId, share = 0.5, keys = byId('keys')) {
  const key = within(keys).getByTestId(testId, { includeHiddenElements: true });
  const { left, top, width, height } = StyleSheet.flatten(key.props.style);
  return landOnView(keys, { x: left + width / 2, y: TOPS.keys + top + height * share });
}

export const landOnRow = (code, x = WINDOW.width / 2, share = 0.5) =>
  land('rows', x, cellOf(byId(`row-${code}`)).top + ROW_HEIGHT * share);

export const landOnHandle = (code) => landOnRow(code, isMirrored() ? 22 : WINDOW.width - 22);

/** No Next is half of a double tap. */
export async function type(spelt) {
  // Finding a view takes longer than a key does.
  const keys = spelt && byId('keys');
  for (const id of keyIds(spelt)) {
    if (id === 'key-next') await wait(PAUSE);
    await (await landOnKey(id, 0.5, keys)).release();
  }
  await wait();
}

export async function tapRow(code, pause = PAUSE) {
  await (await landOnRow(code)).release();
  await wait(pause);
}

export async function holdRow(code) {
  const finger = await landOnRow(code);
  await wait(600);
  await finger.release();
}

async function slide(landing, across, down) {
  const finger = await landing;
  await finger.moveBy(across, down);
  await finger.release();
  await wait();
}

export const swipe = (code, across = isMirrored() ? 200 : -200) =>
  slide(landOnRow(code), across, 0);

export const drag = (code, down) => slide(landOnHandle(code), 0, down);

export async function tapAt(testId, spot) {
  await (await landOn(testId, spot)).release();
  await wait();
}

export async function hold(testId) {
  const finger = await landOn(testId);
  await wait(600);
  await finger.release();
  await wait();
}

export const liftedRow = () => screen.queryByTestId('lifted-row', { includeHiddenElements: true });

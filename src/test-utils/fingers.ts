import { act, fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { keyIds } from '~/mocks/keyIds';
import { byId, cellOf, wait } from './app';
import { phone, ROW_HEIGHT, WINDOW } from './phone';
import { recognise } from './recognisers';

/** Where the views with gestures start in the window. */
export const TOPS = { rows: 150, keys: 600, grabber: 600 };

/** Long enough that a tap in the same spot is not half of a double tap. */
export const PAUSE = 400;

const isMirrored = () => phone.languageTag.startsWith('ar');

let fingers = 0;

const run = (step) => act(async () => void step());

export async function land(areaId, x, y) {
  let touch;
  const place = { id: fingers++, x, y, top: TOPS[areaId], scrollsList: areaId === 'rows' };
  await run(() => (touch = recognise(byId(areaId), place)));
  return {
    /** In small steps, as gestures are told apart by how they start. */
    async moveBy(across, down, steps = 50) {
      for (let step = 0; step < steps; step++)
        act(() => touch.moveBy(across / steps, down / steps));
      await run(() => {});
    },
    release: () => run(touch.release),
    cancel: () => run(touch.cancel),
    vanish: touch.vanish,
  };
}

export function landOnKey(testId, share = 0.5) {
  const { left, top, width, height } = StyleSheet.flatten(byId(testId).props.style);
  return land('keys', left + width / 2, top + height * share);
}

export const landOnRow = (code, x = WINDOW.width / 2, share = 0.5) =>
  land('rows', x, cellOf(byId(`row-${code}`)).top + ROW_HEIGHT * share);

export const landOnHandle = (code) => landOnRow(code, isMirrored() ? 22 : WINDOW.width - 22);

export async function type(keys) {
  for (const id of keyIds(keys)) await (await landOnKey(id)).release();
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

/** A finger's press of a Touchable, which unlike a screen reader's has a place. */
export async function tapAt(testId, from, to = from) {
  fireEvent(byId(testId), 'pressIn', { nativeEvent: { pageX: from.x, pageY: from.y } });
  fireEvent.press(byId(testId), { nativeEvent: { pageX: to.x, pageY: to.y }, preventDefault() {} });
  await wait();
}

/** A finger on a HoldArea, which takes its touches as the responder. */
export async function landOnArea(testId, spot = { x: 200, y: 100 }) {
  const send = (name, { x = 0, y = 0, identifier = 0 } = {}) =>
    run(() =>
      fireEvent(byId(testId), name, {
        nativeEvent: { identifier, pageX: spot.x + x, pageY: spot.y + y },
      })
    );
  await send('responderGrant');
  return {
    moveBy: (x, y, identifier) => send('responderMove', { x, y, identifier }),
    release: () => send('responderRelease'),
    /** One of several fingers lifts. */
    end: (identifier) => send('responderEnd', { identifier }),
    cancel: () => send('responderTerminate'),
  };
}

export async function holdArea(testId) {
  const finger = await landOnArea(testId);
  await wait(600);
  await finger.release();
  await wait();
}

export const liftedRow = () => screen.queryByTestId('lifted-row', { includeHiddenElements: true });

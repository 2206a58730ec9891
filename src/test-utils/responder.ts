// Stands in for React Native's own touches: RCTSurfaceTouchHandler and JSTouchDispatcher, which make
// them, and ResponderEventPlugin, which hands them to views. Pressability runs for real.
import { Platform } from 'react-native';
import { SHEET_TOP, WINDOW_CORNER } from './places';
import { pathOf, propsOf, viewsHolding } from './tree';

const IS_IOS = Platform.OS === 'ios';

/** The fingers that are down, by identifier. */
const touches = new Map();
let responder = null;

export function resetResponder() {
  touches.clear();
  responder = null;
}

const isInSheet = (view) =>
  IS_IOS && pathOf(view).some(({ props }) => props.stackPresentation === 'modal');

/** In a sheet the page starts at the sheet's corner, and only iOS says where the screen's is. */
function nativeTouch({ id, path, spot: { x, y }, pageTop }) {
  const onScreen = IS_IOS ? { x: x + WINDOW_CORNER.x, y: y + WINDOW_CORNER.y } : { x: 0, y: 0 };
  const place = { pageX: x, pageY: y - pageTop, screenX: onScreen.x, screenY: onScreen.y };
  return { identifier: id, target: path[0], timestamp: Date.now(), ...place };
}

function eventFor(finger) {
  const changed = nativeTouch(finger);
  const all = [...touches.values()].map(nativeTouch);
  return {
    nativeEvent: { ...changed, changedTouches: [changed], touches: all },
    currentTarget: { measure() {} },
    persist() {},
    preventDefault() {},
  };
}

const send = (view, name, event) => view && propsOf(view)[name]?.(event);

const bubble = ({ path }, name, event) => path.forEach((view) => send(view, name, event));

/** The views that hold the touch are asked from the outside in, and then from the inside out. */
function findResponder({ path }, event) {
  const wants = (name) => (view) => send(view, name, event);
  return (
    [...path].reverse().find(wants('onStartShouldSetResponderCapture')) ??
    path.find(wants('onStartShouldSetResponder'))
  );
}

function end(finger, isCancelled) {
  if (!touches.delete(finger.id)) return;
  const event = eventFor(finger);
  // A lift and a cancelling both begin with this.
  send(responder, 'onResponderEnd', event);
  const isStillHeld = [...touches.values()].some(({ path }) => path.includes(responder));
  if (isCancelled || !isStillHeld) {
    send(responder, isCancelled ? 'onResponderTerminate' : 'onResponderRelease', event);
    responder = null;
  }
  bubble(finger, isCancelled ? 'onTouchCancel' : 'onTouchEnd', event);
}

/** A scroll, or a gesture that activates, takes every touch from React Native. */
export const cancelTouches = () => [...touches.values()].forEach((finger) => end(finger, true));

/** One finger, from its landing on a view at a spot in the window. */
export function respond(view, id, spot) {
  const [first] = touches.values();
  // Android gives every later finger the first one's target.
  const path = first && !IS_IOS ? first.path : viewsHolding(view);
  const finger = { id, path, spot, pageTop: isInSheet(view) ? SHEET_TOP : 0 };
  touches.set(id, finger);

  const landing = eventFor(finger);
  if (!responder) {
    responder = findResponder(finger, landing);
    send(responder, 'onResponderGrant', landing);
  }
  send(responder, 'onResponderStart', landing);
  bubble(finger, 'onTouchStart', landing);

  return {
    moveTo(next) {
      if (touches.get(id) !== finger) return;
      finger.spot = next;
      send(responder, 'onResponderMove', eventFor(finger));
      bubble(finger, 'onTouchMove', eventFor(finger));
    },
    release: () => touches.get(id) === finger && end(finger, false),
    cancel: () => touches.get(id) === finger && end(finger, true),
  };
}

import { Platform } from 'react-native';
import { GestureDetector, GestureHandlerRootView, PointerType } from 'react-native-gesture-handler';
import { onUiThread } from './uiThread';

const ancestorOf = (node, type) =>
  !node || node.type === type ? node : ancestorOf(node.parent, type);

// Android reports a second finger as of the type "other", which JavaScript's table calls KEY.
const POINTER_TYPE = Platform.OS === 'android' ? PointerType.KEY : PointerType.TOUCH;

const SCROLL_SLOP = 10;

/** The fingers on each detector's view, and the state of each of its gestures. */
const sessions = new Map();

/** How often a list's own scroll has taken a touch. */
export let scrolls = 0;

export function resetRecognisers() {
  sessions.clear();
  scrolls = 0;
}

/** The gestures left open with no finger down, which on iOS hear no more touches. */
export const stuckGestures = () =>
  [...sessions.values()].flatMap(({ touches, states }) => (touches.size ? [] : [...states]));

function call(gesture, callback, ...values) {
  const { config, handlers } = gesture;
  const isOnUiThread = !config.runOnJS && !handlers.isWorklet.includes(false);
  if (handlers[callback])
    (isOnUiThread ? onUiThread(handlers[callback]) : handlers[callback])(...values);
}

/** One view's native recognisers. Each keeps its gesture's own settings and relations. */
function createSession(detector) {
  const [touches, states] = [new Map(), new Map()];
  let gestures = [];
  const open = () => gestures.filter(({ handlerTag }) => states.has(handlerTag));
  const isActive = ({ handlerTag }) => states.get(handlerTag) === 'active';

  function report(gesture, callback, changedTouches) {
    const event = { changedTouches, numberOfTouches: touches.size, pointerType: POINTER_TYPE };
    call(gesture, callback, event, {
      activate: () => activate(gesture),
      fail: () => states.delete(gesture.handlerTag),
    });
  }

  /** A manual gesture alone has to end itself. */
  function finish(gesture, touch, isReleased) {
    if (isActive(gesture)) call(gesture, 'onEnd', touch, isReleased);
    if (gesture.handlerName !== 'ManualGestureHandler') states.delete(gesture.handlerTag);
  }

  function cancel(cancelled = open(), changedTouches = [...touches.values()]) {
    for (const gesture of cancelled) {
      report(gesture, 'onTouchesCancelled', changedTouches);
      finish(gesture, changedTouches[0], false);
    }
  }

  // A composition says which of its gestures run together. Any other is a rival.
  function activate(gesture) {
    states.set(gesture.handlerTag, 'active');
    const isRival = (other) =>
      other !== gesture && !gesture.config.simultaneousWith?.includes(other);
    cancel(open().filter(isRival));
  }

  return {
    touches,
    states,
    cancel,
    isClaimed: () => open().some(isActive),
    down(touch) {
      if (touches.size === 0 && states.size === 0) {
        gestures = detector.props.gesture.toGestureArray();
        gestures.forEach(({ handlerTag }) => states.set(handlerTag, 'began'));
      }
      touches.set(touch.id, touch);
      open().forEach((gesture) => report(gesture, 'onTouchesDown', [touch]));
    },
    move(touch) {
      touches.set(touch.id, touch);
      for (const gesture of open()) {
        report(gesture, 'onTouchesMove', [touch]);
        if (!isActive(gesture) && touch.translationY > gesture.config.activeOffsetYEnd)
          activate(gesture);
        if (isActive(gesture)) call(gesture, 'onUpdate', touch);
      }
    },
    up(touch) {
      touches.delete(touch.id);
      open().forEach((gesture) => report(gesture, 'onTouchesUp', [touch]));
      if (touches.size === 0) open().forEach((gesture) => finish(gesture, touch, true));
    },
  };
}

function takeTouches(session) {
  session.cancel();
  session.touches.clear();
}

/** Stands in for Gesture Handler's recognisers, and a list's scroll, during one touch on a view. */
export function recognise(view, { id, x, y, top, scrollsList }) {
  const detector = ancestorOf(view, GestureDetector);
  if (!ancestorOf(detector, GestureHandlerRootView))
    throw new Error('No gesture root: a phone recognises nothing');
  if (!sessions.has(detector)) sessions.set(detector, createSession(detector));
  const session = sessions.get(detector);

  let [dx, dy] = [0, 0];
  const touch = () => ({
    id,
    x: x + dx,
    y: y + dy,
    absoluteX: x + dx,
    absoluteY: top + y + dy,
    translationY: dy,
  });
  const isDown = () => session.touches.has(id);

  /** On Android a scroll cancels every gesture in the window. */
  function scrollIfFree() {
    if (!scrollsList || !isDown() || session.isClaimed() || Math.abs(dy) <= SCROLL_SLOP) return;
    scrolls += 1;
    (Platform.OS === 'android' ? [...sessions.values()] : [session]).forEach(takeTouches);
  }

  session.down(touch());

  return {
    moveBy(across, down) {
      [dx, dy] = [dx + across, dy + down];
      // iOS promises no order, so the scroll is shown each move first.
      if (Platform.OS === 'ios') scrollIfFree();
      if (isDown()) session.move(touch());
      scrollIfFree();
    },
    release: () => isDown() && session.up(touch()),
    cancel: () => takeTouches(session),
    /** The recogniser starts afresh without a word, as iOS's can. */
    vanish: () => sessions.delete(detector),
  };
}

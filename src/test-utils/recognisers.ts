import { Platform } from 'react-native';
import { GestureDetector, GestureHandlerRootView, PointerType } from 'react-native-gesture-handler';
import { onUiThread } from './uiThread';

const ancestorOf = (node, type) =>
  !node || node.type === type ? node : ancestorOf(node.parent, type);

// Android reports a second finger as of the type "other", which JavaScript's table calls KEY.
const POINTER_TYPE = Platform.OS === 'android' ? PointerType.KEY : PointerType.TOUCH;

const isBeyond = (distance, start = -Infinity, end = Infinity) =>
  distance < start || distance > end;

function startsWithin({ hitSlop }, x, width) {
  if (!hitSlop) return true;
  return 'left' in hitSlop ? x <= hitSlop.width : x >= width - hitSlop.width;
}

function call(gesture, callback, ...values) {
  const { config, handlers } = gesture;
  const isOnUiThread = !config.runOnJS && !handlers.isWorklet.includes(false);
  if (handlers[callback])
    (isOnUiThread ? onUiThread(handlers[callback]) : handlers[callback])(...values);
}

/**
 * Stands in for Gesture Handler's native recognisers during one touch on a view: it applies each
 * gesture's own settings, and the first to be recognised cancels the rest.
 */
export function recognise(view, { id, x, y, top, width }) {
  const detector = ancestorOf(view, GestureDetector);
  if (!ancestorOf(detector, GestureHandlerRootView))
    throw new Error('No gesture root: a phone recognises nothing');

  let open = detector.props.gesture
    .toGestureArray()
    .filter(({ config }) => startsWithin(config, x, width));
  let active;
  let [dx, dy] = [0, 0];
  const is = (kind) => (gesture) => gesture.handlerName === `${kind}GestureHandler`;
  const event = () => ({
    id,
    x: x + dx,
    y: y + dy,
    absoluteX: x + dx,
    absoluteY: top + y + dy,
    translationY: dy,
    velocityX: 0,
    pointerType: POINTER_TYPE,
  });

  function report(callback, numberOfTouches) {
    const touches = { changedTouches: [event()], numberOfTouches, pointerType: POINTER_TYPE };
    open.forEach((gesture) => call(gesture, callback, touches, { fail() {} }));
  }

  function finish(gestures, isSuccess = false) {
    open = open.filter((gesture) => !gestures.includes(gesture));
    for (const gesture of gestures) {
      if (gesture === active) call(gesture, 'onEnd', event(), isSuccess);
      call(gesture, 'onFinalize', event(), isSuccess && gesture === active);
    }
  }

  function activate(gesture) {
    if (active || !gesture) return;
    active = gesture;
    finish(open.filter((other) => other !== gesture));
    call(gesture, 'onStart', event());
  }

  const fails = ({ config }) =>
    Math.hypot(dx, dy) > (config.maxDist ?? Infinity) ||
    isBeyond(dx, config.failOffsetXStart, config.failOffsetXEnd) ||
    isBeyond(dy, config.failOffsetYStart, config.failOffsetYEnd);

  const pans = ({ config }) =>
    isBeyond(dx, config.activeOffsetXStart, config.activeOffsetXEnd) ||
    isBeyond(dy, config.activeOffsetYStart, config.activeOffsetYEnd);

  open.forEach((gesture) => call(gesture, 'onBegin', event()));
  report('onTouchesDown', 1);
  const holding = setTimeout(() => activate(open.find(is('LongPress'))), 500);

  return {
    moveBy(across, down) {
      [dx, dy] = [dx + across, dy + down];
      report('onTouchesMove', 1);
      if (!active) finish(open.filter(fails));
      activate(open.find(pans));
      if (active) call(active, 'onUpdate', event());
    },
    lift() {
      clearTimeout(holding);
      report('onTouchesUp', 0);
      activate(open.find(is('Tap')));
      finish(open, true);
    },
    cancel() {
      clearTimeout(holding);
      report('onTouchesCancelled', 0);
      finish(open);
    },
  };
}

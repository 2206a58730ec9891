// Stands in for Gesture Handler's native recognisers. The app puts one gesture on a view.
import { Platform } from 'react-native';
import { GestureDetector, GestureHandlerRootView, PointerType } from 'react-native-gesture-handler';
import { cancelTouches } from './responder';
import { pathOf, propsOf } from './tree';
import { onUiThread } from './uiThread';

const IS_IOS = Platform.OS === 'ios';

// Android reports a second finger as of the type "other", which JavaScript's table calls KEY.
const POINTER_TYPE = IS_IOS ? PointerType.TOUCH : PointerType.KEY;

const recognisers = new Map();

export const resetRecognisers = () => recognisers.clear();

/** The gestures left open with no finger down, which on iOS hear no more touches. */
export const stuckGestures = () =>
  [...recognisers.values()].filter(({ touches, state }) => touches.size === 0 && state !== 'idle');

export const lowestFreeId = (taken) => [...Array(10).keys()].find((id) => !taken.includes(id));

function createRecogniser(detector) {
  const self = { touches: new Map(), state: 'idle' };
  const { touches } = self;
  // A render in mid-touch hands the recogniser new callbacks, and leaves its fingers down.
  const gesture = () => propsOf(detector).gesture;

  function call(callback, ...values) {
    const { config, handlers } = gesture() ?? {};
    if (!handlers?.[callback]) return;
    const isOnUiThread = !config.runOnJS && !handlers.isWorklet.includes(false);
    (isOnUiThread ? onUiThread(handlers[callback]) : handlers[callback])(...values);
  }

  function activate() {
    self.state = 'active';
    cancelTouches();
  }

  function report(callback, changedTouches) {
    const event = { changedTouches, numberOfTouches: touches.size, pointerType: POINTER_TYPE };
    call(callback, event, { activate, fail: () => (self.state = 'idle') });
  }

  /** A manual gesture alone has to end itself. */
  function finish(touch, isReleased) {
    if (self.state === 'active') call('onEnd', touch, isReleased);
    if (gesture()?.handlerName !== 'ManualGestureHandler') self.state = 'idle';
  }

  return Object.assign(self, {
    down(finger, touch) {
      // iOS numbers the fingers on each view, and Android those on the screen.
      const id = IS_IOS ? lowestFreeId([...touches.values()].map((each) => each.id)) : finger.id;
      if (self.state === 'idle') self.state = 'began';
      touches.set(finger, { ...touch, id });
      report('onTouchesDown', [touches.get(finger)]);
    },
    move(finger, place) {
      if (!touches.has(finger)) return;
      const touch = { ...touches.get(finger), ...place };
      touches.set(finger, touch);
      report('onTouchesMove', [touch]);
      if (self.state === 'began' && touch.translationY > gesture()?.config.activeOffsetYEnd)
        activate();
      if (self.state === 'active') call('onUpdate', touch);
    },
    up(finger) {
      const touch = touches.get(finger);
      if (!touches.delete(finger)) return;
      report('onTouchesUp', [touch]);
      if (touches.size === 0) finish(touch, true);
    },
    cancel() {
      const cancelled = [...touches.values()];
      if (cancelled.length === 0) return;
      touches.clear();
      report('onTouchesCancelled', cancelled);
      finish(cancelled[0], false);
    },
    /** It starts afresh without a word, as iOS's can. */
    vanish() {
      touches.clear();
      self.state = 'idle';
    },
  });
}

/** The recogniser that hears a touch on this view, if one does. */
export function recogniserFor(view) {
  const detector = pathOf(view).find(({ type }) => type === GestureDetector);
  if (!detector) return undefined;
  if (!pathOf(detector).some(({ type }) => type === GestureHandlerRootView))
    throw new Error('No gesture root: a phone recognises nothing');
  if (!recognisers.has(detector)) recognisers.set(detector, createRecogniser(detector));
  return recognisers.get(detector);
}

export const cancelEveryGesture = () => recognisers.forEach((each) => each.cancel());

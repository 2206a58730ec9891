// A finger reaches Gesture Handler and React Native's responder at once, and a scroll takes it from both.
import { Platform } from 'react-native';
import { placeUnder } from './places';
import { cancelEveryGesture, lowestFreeId, recogniserFor, resetRecognisers } from './recognisers';
import { cancelTouches, resetResponder, respond } from './responder';
import { viewsHolding } from './tree';

const IS_IOS = Platform.OS === 'ios';

const SCROLL_SLOP = IS_IOS ? 10 : 8;

const fingers = new Set();

/** How often a scroll has taken a touch. */
export let scrolls = 0;

export function resetTouchScreen() {
  fingers.clear();
  scrolls = 0;
  resetRecognisers();
  resetResponder();
}

/** A Modal is a window of its own, which no scroll view around it reaches. */
function isScrollable(view) {
  const holder = viewsHolding(view).find(({ type }) => ['RCTScrollView', 'Modal'].includes(type));
  return holder?.type === 'RCTScrollView' || view.props.testID === 'rows';
}

/** A finger that lands on a view at a spot in the window. `top` is where its gesture's view starts. */
export function touch(view, landing, top = 0) {
  const finger = { id: lowestFreeId([...fingers].map(({ id }) => id)) };
  const recogniser = recogniserFor(view);
  const canScroll = isScrollable(view);
  let spot = landing;
  let isScrolling = false;
  const place = () => ({
    ...{ x: spot.x, y: spot.y - top, absoluteX: spot.x, absoluteY: spot.y },
    translationY: spot.y - landing.y,
  });

  fingers.add(finger);
  placeUnder(landing, view);
  const responding = respond(view, finger.id, landing);
  recogniser?.down(finger, place());

  /** Android takes every finger on the screen, and iOS those on this view. */
  function take() {
    if (IS_IOS) recogniser?.cancel();
    else cancelEveryGesture();
    if (IS_IOS && !isScrolling) responding.cancel();
    else cancelTouches();
  }

  function scrollIfFree() {
    const hasLeftSlop = Math.abs(spot.y - landing.y) > SCROLL_SLOP;
    if (!canScroll || isScrolling || !hasLeftSlop || recogniser?.state === 'active') return;
    scrolls += 1;
    isScrolling = true;
    take();
  }

  const ending = (end) => () => {
    fingers.delete(finger);
    end();
  };

  return {
    moveBy(across, down) {
      spot = { x: spot.x + across, y: spot.y + down };
      // iOS promises no order, so the scroll is shown each move first.
      if (IS_IOS) scrollIfFree();
      recogniser?.move(finger, place());
      responding.moveTo(spot);
      scrollIfFree();
    },
    release: ending(() => [recogniser?.up(finger), responding.release()]),
    cancel: ending(take),
    vanish: ending(() => [recogniser.vanish(), responding.cancel()]),
  };
}

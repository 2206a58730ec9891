import { createContext, use } from 'react';
import type { GestureResponderEvent, NativeTouchEvent, View } from 'react-native';
import { createStore } from 'zustand';
import type { Area, Spot } from './finger';

// In an iOS sheet, React Native's places count from the sheet's corner, while gestures and the
// double-tap guard count from the window's. A touch also says where it is on the screen, which shows
// how far apart the two corners are.

export const PageKind = createContext<'window' | 'sheet'>('window');

/** On the screen, as the last touch on each kind of page showed it. */
const corners = createStore(() => ({ window: { x: 0, y: 0 }, sheet: { x: 0, y: 0 } }));

/** Fabric sends these, though React Native's types leave them out. */
type Touch = NativeTouchEvent & { screenX?: number; screenY?: number };

/** Where a touch or a view of this component is in the window. */
export function useWindowPlaces() {
  const kind = use(PageKind);

  function inWindow({ x, y }: Spot) {
    const { [kind]: own, window: origin } = corners.getState();
    return { x: x + own.x - origin.x, y: y + own.y - origin.y };
  }

  return {
    /** Null for a screen reader's or a keyboard's press, which has no place. */
    spotOf({ nativeEvent }: GestureResponderEvent) {
      const { pageX, pageY, screenX = pageX, screenY = pageY }: Touch = nativeEvent;
      if (!pageX && !pageY) return null;
      corners.setState({ [kind]: { x: screenX - pageX, y: screenY - pageY } });
      return inWindow({ x: pageX, y: pageY });
    },

    areaOf(view: View): Area {
      const box = view.getBoundingClientRect();
      return { ...inWindow(box), width: box.width, height: box.height };
    },
  };
}

import { useRef } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one Pressable, which all the others are
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { admitTouch, distanceBetween, guardSpot, TAP_SLOP, type Spot } from '../../lib/strayTouch';

/** A screen reader's or a keyboard's press has no place on the screen. */
const spotOf = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) =>
  pageX || pageY ? { x: pageX, y: pageY } : null;

/** A Pressable that takes neither a double tap's second half nor a touch that travelled. */
export function Touchable({ onPress, onPressIn, ...props }: PressableProps) {
  const landing = useRef<{ spot: Spot; isStray: boolean }>(null);

  function land(event: GestureResponderEvent) {
    const spot = spotOf(event);
    landing.current = spot && { spot, isStray: !admitTouch(spot) };
    onPressIn?.(event);
  }

  function lift(event: GestureResponderEvent) {
    const [start, spot] = [landing.current, spotOf(event)];
    landing.current = null;
    if (start && spot) {
      // Its default is what a link does in a browser.
      if (start.isStray || distanceBetween(start.spot, spot) > TAP_SLOP)
        return event.preventDefault();
      guardSpot(spot);
    }
    onPress?.(event);
  }

  return <Pressable role="button" {...props} onPressIn={land} onPress={lift} />;
}

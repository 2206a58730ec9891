import { useRef } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one Pressable, which all the others are
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { distanceBetween, fingertipAt, TAP_SLOP, type Spot } from '../../lib/touch/finger';
import { admitTouch, guardArea } from '../../lib/touch/strayTouch';
import { useWindowPlaces } from '../../lib/touch/windowPlaces';

export interface TouchableProps extends PressableProps {
  /** Its press moves nothing and a second would do no harm, so its neighbours count at once. */
  isRepeatable?: boolean;
}

/** A Pressable that takes neither a double tap's second half nor a touch that travelled. */
export function Touchable({ onPress, onPressIn, isRepeatable, ...props }: TouchableProps) {
  const landing = useRef<{ spot: Spot; isStray: boolean }>(null);
  const { spotOf } = useWindowPlaces();

  function land(event: GestureResponderEvent) {
    const spot = spotOf(event);
    landing.current = spot && { spot, isStray: !admitTouch(spot) };
    onPressIn?.(event);
  }

  function release(event: GestureResponderEvent) {
    const [start, spot] = [landing.current, spotOf(event)];
    landing.current = null;
    if (spot) {
      // A browser sends a tap's click, with no landing, to whatever that tap has uncovered.
      const isMeant = start
        ? !start.isStray && distanceBetween(start.spot, spot) <= TAP_SLOP
        : admitTouch(spot);
      // Its default is what a link does in a browser.
      if (!isMeant) return event.preventDefault();
      if (!isRepeatable) guardArea(fingertipAt(spot));
    }
    onPress?.(event);
  }

  return <Pressable role="button" {...props} onPressIn={land} onPress={release} />;
}

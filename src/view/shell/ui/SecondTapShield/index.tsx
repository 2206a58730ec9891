import { View } from 'react-native';
import { useShieldedSpot } from '~/shared/lib/secondTap';

const absorb = () => true;

/** A clear patch the size of a fingertip. Touches anywhere else go through at once. */
export function SecondTapShield() {
  const spot = useShieldedSpot((state) => state.spot);
  if (!spot) return null;
  return (
    <View
      collapsable={false}
      className="absolute -ml-8 -mt-8 size-16 web:cursor-pointer"
      style={{ left: spot.x, top: spot.y }}
      onStartShouldSetResponder={absorb}
    />
  );
}

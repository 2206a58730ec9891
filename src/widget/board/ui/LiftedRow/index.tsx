import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { Icon } from '~/shared/ui';
import { useTouchedRow, type Lift } from '../../model/useTouchedRow';
import { rowBox, RowContent } from '../RowContent';

const FILLS = { swipe: 'bg-ground', drag: 'rounded bg-accent-soft' };

function Following({ kind, code, top, height, windowHeight, travel }: Lift) {
  const follow = useAnimatedStyle(() => ({
    transform:
      kind === 'swipe'
        ? [{ translateX: travel.get() }]
        : [{ translateY: clamp(travel.get(), -top, Math.max(windowHeight - height, 0) - top) }],
  }));
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-x-0" style={{ top }}>
      {kind === 'swipe' && (
        <View className="absolute inset-0 items-end justify-center bg-danger pe-6">
          <Icon name="trash-outline" tone="on-danger" />
        </View>
      )}
      <Animated.View testID="lifted-row" style={follow}>
        <View className={FILLS[kind]}>
          <View {...rowBox(useWindowLayout())}>
            <RowContent code={code} />
          </View>
        </View>
      </Animated.View>
    </View>
  );
}

/** The copy of a row that follows a swipe or a drag, over the list. Its own cell may be recycled. */
export function LiftedRow() {
  const lift = useTouchedRow((state) => state.lift);
  return lift && <Following key={`${lift.kind} ${lift.code}`} {...lift} />;
}

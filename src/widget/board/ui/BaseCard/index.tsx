import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { measureCard } from '../../lib/fitCard';
import type { AnimatedViewStyle } from '../../model/boardMotion';
import { CardAmounts } from '../CardAmounts';
import { CardName } from '../CardName';
import { CardTargets } from '../CardTargets';

export function BaseCard({ fade, rise }: Record<'fade' | 'rise', AnimatedViewStyle>) {
  const { margin, padding, gapAbove, gapBelow, height } = measureCard(useWindowLayout());
  return (
    <View
      className="z-10"
      style={{ marginHorizontal: margin, marginTop: gapAbove, marginBottom: gapBelow }}>
      <CardTargets>
        {/* It takes no touches, so the rows that it passes over keep theirs. */}
        <Animated.View pointerEvents="none" style={rise}>
          <View
            className="select-none flex-row items-center rounded-lg bg-accent"
            style={{ height, paddingHorizontal: padding }}>
            <CardName />
            <Animated.View style={fade}>
              <CardAmounts />
            </Animated.View>
          </View>
        </Animated.View>
      </CardTargets>
    </View>
  );
}

import type { ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { pause } from '~/entity/converter';
import type { CurrencyCode } from '~/entity/currency';
import { hapticTick } from '~/entity/preferences';
import { HoldArea, HoldSurface } from '~/shared/ui';
import type { AnimatedViewStyle } from '../../model/boardMotion';
import { copyAmount } from '../../model/rowActions';
import { CardAmount } from '../CardAmount';
import { HomeLine } from '../HomeLine';

interface CardAmountsProps {
  baseCode: CurrencyCode;
  homeCode: CurrencyCode;
  upperBox: ViewStyle;
  motion: AnimatedViewStyle;
}

/** Each line takes the touches from where the two meet to its own edge of the card. */
export function CardAmounts({ baseCode, homeCode, upperBox, motion }: CardAmountsProps) {
  const touches = { onPress: pause, onHold: hapticTick };
  return (
    <HoldSurface>
      <HoldArea
        testID="base-line"
        className="justify-center"
        style={upperBox}
        onHoldRelease={() => copyAmount(baseCode)}
        {...touches}>
        {(isHeld) => (
          <Animated.View pointerEvents="none" style={motion}>
            <CardAmount isHeld={isHeld} />
          </Animated.View>
        )}
      </HoldArea>
      {/* At home it has no height. It stays, so that a swap need not set its motion up. */}
      <HoldArea
        testID="home-line"
        className="grow"
        onHoldRelease={() => copyAmount(homeCode)}
        {...touches}>
        {(isHeld) => (
          <Animated.View pointerEvents="none" style={motion}>
            {homeCode !== baseCode && <HomeLine isHeld={isHeld} />}
          </Animated.View>
        )}
      </HoldArea>
    </HoldSurface>
  );
}

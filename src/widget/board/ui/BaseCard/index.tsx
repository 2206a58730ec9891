import { router } from 'expo-router';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useConverter } from '~/entity/converter';
import { currencyName } from '~/entity/currency';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { Touchable } from '~/shared/ui';
import { measureCard } from '../../lib/fitCard';
import type { AnimatedViewStyle } from '../../model/boardMotion';
import { AmountButton } from '../AmountButton';
import { CardAmounts } from '../CardAmounts';
import { CardName } from '../CardName';

const FILL = { position: 'absolute', inset: 0 } as const;

/** Its two buttons stay put while its face rises, so the rows that it passes keep their touches. */
export function BaseCard({ fade, rise }: Record<'fade' | 'rise', AnimatedViewStyle>) {
  const { t, language } = useWords();
  const code = useConverter((state) => state.baseCode);
  const { margin, padding, gapAbove, gapBelow, height, radius } = measureCard(useWindowLayout());
  return (
    <View
      testID="card"
      className="z-10 select-none flex-row"
      style={{
        height,
        marginHorizontal: margin,
        paddingHorizontal: padding,
        marginTop: gapAbove,
        marginBottom: gapBelow,
      }}>
      <Animated.View pointerEvents="none" style={[FILL, rise]}>
        <View className="flex-1 bg-accent" style={{ borderRadius: radius }} />
      </Animated.View>
      <Touchable
        testID="open-base"
        aria-label={[t('base.title'), currencyName(code, language), code].join(t('app.comma'))}
        className="justify-center rounded active:opacity-70"
        style={{ height }}
        onPress={() => router.navigate('/base')}>
        <Animated.View pointerEvents="none" style={rise}>
          <CardName />
        </Animated.View>
      </Touchable>
      <AmountButton style={{ height }}>
        <Animated.View pointerEvents="none" style={[rise, fade]}>
          <CardAmounts />
        </Animated.View>
      </AmountButton>
    </View>
  );
}

import { router } from 'expo-router';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useConverter } from '~/entity/converter';
import { currencyName } from '~/entity/currency';
import { usePreferences } from '~/entity/preferences';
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
  const homeCode = usePreferences((state) => state.home);
  const card = measureCard(useWindowLayout());
  const { margin, padding, gapAbove, gapBelow, height, radius } = card;
  const upperBox = homeCode === code ? { height } : card.upperBox;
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
        <View testID="card-face" className="flex-1 bg-accent" style={{ borderRadius: radius }} />
      </Animated.View>
      {/* Its corners give it a background, without which Android's gestures would see through it. */}
      <Touchable
        testID="open-base"
        aria-label={[t('base.title'), currencyName(code, language), code].join(t('app.comma'))}
        className="z-10 justify-center rounded active:opacity-70"
        style={card.isHomeUnderName ? upperBox : { height }}
        onPress={() => router.navigate('/base')}>
        <Animated.View pointerEvents="none" style={rise}>
          <CardName />
        </Animated.View>
      </Touchable>
      <AmountButton baseCode={code} homeCode={homeCode} style={{ paddingHorizontal: padding }}>
        <CardAmounts
          baseCode={code}
          homeCode={homeCode}
          upperBox={upperBox}
          motion={[rise, fade]}
        />
      </AmountButton>
    </View>
  );
}

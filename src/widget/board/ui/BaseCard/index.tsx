import { type PropsWithChildren, type RefObject } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { selectAmount } from '~/entity/converter';
import { CURRENCIES, speakAmount, type CurrencyCode } from '~/entity/currency';
import { actionProps } from '~/shared/lib/screenReader';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { Touchable } from '~/shared/ui';
import { measureCard } from '../../lib/fitAmounts';
import { useCardRise } from '../../model/boardMotion';
import { baseActions, copyAmount } from '../../model/rowActions';
import { useBaseCode, useShownAmount } from '../../model/shownNumbers';
import type { RowList } from '../../model/useRowTouch';
import { ActionsButton } from '../ActionsButton';
import { CardContent } from '../CardContent';

function SpokenCard({ code, children }: PropsWithChildren<{ code: CurrencyCode }>) {
  const amount = useShownAmount(code) ?? '';
  return (
    <Touchable
      testID="base"
      aria-label={`From ${CURRENCIES[code].name}, ${speakAmount(amount, code)}`}
      {...actionProps(baseActions(code))}
      className="rounded-lg active:opacity-90"
      onPress={selectAmount}
      onLongPress={() => copyAmount(code)}>
      {children}
    </Touchable>
  );
}

export function BaseCard({ listRef }: { listRef: RefObject<RowList | null> }) {
  const code = useBaseCode();
  const { margin, padding, gapAbove, gapBelow, height } = measureCard(useWindowLayout());
  const rise = useCardRise(listRef, height);
  return (
    <View
      className="z-10"
      style={{ marginHorizontal: margin, marginTop: gapAbove, marginBottom: gapBelow }}>
      <SpokenCard code={code}>
        {/* It takes no touches, so the rows that it passes over keep theirs. */}
        <Animated.View pointerEvents="none" style={rise}>
          <View
            className="select-none flex-row items-center rounded-lg bg-accent"
            style={{ height, paddingHorizontal: padding }}>
            <CardContent code={code} />
          </View>
        </Animated.View>
      </SpokenCard>
      <ActionsButton code={code} getActions={baseActions} />
    </View>
  );
}

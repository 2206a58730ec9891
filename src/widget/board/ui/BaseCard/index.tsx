import { type PropsWithChildren, type RefObject } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { selectAmount } from '~/entity/converter';
import { actionProps } from '~/shared/lib/screenReader';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { Touchable } from '~/shared/ui';
import { measureCard } from '../../lib/fitCard';
import { useCardRise } from '../../model/boardMotion';
import { copyAmount } from '../../model/rowActions';
import { useBaseCode } from '../../model/shownNumbers';
import { useActions, useCardLabel } from '../../model/spokenLabels';
import type { RowList } from '../../model/useRowTouch';
import { ActionsButton } from '../ActionsButton';
import { CardContent } from '../CardContent';

/** It stands apart so that a key or a swap redraws none of its children. */
function SpokenCard({ children }: PropsWithChildren) {
  const code = useBaseCode();
  const actions = useActions('base', code);
  return (
    <>
      <Touchable
        testID="base"
        aria-label={useCardLabel()}
        {...actionProps(actions)}
        className="rounded-lg active:opacity-90"
        onPress={selectAmount}
        onLongPress={() => copyAmount(code)}>
        {children}
      </Touchable>
      <ActionsButton code={code} actions={actions} />
    </>
  );
}

export function BaseCard({ listRef }: { listRef: RefObject<RowList | null> }) {
  const { margin, padding, gapAbove, gapBelow, height } = measureCard(useWindowLayout());
  const rise = useCardRise(listRef, height);
  return (
    <View
      className="z-10"
      style={{ marginHorizontal: margin, marginTop: gapAbove, marginBottom: gapBelow }}>
      <SpokenCard>
        {/* It takes no touches, so the rows that it passes over keep theirs. */}
        <Animated.View pointerEvents="none" style={rise}>
          <View
            className="select-none flex-row items-center rounded-lg bg-accent"
            style={{ height, paddingHorizontal: padding }}>
            <CardContent />
          </View>
        </Animated.View>
      </SpokenCard>
    </View>
  );
}

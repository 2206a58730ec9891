import { clsx } from 'clsx';
import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useConverter } from '~/entity/converter';
import type { CurrencyCode } from '~/entity/currency';
import { isPointerClick } from '~/shared/lib/isPointerClick';
import { Icon, MotionView } from '~/shared/ui';
import { copyAmount } from '../../model/copyAmount';
import { ROW_ACTIONS, screenReaderActions } from '../../model/rowActions';
import type { Reorder } from '../../model/startReorder';
import { useDragGesture } from '../../model/useDragGesture';
import { useRowMotion } from '../../model/useRowMotion';
import { useSwipeGesture } from '../../model/useSwipeGesture';
import { ActionsButton } from '../ActionsButton';
import { RowFace } from '../RowFace';
import { SpokenRow } from '../SpokenRow';

export interface RowHandlers {
  onSwap: (code: CurrencyCode) => void;
  onLift: (code: CurrencyCode) => Reorder | null;
}

// The browser's pull listens above the list, and must not take a drag for its own.
const keepTouch = (event: GestureResponderEvent) => event.stopPropagation();

export function CurrencyRow({ code, onSwap, onLift }: RowHandlers & { code: CurrencyCode }) {
  // FlashList does not redraw a row when only its index changes.
  const position = useConverter(({ list }) => list.indexOf(code));
  const motion = useRowMotion(code, position);
  const swipe = useSwipeGesture(code, motion);
  const drag = useDragGesture(code, onLift);
  const [isPressed, setIsPressed] = useState(false);

  return (
    <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
      <View collapsable={false}>
        {swipe.isSwiping && (
          <View className="absolute inset-0 items-end justify-center bg-danger pr-6">
            <Icon name="trash-outline" tone="on-accent" />
          </View>
        )}
        <SpokenRow
          code={code}
          {...screenReaderActions(ROW_ACTIONS, code)}
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
          onLongPress={() => copyAmount(code)}
          onPress={(event) => {
            if (!(isPointerClick(event) && swipe.hasTravelled())) onSwap(code);
          }}>
          <MotionView ref={motion}>
            <View className={clsx(isPressed ? 'bg-surface' : 'bg-ground')}>
              <RowFace code={code} />
            </View>
          </MotionView>
        </SpokenRow>
        <GestureDetector gesture={drag}>
          <View
            testID={`handle-${code}`}
            collapsable={false}
            className="absolute inset-y-0 right-0 w-11 web:cursor-grab"
            onTouchStart={keepTouch}
          />
        </GestureDetector>
        <ActionsButton code={code} actions={ROW_ACTIONS} />
      </View>
    </GestureDetector>
  );
}

import type { RefObject } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { CurrencyCode } from '~/entity/currency';
import type { Motion } from '~/shared/ui';
import type { Reorder } from '../../model/startReorder';
import type { TouchUse } from '../../model/touchUse';
import { useDragGesture } from '../../model/useDragGesture';
import { useSwipeGesture } from '../../model/useSwipeGesture';

interface RowGesturesProps {
  code: CurrencyCode;
  motion: RefObject<Motion | null>;
  onLift: (code: CurrencyCode) => Reorder | null;
  touchUseRef: RefObject<TouchUse>;
}

// A touch on the handle is not a press of the row.
const keepTouch = () => true;

/** A clear layer over a row. It wraps nothing, so it can join a row that is already under a finger. */
export function RowGestures({ code, motion, onLift, touchUseRef }: RowGesturesProps) {
  const swipe = useSwipeGesture(code, motion, touchUseRef);
  const drag = useDragGesture(code, onLift, touchUseRef);
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} className="absolute inset-0 flex-row justify-end">
        <GestureDetector gesture={drag}>
          <View
            testID={`handle-${code}`}
            collapsable={false}
            className="w-11 web:cursor-grab"
            onStartShouldSetResponder={keepTouch}
          />
        </GestureDetector>
      </View>
    </GestureDetector>
  );
}

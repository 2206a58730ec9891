import { useEffect, useMemo, type PropsWithChildren, type RefObject } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { CurrencyCode } from '~/entity/currency';
import { useWords } from '~/shared/i18n';
import { onPresenceChange } from '~/shared/lib/lifecycle/appState';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { preventFling } from '../../model/preventFling';
import type { RowFinger } from '../../model/rowFinger';
import { rowGesture } from '../../model/rowGesture';
import type { RowList } from '../../model/rowList';
import { rowResponses } from '../../model/rowResponses';

interface TouchWindowProps extends PropsWithChildren {
  listRef: RefObject<RowList | null>;
  rowsEnd: SharedValue<number>;
  onSwap: (code: CurrencyCode) => void;
}

/** The window that the list scrolls in, which takes the touches on its rows. */
export function TouchWindow({ listRef, rowsEnd, onSwap, children }: TouchWindowProps) {
  const width = useWindowLayout().listWidth;
  const { isRtl } = useWords();
  const finger = useSharedValue<RowFinger | null>(null);
  const travel = useSharedValue(0);
  const responses = useMemo(
    () => rowResponses({ listRef, finger, travel, onSwap }),
    [listRef, finger, travel, onSwap]
  );
  const gesture = useMemo(
    () => rowGesture(responses, { finger, travel, rowsEnd, width, isRtl }),
    [responses, finger, travel, rowsEnd, width, isRtl]
  );

  useEffect(() => {
    const stops = [onPresenceChange(responses.cancel), preventFling(), responses.cancel];
    return () => stops.forEach((stop) => stop());
  }, [responses]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="rows" collapsable={false} className="flex-1">
        {children}
      </View>
    </GestureDetector>
  );
}

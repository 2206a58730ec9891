import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { AmountKey } from '~/entity/currency';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { KEYS, measureGrid } from '../../lib/keyGrid';
import { forgetFingers } from '../../model/fingers';
import { pressKey, type OnKey } from '../../model/pressKey';
import { useKeyGesture } from '../../model/useKeyGesture';
import { usePhysicalKeys } from '../../model/usePhysicalKeys';
import { Key } from '../Key';

interface KeypadProps {
  onKey: OnKey;
  hasDecimals: boolean;
}

export function Keypad({ onKey, hasDecimals }: KeypadProps) {
  const layout = useWindowLayout();
  const { bottom } = useSafeAreaInsets();
  const grid = useMemo(() => measureGrid(layout), [layout]);
  const press = useCallback((key: AmountKey) => void pressKey(key, onKey), [onKey]);
  const isInFront = useIsFocused();
  usePhysicalKeys(press, isInFront);
  // A finger still down as its screen closes is never heard of again.
  useEffect(() => forgetFingers, []);

  return (
    <View
      testID={isInFront ? 'keypad' : undefined}
      className="self-end rounded-t-lg bg-surface"
      style={{ padding: grid.margin, paddingBottom: Math.max(bottom, grid.margin) }}>
      <GestureDetector gesture={useKeyGesture(onKey, hasDecimals, grid)} enableContextMenu={false}>
        <View
          testID="keys"
          collapsable={false}
          style={{ width: grid.width, height: grid.height, direction: 'ltr' }}>
          {KEYS.map((name) => (
            <Key
              key={name}
              name={name}
              grid={grid}
              isDisabled={name === 'decimal' && !hasDecimals}
              isInFront={isInFront}
              onPress={press}
            />
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { AmountKey } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { KEYS, measureGrid } from '../../lib/keyGrid';
import { createFingers, followFingers } from '../../model/fingers';
import { keyGesture } from '../../model/keyGesture';
import { pressKey, type OnKey } from '../../model/pressKey';
import { usePhysicalKeys } from '../../model/usePhysicalKeys';
import { Key } from '../Key';
import { PressedKeys } from '../PressedKeys';

interface KeypadProps {
  onKey: OnKey;
  hasDecimals: boolean;
}

export function Keypad({ onKey, hasDecimals }: KeypadProps) {
  const { t } = useWords();
  const decimalSign = useNumberStyle((style) => style.decimalSeparator);
  const layout = useWindowLayout();
  const { bottom } = useSafeAreaInsets();
  const isInFront = useIsFocused();
  const grid = useMemo(() => measureGrid(layout), [layout]);
  const [fingers] = useState(createFingers);
  const gesture = useMemo(
    () => keyGesture(followFingers(fingers, { grid, hasDecimals, onKey })),
    [fingers, grid, hasDecimals, onKey]
  );
  const press = useCallback((key: AmountKey) => void pressKey(key, onKey), [onKey]);
  usePhysicalKeys(press, isInFront);

  return (
    <View
      testID={isInFront ? 'keypad' : undefined}
      className="self-end rounded-t-lg bg-surface"
      style={{ padding: grid.margin, paddingBottom: Math.max(bottom, grid.margin) }}>
      <GestureDetector gesture={gesture} enableContextMenu={false}>
        <View
          testID="keys"
          collapsable={false}
          style={{ width: grid.width, height: grid.height, direction: 'ltr' }}>
          {KEYS.map((name) => (
            <Key
              key={name}
              name={name}
              grid={grid}
              decimalSign={decimalSign}
              t={t}
              isDisabled={name === 'decimal' && !hasDecimals}
              isInFront={isInFront}
              onPress={press}
            />
          ))}
          <PressedKeys fingers={fingers} grid={grid} />
        </View>
      </GestureDetector>
    </View>
  );
}

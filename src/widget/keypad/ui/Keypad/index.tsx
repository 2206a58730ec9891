import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isSumKey, type SumKey } from '~/entity/converter';
import type { AmountKey } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { everyFinger } from '~/shared/lib/touch/everyFinger';
import type { Keystroke } from '../../lib/keyForKeystroke';
import { measureGrid } from '../../lib/keyGrid';
import { createFingers, followFingers } from '../../model/fingers';
import { pressKey, tellOfSkippedSign, type OnKey } from '../../model/pressKey';
import { usePhysicalKeys } from '../../model/usePhysicalKeys';
import { Key } from '../Key';
import { PressedKeys } from '../PressedKeys';

interface KeypadProps {
  onKey: OnKey<AmountKey>;
  /** Given this, it has the signs too. */
  onSumKey?: OnKey<SumKey>;
  /** Without them it has Next, which is Done in the last field. */
  onNext?: () => void;
  isLastField?: boolean;
  isNextDisabled?: boolean;
  hasDecimals: boolean;
  /** What lies on top of the keys. */
  strip?: ReactNode;
  ref?: Ref<View>;
}

export function Keypad(props: KeypadProps) {
  const { onKey, onSumKey, onNext, hasDecimals, strip, ref } = props;
  const { isLastField = false, isNextDisabled = false } = props;
  const { t } = useWords();
  const decimalSign = useNumberStyle((style) => style.decimalSeparator);
  const layout = useWindowLayout();
  const { bottom } = useSafeAreaInsets();
  const isInFront = useIsFocused();
  const grid = useMemo(() => measureGrid(layout, Boolean(onSumKey)), [layout, onSumKey]);
  const [fingers] = useState(createFingers);
  const press = useCallback(
    (key: Keystroke) => {
      if (key === 'groupingSign') return void tellOfSkippedSign();
      // A keyboard's Enter comes as =.
      if (key === 'next' || (key === 'equals' && onNext)) return void onNext?.();
      return isSumKey(key) ? onSumKey && pressKey(key, onSumKey) : pressKey(key, onKey);
    },
    [onKey, onSumKey, onNext]
  );
  const gesture = useMemo(
    () => everyFinger(followFingers(fingers, { grid, press })),
    [fingers, grid, press]
  );
  usePhysicalKeys(press, isInFront);

  return (
    <View
      ref={ref}
      testID={isInFront ? 'keypad' : undefined}
      className="self-end rounded-t-lg bg-surface"
      style={{
        width: layout.keypadWidth,
        padding: grid.margin,
        paddingBottom: Math.max(bottom, grid.margin),
      }}>
      {strip}
      <GestureDetector gesture={gesture} enableContextMenu={false}>
        <View
          testID="keys"
          collapsable={false}
          style={{ width: grid.width, height: grid.height, direction: 'ltr' }}>
          {grid.keys.map((name) => (
            <Key
              key={name}
              name={name}
              grid={grid}
              decimalSign={decimalSign}
              t={t}
              isDone={name === 'next' && isLastField}
              isDisabled={name === 'next' ? isNextDisabled : name === 'decimal' && !hasDecimals}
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

import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useConverter } from '~/entity/converter';
import type { CurrencyCode } from '~/entity/currency';
import { isPointerClick } from '~/shared/lib/isPointerClick';
import { useIsSettled } from '~/shared/lib/useIsSettled';
import { Icon, MotionView } from '~/shared/ui';
import { useBoardMotion } from '../../model/boardMotion';
import { copyAmount } from '../../model/copyAmount';
import { ROW_ACTIONS, screenReaderActions } from '../../model/rowActions';
import type { Reorder } from '../../model/startReorder';
import type { TouchUse } from '../../model/touchUse';
import { useRowMotion } from '../../model/useRowMotion';
import { ActionsButton } from '../ActionsButton';
import { RowFace } from '../RowFace';
import { RowGestures } from '../RowGestures';
import { SpokenRow } from '../SpokenRow';

interface CurrencyRowProps {
  code: CurrencyCode;
  onSwap: (code: CurrencyCode) => void;
  onLift: (code: CurrencyCode) => Reorder | null;
}

export function CurrencyRow({ code, onSwap, onLift }: CurrencyRowProps) {
  // FlashList does not redraw a row when only its index changes.
  const position = useConverter(({ list }) => list.indexOf(code));
  const motion = useRowMotion(code, position);
  const isSwiped = useBoardMotion(({ swipedCode }) => swipedCode === code);
  const isSettled = useIsSettled();
  const [isPressed, setIsPressed] = useState(false);
  const touchUseRef = useRef<TouchUse>('tap');

  return (
    <>
      {isSwiped && (
        <View className="absolute inset-0 items-end justify-center bg-danger pr-6">
          <Icon name="trash-outline" tone="on-accent" />
        </View>
      )}
      <SpokenRow
        testID={`row-${code}`}
        code={code}
        className="min-h-11 select-none -outline-offset-2"
        {...screenReaderActions(ROW_ACTIONS, code)}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        onLongPress={() => {
          touchUseRef.current = 'copy';
          void copyAmount(code);
        }}
        onPress={(event) => {
          // A browser follows even a long mouse drag with a click.
          if (touchUseRef.current === 'tap' || !isPointerClick(event)) onSwap(code);
        }}>
        <MotionView ref={motion}>
          <View className={isPressed ? 'bg-surface' : 'bg-ground'}>
            <RowFace code={code} />
          </View>
        </MotionView>
        {isSettled && (
          <RowGestures code={code} motion={motion} onLift={onLift} touchUseRef={touchUseRef} />
        )}
      </SpokenRow>
      {isSettled && <ActionsButton code={code} actions={ROW_ACTIONS} />}
    </>
  );
}

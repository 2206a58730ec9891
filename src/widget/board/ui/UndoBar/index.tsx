import { useEffect } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import { forgetRemoval, undoRemoval, useConverter } from '~/entity/converter';
import { CURRENCIES } from '~/entity/currency';
import { SECOND } from '~/shared/consts/time';
import { announce } from '~/shared/lib/announce';
import { shieldFromSecondTap } from '~/shared/lib/secondTap';
import { PinnedText } from '~/shared/ui';

const UNDO_TIME = 4 * SECOND;

/** A bar of its own rather than a toast, so no other message cuts its time short. */
export function UndoBar() {
  const removal = useConverter((state) => state.removal);

  useEffect(() => {
    if (!removal) return;
    const timer = setTimeout(forgetRemoval, UNDO_TIME);
    return () => clearTimeout(timer);
  }, [removal]);

  if (!removal) return null;

  const undo = (press: GestureResponderEvent) => {
    shieldFromSecondTap(press);
    undoRemoval();
    announce(`${CURRENCIES[removal.code].name} restored`);
  };

  return (
    <View className="mx-4 mb-2 flex-row items-center rounded bg-inverse pl-4">
      <PinnedText size="note" tone="on-inverse" className="flex-1">
        {`${removal.code} removed`}
      </PinnedText>
      <Pressable
        testID="undo"
        role="button"
        className="min-h-11 justify-center px-4 active:opacity-60"
        onPress={undo}>
        <PinnedText size="note" tone="on-inverse" isStrong className="underline">
          Undo
        </PinnedText>
      </Pressable>
    </View>
  );
}

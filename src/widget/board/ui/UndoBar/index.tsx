import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { forgetRemoval, useConverter } from '~/entity/converter';
import { SECOND } from '~/shared/consts/time';
import { useWords } from '~/shared/i18n';
import { guardArea } from '~/shared/lib/strayTouch';
import { PinnedText, Touchable } from '~/shared/ui';
import { restoreRow } from '../../model/rowActions';

const UNDO_TIME = 4 * SECOND;

/** A bar of its own rather than a toast, so no other message cuts its time short. */
export function UndoBar() {
  const { t } = useWords();
  const removal = useConverter((state) => state.removal);
  const barRef = useRef<View>(null);

  useEffect(() => {
    if (!removal) return;
    const timer = setTimeout(() => {
      // A finger may already be on its way to Undo.
      if (barRef.current) guardArea(barRef.current.getBoundingClientRect());
      forgetRemoval();
    }, UNDO_TIME);
    return () => clearTimeout(timer);
  }, [removal]);

  if (!removal) return null;

  return (
    <View ref={barRef} className="mx-4 mb-2 flex-row items-center rounded bg-inverse ps-4">
      <PinnedText size="note" tone="on-inverse" className="flex-1">
        {t('row.removed', { code: removal.code })}
      </PinnedText>
      <Touchable
        testID="undo"
        className="min-h-11 justify-center px-4 active:opacity-60"
        onPress={() => restoreRow(removal.code)}>
        <PinnedText size="note" tone="on-inverse" isStrong className="underline">
          {t('row.undo')}
        </PinnedText>
      </Touchable>
    </View>
  );
}

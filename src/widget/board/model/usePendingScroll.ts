import { useFocusEffect } from 'expo-router';
import { useCallback, type RefObject } from 'react';
import { clearPendingScroll, useConverter } from '~/entity/converter';
import { useReduceMotion } from '~/shared/lib/motion';
import type { RowList } from './useRowTouch';

/** Once the converter is back on screen, shows an added row, or the top of a reset list. */
export function usePendingScroll(listRef: RefObject<RowList | null>) {
  useFocusEffect(
    useCallback(() => {
      const { pendingScroll } = useConverter.getState();
      if (!pendingScroll) return;
      // By the next frame the list has been laid out with its new rows.
      const frame = requestAnimationFrame(() => {
        clearPendingScroll();
        if (pendingScroll === 'top') listRef.current?.scrollToTop();
        else listRef.current?.scrollToEnd({ animated: !useReduceMotion.getState() });
      });
      return () => cancelAnimationFrame(frame);
    }, [listRef])
  );
}

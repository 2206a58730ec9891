import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, type RefObject } from 'react';
import { clearPendingScroll, useConverter } from '~/entity/converter';
import type { CurrencyCode } from '~/entity/currency';
import { useReduceMotion } from '~/shared/lib/reduceMotion';

/** Once the converter is back on screen, shows an added row, or the top of a reset list. */
export function usePendingScroll(listRef: RefObject<FlashListRef<CurrencyCode> | null>) {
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

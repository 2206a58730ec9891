import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, type RefObject } from 'react';
import { acknowledgeArrival, useConverter } from '~/entity/converter';
import type { CurrencyCode } from '~/entity/currency';
import { useReduceMotion } from '~/shared/lib/reduceMotion';

/** Scrolls to a newly added row once the converter is back on screen. */
export function useShowArrival(listRef: RefObject<FlashListRef<CurrencyCode> | null>) {
  useFocusEffect(
    useCallback(() => {
      if (!useConverter.getState().arrival) return;
      // By the next frame the list has been laid out with its new row.
      const frame = requestAnimationFrame(() => {
        acknowledgeArrival();
        listRef.current?.scrollToEnd({ animated: !useReduceMotion.getState() });
      });
      return () => cancelAnimationFrame(frame);
    }, [listRef])
  );
}

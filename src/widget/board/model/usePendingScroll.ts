import { useNavigation } from 'expo-router';
import { useEffect, type RefObject } from 'react';
import { clearPendingScroll, useConverter } from '~/entity/converter';
import { useReduceMotion } from '~/shared/lib/motion';
import type { RowList } from './useRowTouch';

/** Once the converter is back on screen, shows an added row, or the top of a reset list. */
export function usePendingScroll(listRef: RefObject<RowList | null>) {
  const navigation = useNavigation();
  useEffect(() => {
    function scroll() {
      const { pendingScroll } = useConverter.getState();
      if (!pendingScroll) return;
      clearPendingScroll();
      // By the next frame the list has been laid out with its new rows.
      requestAnimationFrame(() => {
        if (pendingScroll === 'top') listRef.current?.scrollToTop();
        else listRef.current?.scrollToEnd({ animated: !useReduceMotion.getState() });
      });
    }
    // It may be mounting just now, if the other screen was opened by its address.
    if (navigation.isFocused()) scroll();
    return navigation.addListener('focus', scroll);
  }, [navigation, listRef]);
}

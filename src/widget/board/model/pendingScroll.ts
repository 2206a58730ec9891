import { useNavigation } from 'expo-router';
import { useEffect, type RefObject } from 'react';
import { createStore } from 'zustand';
import { useReduceMotion } from '~/shared/lib/access/motion';
import type { RowList } from './rowList';

type End = 'top' | 'end';

const pending = createStore<End | null>(() => null);

/** For another screen that has changed one end of the list. */
export const showListAt = (end: End) => pending.setState(end);

/** Once the converter is back on screen, scrolls to the end that was asked for. */
export function usePendingScroll(listRef: RefObject<RowList | null>) {
  const navigation = useNavigation();
  useEffect(() => {
    function scroll() {
      const end = pending.getState();
      if (!end) return;
      pending.setState(null, true);
      // By the next frame the list has been laid out with its new rows.
      requestAnimationFrame(() => {
        if (end === 'top') listRef.current?.scrollToTop();
        else listRef.current?.scrollToEnd({ animated: !useReduceMotion.getState() });
      });
    }
    // It may be mounting just now, if the other screen was opened by its address.
    if (navigation.isFocused()) scroll();
    return navigation.addListener('focus', scroll);
  }, [navigation, listRef]);
}

import { useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { create } from 'zustand';
import type { CurrencyCode } from '~/entity/currency';
import { afterPaint } from '~/shared/lib/lifecycle/afterPaint';
import { moveFocusTo } from '~/shared/lib/access/screenReader';

/** The row that a screen reader has moved, until its focus has followed. */
const useMovedRow = create<CurrencyCode | null>(() => null);

export const focusRow = (code: CurrencyCode) => useMovedRow.setState(code);

/** Cells stay where they are, so a screen reader's focus has to follow a row that it moved. */
export function useFollowingFocus(code: CurrencyCode) {
  const ref = useRef<View>(null);
  const isWanted = useMovedRow((moved) => moved === code);
  useEffect(() => {
    if (!isWanted) return;
    return afterPaint(() => {
      if (ref.current) moveFocusTo(ref.current);
      useMovedRow.setState(null, true);
    });
  }, [isWanted]);
  return ref;
}

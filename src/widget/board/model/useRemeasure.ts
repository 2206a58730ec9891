import { useFlashListContext } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';

/**
 * Has the list measure its rows before the frame is drawn, whenever what decides a row's height
 * changes. By itself it finds out a frame later, and the row overlaps the next until then.
 */
export function useRemeasure(shape: unknown) {
  const list = useFlashListContext();
  const measured = useRef(shape);
  useLayoutEffect(() => {
    if (measured.current !== shape) list?.layout();
    measured.current = shape;
  }, [list, shape]);
}

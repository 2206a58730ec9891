import type { FlashListRef } from '@shopify/flash-list';
import { positionAt } from '../lib/reorder';

/** The list's items are positions. Each row looks up its own currency, so a swap redraws no list. */
export type RowList = FlashListRef<number>;

/** The position of the last row that starts at or above a height in the list's window. */
export const positionNear = (y: number, list: RowList, scrolled: number) =>
  positionAt(
    y + scrolled,
    list.props.data?.map((position) => list.getLayout(position)?.y ?? Infinity) ?? []
  );

/** Where a row lies in the list's window. */
export function placeOf(position: number, list: RowList) {
  const row = list.getLayout(position);
  return row && { top: row.y - list.getAbsoluteLastScrollOffset(), height: row.height };
}

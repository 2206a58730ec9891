import { clamp } from '~/shared/lib/numbers/clamp';
import { TAP_SLOP } from '~/shared/lib/touch/finger';

const EDGE_ZONE = 56;
const TOP_SPEED = 0.9;

/** The position of the row that lies under a point of the list's content. */
export const positionAt = (y: number, rowTops: number[]) =>
  Math.max(rowTops.filter((top) => top <= y).length - 1, 0);

/** How far a row steps aside to open a gap for the dragged one. */
export function sidestep(position: number, drag: { from: number; to: number; height: number }) {
  if (position > drag.from && position <= drag.to) return -drag.height;
  return position < drag.from && position >= drag.to ? drag.height : 0;
}

/**
 * Points a millisecond to scroll while a row is held near an edge. It counts as no deeper there than
 * it has been carried, so a finger that trembles on a row at the edge scrolls nothing.
 */
export function edgeScrollSpeed(y: number, travelled: number, viewportHeight: number) {
  const zone = Math.min(EDGE_ZONE, viewportHeight / 3);
  const nearness = travelled < 0 ? zone - y : y - (viewportHeight - zone);
  const depth = Math.min(nearness, Math.abs(travelled) - TAP_SLOP);
  return Math.sign(travelled) * clamp(depth / zone, 0, 1) ** 2 * TOP_SPEED;
}

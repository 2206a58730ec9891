import { moveCurrency } from '~/entity/converter';
import { hapticTick } from '~/entity/preferences';
import { clamp } from '~/shared/lib/numbers/clamp';
import { edgeScrollSpeed } from '../lib/reorder';
import { positionNear, type RowList } from './rowList';
import { useTouchedRow, type Lift } from './useTouchedRow';

/** Aims a dragged row each frame, and scrolls the list at its edges. Returns the end of the drag. */
export function startReorder(lift: Lift, list: RowList) {
  const { code, from, top, height, windowHeight, travel } = lift;
  let scrolled = list.getAbsoluteLastScrollOffset();
  let to = from;

  const middle = (travelled: number) => clamp(top + travelled + height / 2, 0, windowHeight);

  function aim(travelled: number) {
    const target = positionNear(middle(travelled), list, scrolled);
    if (target === to) return;
    to = target;
    useTouchedRow.setState({ lift: { ...lift, to } });
    hapticTick();
  }

  let lastFrameAt: number | undefined;
  let frame = requestAnimationFrame(function follow(now) {
    const travelled = travel.get();
    const step =
      edgeScrollSpeed(middle(travelled), travelled, windowHeight) * (now - (lastFrameAt ?? now));
    const end = Math.max(list.getChildContainerDimensions().height - windowHeight, scrolled);
    lastFrameAt = now;
    if (step !== 0) {
      scrolled = clamp(scrolled + step, 0, end);
      list.scrollToOffset({ offset: scrolled, animated: false });
    } else {
      // A mouse wheel can scroll the list in mid-drag.
      scrolled = list.getAbsoluteLastScrollOffset();
    }
    aim(travelled);
    frame = requestAnimationFrame(follow);
  });

  /** Without a distance, the row goes back to where it was. */
  return function endReorder(droppedAfter?: number) {
    cancelAnimationFrame(frame);
    if (droppedAfter === undefined) return;
    aim(droppedAfter);
    if (to !== from) void moveCurrency(code, to);
  };
}

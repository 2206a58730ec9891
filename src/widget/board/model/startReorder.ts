import type { FlashListRef } from '@shopify/flash-list';
import { moveCurrency, useConverter } from '~/entity/converter';
import type { CurrencyCode } from '~/entity/currency';
import { hapticTick } from '~/entity/preferences';
import { clamp } from '~/shared/lib/clamp';
import type { Motion } from '~/shared/ui';
import { edgeScrollSpeed, positionAt } from '../lib/reorder';
import { useBoardMotion } from './boardMotion';

export interface Reorder {
  /** Takes how far the finger is from where it landed. */
  follow(travelled: number): void;
  finish(isDropped: boolean): void;
}

/**
 * One drag, from lift to drop. A ghost follows the finger, because the row's own cell is recycled
 * once the list has scrolled past it.
 */
export function startReorder(
  code: CurrencyCode,
  list: FlashListRef<CurrencyCode>,
  ghost: Motion
): Reorder | null {
  const codes = useConverter.getState().list;
  const from = codes.indexOf(code);
  const row = list.getLayout(from);
  if (!row || useBoardMotion.getState().drag) return null;

  const { height } = row;
  const viewport = list.getWindowSize().height;
  let scrolled = list.getAbsoluteLastScrollOffset();
  const liftedAt = row.y - scrolled;
  let travelled = 0;
  let to = from;

  const middle = () => clamp(liftedAt + travelled + height / 2, 0, viewport);

  function aim() {
    ghost.moveTo({ y: clamp(liftedAt + travelled, 0, Math.max(viewport - height, 0)) });
    const rowTops = codes.map((_, position) => list.getLayout(position)?.y ?? Infinity);
    const target = positionAt(middle() + scrolled, rowTops);
    if (target === to) return;
    to = target;
    useBoardMotion.setState({ drag: { code, from, to, height } });
    hapticTick();
  }

  let lastFrameAt: number | undefined;
  let frame = requestAnimationFrame(function scrollAtEdges(now) {
    const step = edgeScrollSpeed(middle(), travelled, viewport) * (now - (lastFrameAt ?? now));
    const end = Math.max(list.getChildContainerDimensions().height - viewport, scrolled);
    lastFrameAt = now;
    if (step !== 0) {
      scrolled = clamp(scrolled + step, 0, end);
      list.scrollToOffset({ offset: scrolled, animated: false });
    } else {
      // A mouse wheel can scroll the list in mid-drag.
      scrolled = list.getAbsoluteLastScrollOffset();
    }
    aim();
    frame = requestAnimationFrame(scrollAtEdges);
  });

  useBoardMotion.setState({ drag: { code, from, to, height } });
  hapticTick();
  aim();

  return {
    follow(distance) {
      travelled = distance;
      aim();
    },
    finish(isDropped) {
      cancelAnimationFrame(frame);
      if (isDropped && to !== from) moveCurrency(code, to);
      useBoardMotion.setState({ drag: null });
    },
  };
}

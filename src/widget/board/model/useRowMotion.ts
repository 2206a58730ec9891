import { useLayoutEffect, useRef } from 'react';
import type { CurrencyCode } from '~/entity/currency';
import { useMotion } from '~/shared/ui';
import { sidestep } from '../lib/reorder';
import { SWAP_DURATION, useBoardMotion } from './boardMotion';

const SIDESTEP_DURATION = 160;

/** Moves a row's face for swaps and drags, and wipes any pose when its cell is recycled. */
export function useRowMotion(code: CurrencyCode, position: number) {
  const motion = useMotion();
  const y = useBoardMotion(({ drag }) => sidestep(position, drag));
  const isLifted = useBoardMotion(({ drag }) => drag?.code === code);
  const lastSlot = useRef<string>(null);

  useLayoutEffect(() => {
    const slot = `${code} ${position}`;
    const isSameSlot = lastSlot.current === slot;
    lastSlot.current = slot;

    const { descent, drag } = useBoardMotion.getState();
    if (descent?.code === code) {
      useBoardMotion.setState({ descent: null });
      motion.current?.moveTo({}, { from: { y: -descent.distance }, duration: SWAP_DURATION });
    } else if (isLifted) {
      motion.current?.moveTo({ opacity: 0 });
    } else {
      motion.current?.moveTo({ y }, { duration: isSameSlot && drag ? SIDESTEP_DURATION : 0 });
    }
  }, [code, position, y, isLifted, motion]);

  return motion;
}

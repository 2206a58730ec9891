import { createStore } from 'zustand';
import { isWithin } from '../numbers/isWithin';

const FEW_FRAMES = 100;

const scroll = createStore(() => ({ offset: 0, movedAt: 0, movedBeforeAt: 0 }));

export const noteScroll = (offset: number) =>
  scroll.setState((last) =>
    offset === last.offset ? last : { offset, movedAt: Date.now(), movedBeforeAt: last.movedAt }
  );

/** A finger that lands on a moving list means to stop it. A single jump is not movement. */
export const isCoasting = () => isWithin(FEW_FRAMES, scroll.getState().movedBeforeAt, Date.now());

import type { Spot } from '~/shared/lib/touch/finger';

/** What a finger's movement has turned out to be. */
export type Stroke = 'resting' | 'swipe' | 'drag' | 'stray';

/** The list's one finger, as the UI thread knows it. */
export interface RowFinger extends Spot {
  id: number;
  isOnHandle: boolean;
  /** It has rested on the handle until the row lifted, so any move drags. */
  hasLifted?: boolean;
  stroke: Stroke;
  strokeStartedAt: number;
}

export interface Landing {
  spot: Spot;
  /** How far down the list's window. */
  y: number;
  isOnHandle: boolean;
}

/** What the gesture reports of that finger. */
export interface FingerEvents {
  land: (landing: Landing) => void;
  move: (stroke: Stroke) => void;
  release: (travelled: number, duration: number) => void;
  cancel: () => void;
}

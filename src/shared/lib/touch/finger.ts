/** A place in the window. */
export interface Spot {
  x: number;
  y: number;
}

export interface Area extends Spot {
  width: number;
  height: number;
}

/** How far a finger may slide and still be tapping. */
export const TAP_SLOP = 12;

/** How long a finger rests on a number before lifting it would copy. */
export const HOLD_TO_COPY = 500;

const FINGERTIP = 60;

export const fingertipAt = ({ x, y }: Spot): Area => ({
  x: x - FINGERTIP / 2,
  y: y - FINGERTIP / 2,
  width: FINGERTIP,
  height: FINGERTIP,
});

export const isInside = ({ x, y }: Spot, area: Area) =>
  x >= area.x && x < area.x + area.width && y >= area.y && y < area.y + area.height;

export const distanceBetween = (from: Spot, to: Spot) => Math.hypot(to.x - from.x, to.y - from.y);

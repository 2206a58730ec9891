// A touch on a row or a field is known to be a tap only as it lifts, and by then the other thumb may
// have begun the new number. So keys that land meanwhile wait for it, in order.

interface OtherTouch {
  /** Null once the touch has acted, or can no longer be a tap. */
  waiting: (() => unknown)[] | null;
}

let lastTouch: OtherTouch = { waiting: null };

/** For a finger that lands off the keypad. Returns the function that lets the keys through. */
export function makeKeysWait() {
  const touch: OtherTouch = { waiting: [] };
  lastTouch = touch;
  return function letKeysThrough() {
    const presses = touch.waiting ?? [];
    touch.waiting = null;
    for (const press of presses) press();
  };
}

/** For a key as it lands, which is what settles its place, whenever it may act. */
export function takeTurn() {
  const ahead = lastTouch;
  return {
    /** Gives the press's result only if it did not have to wait. */
    act: <Result>(press: () => Result) =>
      ahead.waiting ? void ahead.waiting.push(press) : press(),
    hasTouchFollowed: () => ahead !== lastTouch,
  };
}

export type Turn = ReturnType<typeof takeTurn>;

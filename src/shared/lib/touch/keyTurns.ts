// A touch on a row is known to be a tap only as it lifts, and by then the other thumb may have begun
// the new amount. So keys that land meanwhile wait for it, in order.

interface ListTouch {
  /** Null once the touch has acted, or can no longer be a tap. */
  waiting: (() => unknown)[] | null;
}

let lastListTouch: ListTouch = { waiting: null };

/** For a finger that lands on the list. Returns the function that lets the keys through. */
export function makeKeysWait() {
  const touch: ListTouch = { waiting: [] };
  lastListTouch = touch;
  return function letKeysThrough() {
    const presses = touch.waiting ?? [];
    touch.waiting = null;
    for (const press of presses) press();
  };
}

/** For a key as it lands, which is what settles its place, whenever it may act. */
export function takeTurn() {
  const ahead = lastListTouch;
  return {
    /** Gives the press's result only if it did not have to wait. */
    act: <Result>(press: () => Result) =>
      ahead.waiting ? void ahead.waiting.push(press) : press(),
    wasListTouchedSince: () => ahead !== lastListTouch,
  };
}

export type Turn = ReturnType<typeof takeTurn>;

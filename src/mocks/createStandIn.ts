import { success, type Answer } from './answers';

/** The rates provider for Jest, the browser tests, the benchmark and the demo. */
export function createStandIn(now: () => number | Promise<number>) {
  let answer = success();
  let gate: Promise<void> | undefined;

  const standIn = {
    calls: 0,

    answerWith(next: Answer) {
      answer = next;
    },

    /** Makes the next request slow: it is answered when the returned function is called. */
    holdNext() {
      let release = () => {};
      gate = new Promise((resolve) => (release = resolve));
      return release;
    },

    async reply() {
      const [chosen, wait] = [answer, gate];
      gate = undefined;
      standIn.calls += 1;
      await wait;
      return chosen(await now());
    },
  };
  return standIn;
}

export type StandIn = ReturnType<typeof createStandIn>;

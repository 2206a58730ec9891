export const NOW = Date.parse('2027-01-06T09:00:00Z');

/** Moves the date without firing timers, as happens to a suspended app. */
export const shiftClock = (span) => jest.setSystemTime(Date.now() + span);

/** Lets storage, the stand-in and all that waits on them finish. No time passes. */
export async function drain() {
  for (let turn = 0; turn < 25; turn++) {
    await new Promise((resolve) => setImmediate(resolve));
    jest.advanceTimersByTime(0);
  }
}

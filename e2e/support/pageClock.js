// Runs in the page ahead of the app. Long timers (a toast's, Undo's, a retry's) fire only when a
// test lets time pass, so a stalled machine cannot sleep through what the test looks for.
const [realNow, realSetTimeout, realClearTimeout] = [Date.now, setTimeout, clearTimeout];
const held = new Map();
let passed = 0;

Date.now = () => realNow() + Number(sessionStorage.skew ?? 0);

window.pageClock = {
  shortestHeld: 2000,
  sleep: (span) => new Promise((resolve) => realSetTimeout(resolve, span)),
  pass(span) {
    passed += span;
    for (const [id, { dueAt, run }] of [...held]) if (dueAt <= passed && held.delete(id)) run();
  },
};

window.setTimeout = (task, delay, ...values) => {
  if (!(delay >= window.pageClock.shortestHeld)) return realSetTimeout(task, delay, ...values);
  const id = realSetTimeout(() => {});
  held.set(id, { dueAt: passed + delay, run: () => task(...values) });
  return id;
};

window.clearTimeout = (id) => {
  held.delete(id);
  realClearTimeout(id);
};

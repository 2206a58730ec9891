const TAG = '[gulf-converter] ';
const lines = [];

/** Collects the app's log in place of printing it. Any other output goes through. */
export function captureLog() {
  for (const level of ['warn', 'error']) {
    const print = console[level];
    console[level] = (...parts) =>
      String(parts[0]).startsWith(TAG)
        ? lines.push(parts.join(' ').slice(TAG.length))
        : print(...parts);
  }
  beforeEach(() => void lines.splice(0));
}

export const logged = () => [...lines];

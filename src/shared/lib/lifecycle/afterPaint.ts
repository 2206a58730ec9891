/** A frame's callback runs before its paint, and a timer set there runs after it. */
export function afterPaint(task: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(task)));
  return function cancel() {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** A frame's callback runs before its paint, and a timer set there runs after it. */
export const afterPaint = (task: () => void) => void requestAnimationFrame(() => setTimeout(task));

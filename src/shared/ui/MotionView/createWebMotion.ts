import { motionDuration } from '../../lib/reduceMotion';
import { AT_REST, EASE_OUT, type Motion, type Pose } from './motion';

const easing = `cubic-bezier(${EASE_OUT.join()})`;

/** Holds only what is not at rest, so a fade gives the browser no transform to track. */
function toKeyframe(pose: Pose) {
  const { x, y, scale, opacity } = { ...AT_REST, ...pose };
  const isMoved = x !== 0 || y !== 0 || scale !== 1;
  return {
    ...(opacity !== 1 && { opacity }),
    ...(isMoved && { transform: `translate(${x}px, ${y}px) scale(${scale})` }),
  };
}

function currentKeyframe(element: Element) {
  const { opacity, transform } = getComputedStyle(element);
  return { opacity, transform };
}

export function createWebMotion(element: HTMLElement): Motion {
  let last: { animation: Animation; from?: Pose; to: Pose } | undefined;

  return {
    moveTo(to, { duration: wanted = 0, from } = {}) {
      const duration = motionDuration(wanted);
      // Every key repeats the same fade, and a replay costs far less than a new animation.
      if (duration > 0 && from && last?.from === from && last.to === to) {
        last.animation.currentTime = 0;
        return last.animation.play();
      }

      const start = duration > 0 && (from ? toKeyframe(from) : currentKeyframe(element));
      last?.animation.cancel();
      last = undefined;
      Object.assign(element.style, { opacity: '', transform: '' }, toKeyframe(to));
      if (!start) return;
      last = {
        from,
        to,
        animation: element.animate({ ...start, offset: 0 }, { duration, easing }),
      };
    },
  };
}

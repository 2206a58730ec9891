import { useImperativeHandle, useRef } from 'react';
import { motionDuration } from '../../lib/reduceMotion';
import { AT_REST, EASE_OUT, type MotionViewProps, type Pose } from './motion';

const easing = `cubic-bezier(${EASE_OUT.join()})`;

function toKeyframe(pose: Pose) {
  const { x, y, scale, opacity } = { ...AT_REST, ...pose };
  const isMoved = x !== 0 || y !== 0 || scale !== 1;
  return { opacity, transform: isMoved ? `translate(${x}px, ${y}px) scale(${scale})` : 'none' };
}

function currentKeyframe(element: Element) {
  const { opacity, transform } = getComputedStyle(element);
  return { opacity, transform };
}

/** The browser animates off the main thread by itself, which spares it Reanimated's 750 kB. */
export function MotionView({ ref, children }: MotionViewProps) {
  const element = useRef<HTMLDivElement>(null);
  const running = useRef<Animation>(null);

  useImperativeHandle(
    ref,
    () => ({
      moveTo(to, { duration: wanted = 0, from } = {}) {
        if (!element.current) return;
        const duration = motionDuration(wanted);
        const start = duration > 0 && (from ? toKeyframe(from) : currentKeyframe(element.current));
        const end = toKeyframe(to);
        running.current?.cancel();
        Object.assign(element.current.style, end);
        running.current = start
          ? element.current.animate([start, end], { duration, easing })
          : null;
      },
    }),
    []
  );

  return (
    <div ref={element} className="pointer-events-none flex flex-col">
      {children}
    </div>
  );
}

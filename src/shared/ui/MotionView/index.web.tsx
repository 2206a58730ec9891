import { clsx } from 'clsx';
import { useImperativeHandle, useRef } from 'react';
import { motionDuration } from '../../lib/reduceMotion';
import { AT_REST, EASE_OUT, type MotionViewProps, type Pose } from './motion';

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

/** The browser animates off the main thread by itself, which spares it Reanimated's 750 kB. */
export function MotionView({ ref, isBusy, children }: MotionViewProps) {
  const element = useRef<HTMLDivElement>(null);
  const last = useRef<{ animation: Animation; from?: Pose; to: Pose }>(null);

  useImperativeHandle(
    ref,
    () => ({
      moveTo(to, { duration: wanted = 0, from } = {}) {
        if (!element.current) return;
        const duration = motionDuration(wanted);
        if (duration > 0 && from && last.current?.from === from && last.current.to === to) {
          last.current.animation.currentTime = 0;
          return last.current.animation.play();
        }
        const start = duration > 0 && (from ? toKeyframe(from) : currentKeyframe(element.current));
        last.current?.animation.cancel();
        Object.assign(element.current.style, { opacity: '', transform: '' }, toKeyframe(to));
        last.current = start
          ? {
              from,
              to,
              animation: element.current.animate({ ...start, offset: 0 }, { duration, easing }),
            }
          : null;
      },
    }),
    []
  );

  return (
    <div
      ref={element}
      className={clsx('pointer-events-none flex flex-col', isBusy && 'will-change-[opacity]')}>
      {children}
    </div>
  );
}

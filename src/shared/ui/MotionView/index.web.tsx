import { useImperativeHandle, useRef } from 'react';
import type { MotionViewProps } from './motion';
import { createWebMotion } from './createWebMotion';

/** The browser animates off the main thread by itself, which spares it Reanimated's 750 kB. */
export function MotionView({ ref, children }: MotionViewProps) {
  const element = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => createWebMotion(element.current as HTMLDivElement), []);
  return (
    <div ref={element} className="pointer-events-none flex flex-col">
      {children}
    </div>
  );
}

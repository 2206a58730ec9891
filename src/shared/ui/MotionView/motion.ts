import { useRef, type ReactNode, type Ref } from 'react';

export const AT_REST = { x: 0, y: 0, scale: 1, opacity: 1 };

/** What a pose leaves out is at rest. */
export type Pose = Partial<typeof AT_REST>;

export const EASE_OUT = [0.2, 0.8, 0.2, 1] as const;

export interface Motion {
  /** Takes the pose: at once without a duration or under reduce motion, and with no React render. */
  moveTo(pose: Pose, options?: { duration?: number; from?: Pose }): void;
}

export interface MotionViewProps {
  ref: Ref<Motion>;
  children: ReactNode;
}

export const useMotion = () => useRef<Motion>(null);

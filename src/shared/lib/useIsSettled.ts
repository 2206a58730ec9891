import { create } from 'zustand';
import { afterPaint } from './afterPaint';

/** True from the frame after the first screen. What nobody needs in that first frame waits for it. */
export const useIsSettled = create<boolean>(() => false);

export const settleAfterPaint = () => afterPaint(() => useIsSettled.setState(true));

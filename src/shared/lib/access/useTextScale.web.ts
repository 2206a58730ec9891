import { create } from 'zustand';

const NORMAL_FONT_SIZE = 16;

const readScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / NORMAL_FONT_SIZE;

/** A browser's fontScale is always 1, so the root font size stands in for it. */
export const useTextScale = create<number>((set) => {
  // No event tells of a new font size, but a box one rem wide resizes with it.
  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.cssText = 'position:fixed;width:1rem;height:0';
  new ResizeObserver(() => set(readScale())).observe(probe);
  return readScale();
});

import { useWindowDimensions } from 'react-native';
import {
  COLUMN_WIDTH,
  COMPACT_HEIGHT,
  CROWDED_WIDTH,
  LOW_HEIGHT,
  SIDE_KEYPAD_WIDTH,
} from '../consts/layout';
import { useTextScale } from './useTextScale';

/** How much room the window gives, and how large its text should be. */
export function useRoom() {
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  // Parts that cannot scroll stop growing where they would squeeze the list out.
  const pinnedLimit = Math.max(1.25, Math.min(width / 260, height / 500));
  const isLow = height < LOW_HEIGHT && width > height;
  return {
    listWidth: Math.min(width, COLUMN_WIDTH) - (isLow ? SIDE_KEYPAD_WIDTH : 0),
    isLow,
    isCompact: height < COMPACT_HEIGHT,
    /** Large text on a phone leaves no room for labels side by side. */
    isCrowded: width / textScale < CROWDED_WIDTH,
    textScale,
    pinnedScale: Math.min(textScale, pinnedLimit),
  };
}

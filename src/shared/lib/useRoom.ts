import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, COMPACT_HEIGHT } from '../consts/layout';
import { useTextScale } from './useTextScale';

/** How much room the window gives, and how large its text should be. */
export function useRoom() {
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  // Parts that cannot scroll stop growing where they would squeeze the list out.
  const pinnedLimit = Math.max(1.25, Math.min(width / 260, height / 500));
  return {
    width: Math.min(width, COLUMN_WIDTH),
    isCompact: height < COMPACT_HEIGHT,
    textScale,
    pinnedScale: Math.min(textScale, pinnedLimit),
  };
}

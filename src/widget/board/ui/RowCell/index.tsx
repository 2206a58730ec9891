import Animated from 'react-native-reanimated';
import { motionDuration } from '~/shared/lib/access/motion';
import { usePalette, type CellProps } from '~/shared/ui';
import { sidestep } from '../../lib/reorder';
import { useTouchedRow } from '../../model/useTouchedRow';

const SIDESTEP_DURATION = 160;

const HIDDEN = { opacity: 0 };

/** Shows what a finger is doing to the row at its position. At rest it animates nothing. */
export function RowCell({ index, style, ...props }: CellProps) {
  const { surface } = usePalette();
  const isPressed = useTouchedRow(({ pressedPosition }) => pressedPosition === index);
  const isLifted = useTouchedRow(({ lift }) => lift?.from === index);
  const step = useTouchedRow(({ lift }) => (lift?.kind === 'drag' ? sidestep(index, lift) : null));
  return (
    <Animated.View
      testID="cell"
      style={[
        style,
        isPressed && { backgroundColor: surface },
        isLifted && HIDDEN,
        step !== null && {
          transform: [{ translateY: step }],
          transitionProperty: 'transform',
          transitionDuration: motionDuration(SIDESTEP_DURATION),
        },
      ]}
      {...props}
    />
  );
}

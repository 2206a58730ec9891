import type { ViewProps } from 'react-native';
import { Touchable } from '../Touchable';

/** Content that a long press acts on. It is no button to a screen reader or a keyboard. */
export function HoldArea({ onHold, ...props }: ViewProps & { onHold: () => void }) {
  return (
    <Touchable
      role={undefined}
      accessible={false}
      tabIndex={-1}
      className="select-none"
      onLongPress={onHold}
      {...props}
    />
  );
}

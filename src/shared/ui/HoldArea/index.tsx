import { Touchable, type TouchableProps } from '../Touchable';

/** Content that a long press acts on. It is no button to a screen reader or a keyboard. */
export function HoldArea({ onHold, ...props }: TouchableProps & { onHold: () => void }) {
  return (
    <Touchable
      role={undefined}
      accessible={false}
      tabIndex={-1}
      isRepeatable
      className="select-none"
      onLongPress={onHold}
      {...props}
    />
  );
}

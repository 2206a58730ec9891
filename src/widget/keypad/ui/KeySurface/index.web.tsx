import { clsx } from 'clsx';
import { useRef, type SyntheticEvent } from 'react';
import type { KeySurfaceProps } from './props';

const preventDefault = (event: SyntheticEvent) => event.preventDefault();

/** Each finger has pointer events of its own, while fingers that overlap in time give no click. */
export function KeySurface(props: KeySurfaceProps) {
  const { actsOn, onAct, label, isDisabled, className, fillClassName, testID, children } = props;
  const isHeld = useRef(false);
  return (
    <button
      type="button"
      aria-label={label}
      aria-disabled={isDisabled}
      disabled={isDisabled}
      data-testid={testID}
      className={clsx(
        'flex touch-manipulation select-none enabled:active:bg-pressed',
        className,
        fillClassName
      )}
      onContextMenu={preventDefault}
      // A key that took the focus from a mouse would be typed again by Enter.
      onMouseDown={preventDefault}
      onPointerDown={({ button }) => {
        isHeld.current = button === 0 && !isDisabled;
        if (isHeld.current && actsOn === 'landing') onAct();
      }}
      onPointerUp={() => {
        if (isHeld.current && actsOn === 'release') onAct();
        isHeld.current = false;
      }}
      onPointerLeave={() => (isHeld.current = false)}
      // A click that counts no presses comes from a keyboard or a screen reader, with no pointer.
      onClick={({ detail }) => {
        if (detail === 0) onAct();
      }}>
      {children}
    </button>
  );
}

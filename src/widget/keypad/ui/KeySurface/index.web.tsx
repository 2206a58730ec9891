import { clsx } from 'clsx';
import type { KeySurfaceProps } from './props';

/** Each finger has pointer events of its own, so keys that overlap in time all count. */
export function KeySurface(props: KeySurfaceProps) {
  const { actsOn, onAct, label, isDisabled, className, fillClassName, testID, children } = props;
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
      onContextMenu={(event) => event.preventDefault()}
      onPointerDown={({ button }) => {
        if (actsOn === 'landing' && button === 0 && !isDisabled) onAct();
      }}
      // A click that counts no presses comes from a keyboard or a screen reader, with no landing.
      onClick={({ detail }) => {
        if (actsOn === 'release' || detail === 0) onAct();
      }}>
      {children}
    </button>
  );
}

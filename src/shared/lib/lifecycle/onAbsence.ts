import { MINUTE } from '../../consts/time';
import { onPresenceChange } from './appState';
import { isWithin } from '../numbers/isWithin';

/** Calls back on a return after a minute or more, when the user has a new price in mind. */
export function onAbsence(listener: () => void) {
  let leftAt: number | null = null;
  return onPresenceChange((isActive) => {
    if (!isActive) {
      leftAt ??= Date.now();
      return;
    }
    if (leftAt !== null && !isWithin(MINUTE - 1, leftAt, Date.now())) listener();
    leftAt = null;
  });
}

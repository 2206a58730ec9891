import { useEffect } from 'react';
import { selectAmount } from '~/entity/converter';
import { MINUTE } from '~/shared/consts/time';
import { onPresenceChange } from '~/shared/lib/appState';
import { isWithin } from '~/shared/lib/isWithin';

/** After a minute away the user has a new price in mind; after a glance elsewhere, the same one. */
export function useSelectAfterAbsence() {
  useEffect(() => {
    let leftAt: number | null = null;
    return onPresenceChange((isActive) => {
      if (!isActive) {
        leftAt ??= Date.now();
        return;
      }
      if (leftAt !== null && !isWithin(MINUTE - 1, leftAt, Date.now())) selectAmount();
      leftAt = null;
    });
  }, []);
}

import { useCallback, useSyncExternalStore } from 'react';
import { followAmount, type DigitsProps } from '../../model/followAmount';
import { shownAmount, useFigures } from '../../model/useFigures';

/** The bare text of an amount, which is all that most keys redraw. */
export function Digits({ code, motion }: DigitsProps) {
  const follow = useCallback(
    (redraw: () => void) => followAmount({ code, motion }, redraw),
    [code, motion]
  );
  return useSyncExternalStore(follow, () => shownAmount(useFigures.getState(), code));
}

import { lastTypedKey, typeKey, type TypedKey } from './amountActions';
import { commit } from './persistence';
import { useConverter } from './useConverter';

/**
 * A touch is known to be a tap only as it lifts, and by then the other thumb may have begun the
 * new amount. Taking the turn puts the tap ahead of those keys.
 */
export function reserveTurn() {
  let since: TypedKey[] = [];
  return {
    close: lastTypedKey.subscribe((typed) => {
      // Backspace was aimed at the digits in view, so it keeps its place.
      since = typed && typed.key !== 'backspace' ? [...since, typed] : [];
    }),

    take(act: () => void) {
      const later = since.filter(({ baseCode }) => baseCode === useConverter.getState().baseCode);
      if (later[0]) void commit(later[0].before);
      act();
      for (const { key } of later) typeKey(key);
    },
  };
}

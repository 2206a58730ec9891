import { useConverter } from '~/entity/converter';
import { usePreferences } from '~/entity/preferences';

/** The home currency, the base and the list, in that order. */
export function ownCurrencies() {
  const { baseCode, list } = useConverter.getState();
  return [...new Set([usePreferences.getState().home, baseCode, ...list])];
}

import { Platform } from 'react-native';

export const fullIntl = Intl;

function NumberFormat(tag, options) {
  // iOS drops a tag's extensions, and with them any request for the digits 0–9.
  const kept = Platform.OS === 'ios' ? tag?.replace(/-u-.*/, '') : tag;
  const full = new fullIntl.NumberFormat(kept, options);
  // Unary plus throws on a BigInt and turns a string into a float, as Hermes does.
  return { format: (value) => full.format(+value), resolvedOptions: () => full.resolvedOptions() };
}

/** Takes away what Node has and a phone does not. */
export function becomeHermes() {
  const { DateTimeFormat, Collator, getCanonicalLocales } = fullIntl;
  globalThis.Intl = { NumberFormat, DateTimeFormat, Collator, getCanonicalLocales };
  delete Array.prototype.toSorted;
  delete Object.groupBy;
  delete Map.groupBy;
}

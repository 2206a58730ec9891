const fullIntl = Intl;

function NumberFormat(tag, options) {
  // iOS drops a tag's extensions, and with them any request for the digits 0–9.
  const full = new fullIntl.NumberFormat(tag?.replace(/-u-.*/, ''), options);
  // Unary plus throws on a BigInt and turns a string into a float, as Hermes does.
  return { format: (value) => full.format(+value), resolvedOptions: () => full.resolvedOptions() };
}

/** Takes from Intl what Node has and a phone does not. */
export const hermesIntl = {
  NumberFormat,
  DateTimeFormat: fullIntl.DateTimeFormat,
  Collator: fullIntl.Collator,
  getCanonicalLocales: fullIntl.getCanonicalLocales,
};

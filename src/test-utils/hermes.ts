/** Takes from Intl, for one test file, what Node has and a phone does not. */
export function withoutWhatHermesLacks() {
  const full = Intl;

  function NumberFormat(...settings) {
    const { format } = new full.NumberFormat(...settings);
    // Unary plus throws on a BigInt and turns a string into a float, as Hermes does.
    return { format: (value) => format(+value) };
  }

  beforeAll(() => {
    globalThis.Intl = {
      NumberFormat,
      DateTimeFormat: full.DateTimeFormat,
      Collator: full.Collator,
    };
  });
  afterAll(() => {
    globalThis.Intl = full;
  });
}

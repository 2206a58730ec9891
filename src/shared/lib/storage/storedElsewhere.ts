/** A phone runs one copy of the app. A browser's twin hears of what other tabs store. */
export const onStoredElsewhere = (_listener: () => void) => () => undefined;

/** A closed tab runs nothing; the refresh on return covers the browser. */
export const scheduleBackgroundRefresh = () => undefined;

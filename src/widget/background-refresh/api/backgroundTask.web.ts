// A closed tab runs nothing; the refresh on return covers the browser.
export const defineBackgroundRefresh = () => undefined;
export const scheduleBackgroundRefresh = () => undefined;

/** On a phone a gesture takes its touch from the list; only the browser's twin has work to do. */
export const preventFling = () => () => undefined;

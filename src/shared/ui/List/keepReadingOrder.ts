/** A phone's screen readers go by where rows are drawn; only the browser's twin has work to do. */
export const keepReadingOrder = (_listId: string) => undefined;

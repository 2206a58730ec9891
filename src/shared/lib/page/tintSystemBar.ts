/** A phone's bars are clear. The browser's twin colours the one above an installed page. */
export const tintSystemBar = (_colour: string) => undefined;

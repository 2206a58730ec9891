/** A phone or a tablet always is. The browser's twin asks, as it may be on a computer. */
export const isTouchScreen = () => true;

// A browser's gestures need no root, so their library can wait until after the first frame.
export { Fragment as GestureRoot } from 'react';

import type { Keystroke } from '../lib/keyForKeystroke';

/** React Native gives no key events outside a text field; the browser's twin has them. */
export const usePhysicalKeys = (_press: (key: Keystroke) => void, _isInFront: boolean) => undefined;

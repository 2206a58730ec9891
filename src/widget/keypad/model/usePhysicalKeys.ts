import type { KeyName } from '../lib/keyGrid';

/** React Native gives no key events outside a text field; the browser's twin has them. */
export const usePhysicalKeys = (_press: (key: KeyName) => void, _isInFront: boolean) => undefined;

import type { AmountKey } from '~/entity/currency';

/** React Native gives no key events outside a text field; the browser's twin has them. */
export const usePhysicalKeys = (_press: (key: AmountKey) => void, _isInFront: boolean) => undefined;

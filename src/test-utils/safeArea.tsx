import { Platform } from 'react-native';
import { WINDOW } from './phone';

const library = jest.requireActual('react-native-safe-area-context');

/** The status bar and the home bar, which lie over the window on both platforms. */
export const INSETS = {
  left: 0,
  right: 0,
  ...Platform.select({ ios: { top: 47, bottom: 34 }, android: { top: 24, bottom: 24 } }),
};

const METRICS = {
  insets: INSETS,
  frame: { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height },
};

/** On a phone nothing is drawn until the insets are known. In tests the router would start with none. */
export const safeArea = {
  ...library,
  SafeAreaProvider: (props) => <library.SafeAreaProvider {...props} initialMetrics={METRICS} />,
};

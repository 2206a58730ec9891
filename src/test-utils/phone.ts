import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Dimensions,
  Platform,
} from 'react-native';

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const ROW_HEIGHT = 60;

/** The system around the app, as the native modules' mocks see it. */
export const phone = {
  disk: new Map(),
  unreadableKeys: new Set(),
  isDiskFull: false,
  isConnected: true,
  connectionType: 'wifi',
  /** An answer comes so slowly that it never ends, though the line is never silent for long. */
  isTrickling: false,
  languageTag: 'en-QA',
  listHeight: 0,
};

const emitter = (source) => ({
  listen: (name, listener) => DeviceEventEmitter.addListener(`${source} ${name}`, listener),
  tell: (name, event) => DeviceEventEmitter.emit(`${source} ${name}`, event),
});

const [appState, accessibility] = [emitter('AppState'), emitter('AccessibilityInfo')];

/** iOS tells of changes alone, and an app that leaves is first inactive. */
export function setAppState(state) {
  if (Platform.OS === 'ios') {
    if (state === AppState.currentState) return;
    if (state === 'background') setAppState('inactive');
  }
  AppState.currentState = state;
  appState.tell('change', state);
}

/** Android calls a connection that it cannot name "unknown", and not connected. */
export function connectionState() {
  if (phone.isConnected === null) return { type: 'unknown', isConnected: false };
  return {
    type: phone.isConnected ? phone.connectionType : 'none',
    isConnected: phone.isConnected,
  };
}

export function setConnected(isConnected, connectionType = phone.connectionType) {
  Object.assign(phone, { isConnected, connectionType });
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connectionState());
}

export const setReduceMotion = (isReduced) => accessibility.tell('reduceMotionChanged', isReduced);

export const spoken = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]) => words);

export function resetPhone() {
  Object.assign(phone, {
    isDiskFull: false,
    isConnected: true,
    connectionType: 'wifi',
    isTrickling: false,
    languageTag: 'en-QA',
  });
  // Tall enough to show the whole starter list.
  phone.listHeight = 1000;
  phone.disk.clear();
  phone.unreadableKeys.clear();
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  AppState.currentState = 'active';
  AppState.addEventListener = appState.listen;
  AccessibilityInfo.addEventListener = accessibility.listen;
}

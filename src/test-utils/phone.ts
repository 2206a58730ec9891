import { AccessibilityInfo, AppState, Dimensions } from 'react-native';

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const ROW_HEIGHT = 60;

/** The system around the app, as the native modules' mocks see it. */
export const phone = {
  disk: new Map(),
  unreadableKeys: new Set(),
  isDiskFull: false,
  isConnected: true,
  connectionType: 'wifi',
  languageTag: 'en-QA',
  listHeight: 0,
  listeners: { appState: new Set(), connection: new Set(), reduceMotion: new Set() },
};

export function listenTo(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

const tell = (listeners, event) => [...listeners].forEach((listener) => listener(event));

export function setAppState(state) {
  AppState.currentState = state;
  tell(phone.listeners.appState, state);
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
  tell(phone.listeners.connection, connectionState());
}

export const setReduceMotion = (isReduced) => tell(phone.listeners.reduceMotion, isReduced);

export const spoken = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]) => words);

export function resetPhone() {
  Object.assign(phone, {
    isDiskFull: false,
    isConnected: true,
    connectionType: 'wifi',
    languageTag: 'en-QA',
  });
  // Tall enough to show the whole starter list.
  phone.listHeight = 1000;
  phone.disk.clear();
  phone.unreadableKeys.clear();
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => listenTo(phone.listeners.appState, listener);
  AccessibilityInfo.addEventListener = (_, listener) =>
    listenTo(phone.listeners.reduceMotion, listener);
}

import { AccessibilityInfo, AppState } from 'react-native';

/** The system around the app, as the native modules' mocks see it. */
export const phone = {
  disk: new Map(),
  unreadableKeys: new Set(),
  isDiskFull: false,
  isConnected: true,
  languageTag: 'en-QA',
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

export function setConnected(isConnected) {
  phone.isConnected = isConnected;
  tell(phone.listeners.connection, { isConnected });
}

export const setReduceMotion = (isReduced) => tell(phone.listeners.reduceMotion, isReduced);

export const spoken = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.map(([words]) => words);

export function resetPhone() {
  Object.assign(phone, { isDiskFull: false, isConnected: true, languageTag: 'en-QA' });
  phone.disk.clear();
  phone.unreadableKeys.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => listenTo(phone.listeners.appState, listener);
  AccessibilityInfo.addEventListener = (_, listener) =>
    listenTo(phone.listeners.reduceMotion, listener);
}

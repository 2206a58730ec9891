import { AppState } from 'react-native';

/** False while suspended, and when the system started the app only for its background task. */
export const isOnScreen = () => AppState.currentState !== 'background';

export function onPresenceChange(listener: (isActive: boolean) => void) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

export const onReturn = (listener: () => void) =>
  onPresenceChange((isActive) => {
    if (isActive) listener();
  });

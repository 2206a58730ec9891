import { scheduleOnRN } from 'react-native-worklets';

const isPlainObject = (value) => value?.constructor === Object && !value._isReanimatedSharedValue;

/**
 * A value as a phone's UI thread gets it. A worklet is rebuilt from its text and what it captured,
 * and any other function can only be handed back to the JavaScript thread.
 */
export function onUiThread(value) {
  if (value === scheduleOnRN)
    return (remote, ...values) => scheduleOnRN(remote.onJsThread, ...values);
  if (isPlainObject(value)) {
    return Object.fromEntries(
      Object.entries(value).map(([name, each]) => [name, onUiThread(each)])
    );
  }
  if (typeof value !== 'function') return value;
  if (value.__workletHash) {
    const rebuilt = new Function(`return (${value.__initData.code})`)();
    return rebuilt.bind({ __closure: onUiThread(value.__closure) });
  }
  const refuse = () => {
    throw new Error(`Tried to call ${value.name}, which is no worklet, on the UI thread`);
  };
  return Object.assign(refuse, { onJsThread: value });
}

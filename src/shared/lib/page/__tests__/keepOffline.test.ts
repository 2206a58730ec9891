import { keepOffline } from '../keepOffline.web';
import { useOfflineCopy } from '../useOfflineCopy';

test('npm start registers no worker, and promises no offline copy', () => {
  const register = jest.fn(async () => {});
  const before = { __DEV__, navigator: globalThis.navigator };
  Object.assign(globalThis, { __DEV__: true, navigator: { serviceWorker: { register } } });
  keepOffline();
  Object.assign(globalThis, before);
  expect(register).not.toHaveBeenCalled();
  expect(useOfflineCopy.getState().status).toBe('unavailable');
});

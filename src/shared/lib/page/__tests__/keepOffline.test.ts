import { keepOffline } from '../keepOffline.web';

test.each([
  ['npm start', true, []],
  ['a release', false, [['/sw.js']]],
])('%s (with __DEV__ %s) registers %j', (_, isDev, calls) => {
  const register = jest.fn(async () => {});
  const before = { __DEV__, navigator: globalThis.navigator };
  Object.assign(globalThis, { __DEV__: isDev, navigator: { serviceWorker: { register } } });
  keepOffline();
  Object.assign(globalThis, before);
  expect(register.mock.calls).toEqual(calls);
});

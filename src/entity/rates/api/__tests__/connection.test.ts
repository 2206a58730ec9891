import { drain } from '~/test-utils/clock';
import { setConnected } from '~/test-utils/phone';
import { isOffline, onNewConnection } from '../connection';

test.each([
  ['the one found on subscribing', 0, () => {}],
  ['the echo of a check', 0, isOffline],
  ['the same one again', 0, () => setConnected(true)],
  ['a lost one', 0, () => setConnected(false)],
  ['one that comes back', 1, () => [false, true].forEach((each) => setConnected(each))],
  ['one of another type', 1, () => setConnected(true, 'cellular')],
])('%s counts as %d new connections', async (_, count, happen) => {
  const listener = jest.fn();
  const stop = onNewConnection(listener);
  await drain();
  await happen();
  stop();
  expect(listener).toHaveBeenCalledTimes(count);
});

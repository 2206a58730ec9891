import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter, screen } from 'expo-router/testing-library';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { wait } from '~/test-utils/app';

// The one test in this file, since the root layout's module runs once in it, as in a process.
test('the root layout begins the launch, and the splash screen stays until the rows are drawn', async () => {
  let finishRead;
  AsyncStorage.getItem.mockImplementationOnce(
    () => new Promise((resolve) => (finishRead = resolve))
  );
  renderRouter('./src/app');
  await wait();
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();

  finishRead(null);
  await wait();
  expect(screen.getByTestId('amount-USD')).toHaveTextContent('27.47');
  expect(hide).toHaveBeenCalled();
  await wait();
});

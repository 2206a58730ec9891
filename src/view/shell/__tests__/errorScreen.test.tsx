import { screen } from 'expo-router/testing-library';
import * as sizes from '~/widget/board/lib/fitRow';
import { byId, launch, press, rows } from '~/test-utils/app';
import { type } from '~/test-utils/fingers';
import { stored } from '~/test-utils/disk';

test('an unexpected error shows a plain screen, and a retry finds everything as it was', async () => {
  await launch({ list: ['QAR', 'INR'] });
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = jest.spyOn(sizes, 'fitRowAmount').mockImplementation(() => {
    throw new Error('Unexpected');
  });
  await type('7');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(stored('converter').amountText).toBe('7');

  fault.mockRestore();
  log.mockRestore();
  await press('retry');
  expect(byId('base-amount')).toHaveTextContent('7');
  expect(rows()).toBe('INR');
});

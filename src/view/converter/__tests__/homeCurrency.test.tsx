import { screen } from 'expo-router/testing-library';
import { snapshotAt } from '~/mocks/records';
import { STAND_IN_RATES } from '~/mocks/standInRates';
import { byId, launch, press, relaunch } from '~/test-utils/app';
import { NOW } from '~/test-utils/clock';
import { stored } from '~/test-utils/disk';
import { tapRow, type } from '~/test-utils/fingers';
import { testInBothLanguages } from '~/test-utils/languages';

const IN_DOLLARS = { converter: { baseCode: 'USD', amountText: '100' }, list: ['USD', 'EUR'] };

test('a price in another base shows in riyals on the card, key by key and after a relaunch', async () => {
  await launch();
  expect(screen.queryByTestId('home-amount')).toBeNull();
  await tapRow('TRY');
  await type('485');
  expect(byId('home-amount')).toHaveTextContent('36.03');
  await type('0');
  await relaunch();
  expect(screen.getByText('= 360.32 QAR')).toBeOnTheScreen();
  expect(byId('base')).toHaveAccessibleName('From Turkish lira, 4,850 lira, equals 360.32 QAR');
});

testInBothLanguages('the line needs no row, and says so without a rate', async (say) => {
  await launch(IN_DOLLARS);
  expect(byId('home-amount')).toHaveTextContent('364.00');
  screen.unmount();
  const snapshot = snapshotAt(NOW, { rates: { ...STAND_IN_RATES, OMR: undefined } });
  await launch({ ...IN_DOLLARS, snapshot, preferences: { home: 'OMR' } });
  const noRate = say('No rate for OMR', 'ريال عماني: لا يتوفر سعر');
  expect(screen.getByText(noRate)).toBeOnTheScreen();
  expect(byId('base')).toHaveAccessibleName(
    say('From US dollar, 100 dollars, ', 'التحويل من دولار أمريكي، 100 دولار أمريكي، ') + noRate
  );
});

test('Settings offers the six Gulf currencies as home, and a reset leaves the choice', async () => {
  await launch(IN_DOLLARS, '/settings');
  expect(screen.getAllByTestId(/^home-[A-Z]/)).toHaveLength(6);
  await press('home-KWD');
  await press('reset');
  await press('reset-confirm');
  await press('back');
  expect(screen.getByText('= 8.434 KWD')).toBeOnTheScreen();
  expect(stored('preferences').home).toBe('KWD');
});

test('a stored home that is no Gulf currency falls back to the riyal', async () => {
  await launch({ ...IN_DOLLARS, preferences: { home: 'EUR' } });
  expect(screen.getByText('= 364.00 QAR')).toBeOnTheScreen();
});

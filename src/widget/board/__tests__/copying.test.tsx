import { setStringAsync } from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';
import { byId, launch, wait } from '~/test-utils/app';
import { hold, landOn, landOnRow } from '~/test-utils/fingers';
import { ticks } from '~/test-utils/nativeMocks';

const IN_LIRA = { converter: { baseCode: 'TRY', amountText: '4850' } };

const copies = () => setStringAsync.mock.calls.flat();
const mark = () => screen.queryByTestId('held');

describe.each([
  ['a row', () => landOnRow('USD'), '98.99', '98.99'],
  ["the card's amount", () => landOn('base-line'), '4,850', '4850'],
  ['the home line', () => landOn('home-line'), '360.32', '360.32'],
])('holding %s', (_, landOn, shown, copied) => {
  beforeEach(() => launch(IN_LIRA));

  test('marks its number with a tick, and copies it only as the finger lifts', async () => {
    const finger = await landOn();
    await wait(450);
    expect([mark(), ticks()]).toEqual([null, 0]);
    await wait(100);
    await finger.moveBy(0, 5);
    expect(mark()).toHaveTextContent(shown);
    expect([copies(), ticks()]).toEqual([[], 1]);
    await finger.release();
    expect([copies(), mark()]).toEqual([[copied], null]);
    expect(byId('base-code')).toHaveTextContent('TRY');
  });

  test.each([
    ['slides away', async (finger) => [await finger.moveBy(40, 0), await finger.release()]],
    ['is taken by the system', (finger) => finger.cancel()],
  ])('copies nothing if the finger then %s', async (_, end) => {
    const finger = await landOn();
    await wait(600);
    await end(finger);
    expect([copies(), mark()]).toEqual([[], null]);
  });

  test('marks nothing after a tap', async () => {
    await (await landOn()).release();
    await wait(600);
    expect([copies(), mark()]).toEqual([[], null]);
  });
});

test.each(['base-line', 'home-line'])(
  'a hold on the card follows its own finger, whatever another does on the %s',
  async (line) => {
    await launch(IN_LIRA);
    const finger = await landOn('base-line');
    const other = await landOn(line, { x: 300, y: 130 });
    await other.moveBy(0, 500);
    await other.release();
    await wait(600);
    await finger.release();
    expect(copies()).toEqual(['4850']);
  }
);

test('a finger that the system lost copies nothing, and the next one counts', async () => {
  await launch(IN_LIRA);
  await (await landOn('base-line')).vanish();
  await wait(600);
  await hold('home-line');
  expect([copies(), mark()]).toEqual([['360.32'], null]);
});

test('a screen reader copies either line of the card', async () => {
  await launch(IN_LIRA);
  for (const actionName of ['copyHome', 'copy'])
    fireEvent(byId('base'), 'accessibilityAction', { nativeEvent: { actionName } });
  await wait();
  expect(copies()).toEqual(['360.32', '4850']);
});

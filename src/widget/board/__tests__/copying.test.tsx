import { setStringAsync } from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';
import { byId, launch, wait } from '~/test-utils/app';
import { holdArea, landOnArea, landOnRow, tapAt, type } from '~/test-utils/fingers';
import { ticks } from '~/test-utils/nativeMocks';

const IN_LIRA = { converter: { baseCode: 'TRY', amountText: '4850' } };

const copies = () => setStringAsync.mock.calls.flat();
const mark = () => screen.queryByTestId('held');

describe.each([
  ['a row', () => landOnRow('USD'), '98.99', '98.99'],
  ["the card's amount", () => landOnArea('base-line'), '4,850', '4850'],
  ['the home line', () => landOnArea('home-line'), '360.32', '360.32'],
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

test("another finger's move does not end a hold on the card", async () => {
  await launch(IN_LIRA);
  const finger = await landOnArea('base-line');
  await finger.moveBy(0, 500, 1);
  await wait(600);
  await finger.release();
  expect(copies()).toEqual(['4850']);
});

test('neither a hold on the card, a slide, nor half a double tap ends a sum', async () => {
  await launch(IN_LIRA);
  await type('5+');
  await holdArea('base-line');
  const sliding = await landOnArea('base-line');
  await sliding.moveBy(40, 0);
  await sliding.release();
  const spot = { x: 200, y: 60 };
  await tapAt('open-settings', { x: 360, y: 20 });
  await tapAt('back', spot);
  await (await landOnArea('base-line', spot)).release();
  expect(byId('sum')).toHaveTextContent('5 +');
});

test('a screen reader copies either line of the card', async () => {
  await launch(IN_LIRA);
  for (const actionName of ['copyHome', 'copy'])
    fireEvent(byId('base'), 'accessibilityAction', { nativeEvent: { actionName } });
  await wait();
  expect(copies()).toEqual(['360.32', '4850']);
});

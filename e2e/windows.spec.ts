import { noAnswer } from '../src/mocks/answers';
import { keyIds } from '../src/mocks/keyIds';
import { findAxeFaults } from './support/findAxeFaults';
import { findLayoutFaults } from './support/findLayoutFaults';
import { expect, test } from './support/test';

const WINDOWS = [
  [360, 330],
  [344, 320],
  [393, 360],
  [412, 400],
  [412, 280],
  [1180, 820],
];

const PINNED = [
  ...['base-amount', 'home-amount', 'open-base', 'open-quote', 'open-add', 'open-settings'],
  ...keyIds('1234567890.Z<C+-*/='),
];

/** Runs in the page. Those that are partly off the screen, or have something else on top. */
const findHidden = (testIds) =>
  testIds.filter((testId) => {
    const part = document.querySelector(`[data-testid="${testId}"]`);
    const { left, right, top, bottom } = part.getBoundingClientRect();
    const owner = part.closest('button') ?? part;
    const isCovered = [top + 5, bottom - 5].some(
      (y) => !owner.contains(document.elementFromPoint((left + right) / 2, y))
    );
    const isOff = left < 0 || top < 0 || right > innerWidth || bottom > innerHeight;
    return isOff || (isCovered && testId !== 'sum');
  });

for (const [width, height] of WINDOWS) {
  for (const [scale, theme] of [
    [1, 'light'],
    [2, 'dark'],
  ]) {
    test(`${width} × ${height} at ${scale * 100}% text shows all that is pinned, during a sum too @both`, async ({
      app,
      page,
    }) => {
      async function expectWhole(...more) {
        await expect.poll(() => page.evaluate(findHidden, [...PINNED, ...more])).toEqual([]);
        expect(await page.evaluate(findLayoutFaults)).toEqual([]);
      }

      await page.setViewportSize({ width, height });
      await app.setTextScale(scale);
      app.standIn.answerWith(noAnswer);
      const converter = { baseCode: 'TRY', amountText: '4850' };
      await app.launch({ snapshot: null, converter, preferences: { theme } });

      await app.id('toast').waitFor();
      const clearOfToast = ['base-amount', ...keyIds('123/<')];
      expect(await page.evaluate(findHidden, clearOfToast)).toEqual([]);
      await app.tapAndPause('toast');

      await expectWhole('freshness');
      const lines = await app.id('freshness').locator('> *').all();
      for (const line of lines) expect((await line.boundingBox()).height).toBeLessThan(19 * 2.2);
      expect((await app.id('freshness').boundingBox()).height).toBeGreaterThan(30);

      await app.type('+485');
      await expectWhole('sum');
      expect(await findAxeFaults(page)).toEqual([]);

      // In Arabic a refused key's message names the currency, and few names are longer.
      await app.storeElsewhere({ converter: { baseCode: 'ZAR', amountText: '1' } });
      await expect(app.id('base-code')).toHaveText('ZAR');
      await app.type('C1.234');
      await app.id('toast').waitFor();
      expect(await page.evaluate(findHidden, clearOfToast)).toEqual([]);
    });
  }
}

test('a wide window has the keypad beside the list', async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.launch();
  await expect(app.id('row-PKR')).toBeInViewport({ ratio: 1 });
  const [list, keypad] = [await app.id('list').boundingBox(), await app.id('keypad').boundingBox()];
  expect(keypad.x).toBeGreaterThanOrEqual(list.x + list.width);
});

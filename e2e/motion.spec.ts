import { centreOf } from './support/Finger';
import { expect, test } from './support/test';

/** Stops the page's frames, so an animation can be stepped through without a race. */
async function launchAndFreeze(app, beforehand = async () => {}) {
  await app.page.clock.install();
  await app.launch();
  await beforehand();
  await app.page.clock.runFor(500);
  await app.page.clock.pauseAt(Date.now() + 60_000);
}

const FRAME = 17;

async function tap(app, testId) {
  await app.finger.down(app.id(testId));
  await app.finger.up();
}

const opacityOf = (amount) =>
  amount.evaluate(({ parentElement }) => Number(getComputedStyle(parentElement).opacity));

test('the new base rises from its row', async ({ app, page }) => {
  await launchAndFreeze(app, () => app.scrollList(200));
  const [row, card] = [await centreOf(app.id('row-EUR')), await centreOf(app.id('card-face'))];
  await tap(app, 'row-EUR');
  await expect(app.id('base-code')).toHaveText('EUR');
  await page.clock.runFor(FRAME);
  expect(Math.abs((await centreOf(app.id('card-face'))).y - row.y)).toBeLessThan(80);
  await page.clock.runFor(300);
  expect(await centreOf(app.id('card-face'))).toMatchObject({ y: card.y });
});

test('numbers are right from the first frame of a short fade', async ({ app, page }) => {
  await launchAndFreeze(app);
  await tap(app, 'key-5');
  await expect(app.id('amount-AED')).toHaveText('5.04');
  await page.clock.runFor(2 * FRAME);
  expect(await opacityOf(app.id('amount-AED'))).toBeLessThan(1);
  await page.clock.runFor(150 - FRAME);
  expect(await opacityOf(app.id('amount-AED'))).toBe(1);
});

test('nothing moves once reduce motion is switched on in the running app', async ({
  app,
  page,
}) => {
  await launchAndFreeze(app, async () => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    app.standIn.holdNext();
    await app.id('freshness').tap();
    await expect(page.getByRole('progressbar')).toBeVisible();
  });
  const card = await centreOf(app.id('card-face'));
  await tap(app, 'row-KWD');
  await expect(app.id('base-code')).toHaveText('KWD');
  await page.clock.runFor(2 * FRAME);
  expect(await centreOf(app.id('card-face'))).toMatchObject({ y: card.y });
  expect(await opacityOf(app.id('amount-AED'))).toBe(1);
  expect(await page.evaluate(() => document.getAnimations())).toEqual([]);
});

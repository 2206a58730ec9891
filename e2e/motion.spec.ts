import { centreOf } from './support/Finger';
import { expect, test } from './support/test';

/** Stops the page's animations at their start, so they can be looked at without a race. */
async function freeze(app) {
  await app.session.send('Animation.enable');
  await app.session.send('Animation.setPlaybackRate', { playbackRate: 0 });
}

const durations = (page) =>
  page.evaluate(() => document.getAnimations().map(({ effect }) => effect.getTiming().duration));

test('the new base sets off from its row, and the old one from the top', async ({ app }) => {
  await app.launch();
  await app.scrollList(200);
  const row = await centreOf(app.id('row-EUR'));
  await freeze(app);
  await app.id('row-EUR').tap();
  await expect(app.id('base-code')).toHaveText('EUR');
  expect(Math.abs((await centreOf(app.id('base-amount'))).y - row.y)).toBeLessThan(25);
  expect((await centreOf(app.id('amount-QAR'))).y).toBeLessThan(150);

  await app.session.send('Animation.setPlaybackRate', { playbackRate: 1 });
  await expect.poll(async () => (await centreOf(app.id('base-amount'))).y).toBeLessThan(110);
  await expect
    .poll(async () => (await centreOf(app.id('amount-QAR'))).y)
    .toBeGreaterThan(row.y - 20);
});

test('numbers are right from the first frame of a short fade', async ({ app, page }) => {
  await app.launch();
  await freeze(app);
  await app.type('5');
  await expect(app.id('amount-AED')).toHaveText('5.04');
  const fades = await durations(page);
  expect(fades.length).toBeGreaterThan(7);
  expect(Math.max(...fades)).toBeLessThanOrEqual(150);
});

test('nothing moves once reduce motion is switched on in the running app', async ({
  app,
  page,
}) => {
  await app.launch();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await freeze(app);
  await app.id('row-KWD').tap();
  await app.type('5');
  app.standIn.holdNext();
  await app.id('freshness').tap();
  await expect(page.getByRole('progressbar')).toBeVisible();
  expect(await durations(page)).toEqual([]);
});

test('the first rows come in their own font, and nothing shifts after them', async ({
  app,
  page,
}) => {
  await page.route('**/*.woff2', (route) => setTimeout(() => route.continue(), 500));
  await app.launch();
  expect(await page.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual([
    'loaded',
    'loaded',
    'loaded',
  ]);
  await app.id('handle-AED').waitFor();
  const shifts = await page.evaluate(() => {
    const observer = new PerformanceObserver(() => {});
    observer.observe({ type: 'layout-shift', buffered: true });
    return observer.takeRecords().length;
  });
  expect(shifts).toBe(0);
});

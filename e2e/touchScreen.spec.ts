import { expect, test } from './support/test';

test('a key gives a tick, and not a buzz', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.vibrations = [];
    navigator.vibrate = (span) => window.vibrations.push(span);
  });
  await app.launch();
  await app.type('25');
  await expect.poll(() => page.evaluate(() => window.vibrations)).toEqual([10, 10]);
});

test('the picker raises no keyboard until its field is tapped', async ({ app }) => {
  await app.launch();
  await app.tapAndPause('open-add');
  await expect(app.id('option-DZD')).toBeVisible();
  await expect(app.id('search')).not.toBeFocused();
  await app.id('search').tap();
  await expect(app.id('search')).toBeFocused();
});

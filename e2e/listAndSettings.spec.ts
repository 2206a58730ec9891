import { CURRENCY_CODES } from '../src/entity/currency';
import { App } from './support/App';
import { expect, test } from './support/test';

const DARK_GROUND = 'rgb(18, 18, 20)';

test('check 12: Dark and red outlast a relaunch', async ({ app, page }) => {
  await app.launch();
  await app.id('open-settings').tap();
  await app.id('theme-dark').tap();
  await app.id('accent-red').tap();
  await app.relaunch();
  await expect(app.id('theme-dark')).toBeChecked();
  await expect(app.id('accent-red')).toBeChecked();
  await expect(page.locator('body')).toHaveCSS('background-color', DARK_GROUND);
  await app.id('back').tap();
  await app.type('1');
  await expect(app.id('selection')).toHaveCSS('background-color', 'rgb(164, 20, 27)');
});

test('System follows a change while the app is open', async ({ app, page }) => {
  await app.launch();
  await expect(app.id('amount-AED')).toHaveCSS('color', 'rgb(27, 27, 29)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(app.id('amount-AED')).toHaveCSS('color', 'rgb(245, 246, 248)');
});

test('the first tap on a result adds it while the field has focus, and the list scrolls to it', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.id('open-add').tap();
  await expect(page.locator('[data-testid^="option-"]').first()).toBeEnabled();
  await app.id('search').fill('(.*');
  await expect(app.id('options')).toContainText('No currency matches');
  await app.id('search').fill(' PESO ');
  await expect(page.locator('[data-testid^="option-"]')).toHaveCount(2);
  await expect(app.id('search')).toBeFocused();
  await app.id('option-MXN').tap();
  await expect(app.id('row-MXN')).toBeInViewport({ ratio: 0.95 });
});

test('a search from a scrolled list shows its exact code first', async ({ app, page }) => {
  await app.launch({}, '/add');
  await app.id('options').evaluate((list) => (list.scrollTop = 2000));
  await app.id('search').pressSequentially('aud');
  await expect(page.locator('[data-testid^="option-"]').first()).toHaveAccessibleName(
    /^Australian/
  );
  await expect(app.id('option-AUD')).toBeInViewport();
});

test('all 60 can be added, and each is scrolled to', async ({ app }) => {
  test.slow();
  await app.launch({ list: CURRENCY_CODES.slice(0, 15) });
  for (const code of CURRENCY_CODES.slice(15)) {
    await app.add(code);
    await expect(app.id(`row-${code}`)).toBeInViewport({ ratio: 0.95 });
  }
  expect(await app.stored('list')).toEqual(CURRENCY_CODES);
});

test('the list is where it was left after Settings, and at its top after a reset', async ({
  app,
}) => {
  await app.launch({ list: CURRENCY_CODES });
  await app.scrollList(1500);
  await app.id('row-YER').waitFor();
  await app.id('open-settings').tap();
  await app.id('theme-dark').tap();
  await app.id('back').tap();
  await expect(app.id('row-YER')).toBeInViewport();
  expect(await app.scrollTop()).toBe(1500);

  await app.id('open-settings').tap();
  await app.id('reset').tap();
  await app.pause();
  await app.id('reset-confirm').tap();
  await app.id('back').tap();
  await expect(app.id('row-AED')).toBeInViewport();
});

test('an emptied list stays empty, until a confirmed reset', async ({ app, page }) => {
  await app.launch({ list: ['QAR', 'EUR'] });
  await app.finger.slide(app.id('amount-EUR'), -200, 0);
  await expect(page.getByText('Add currencies to compare')).toBeVisible();
  await app.relaunch();
  await expect(page.getByText('Add currencies to compare')).toBeVisible();
  await app.id('open-settings').tap();
  await app.id('reset').tap();
  expect(await app.stored('list')).toEqual(['QAR']);
  await app.pause();
  await app.id('reset-confirm').tap();
  await app.id('back').tap();
  await expect.poll(() => app.firstRows(3)).toBe('AED SAR KWD');
});

test('Space works the radios and the switch', async ({ app }) => {
  await app.launch({}, '/settings');
  await app.id('theme-light').press('Space');
  await app.id('accent-teal').press('Space');
  await app.id('haptics').press('Space');
  await expect
    .poll(() => app.stored('preferences'))
    .toMatchObject({ theme: 'light', accent: 'teal', haptics: false });
});

for (const path of ['/add', '/base', '/settings', '/quote']) {
  test(`${path}, opened directly, leads back to the converter`, async ({ app }) => {
    await app.launch({}, path);
    await app.id('back').tap();
    await expect(app.id('amount-AED')).toHaveText('100.89');
  });
}

test('an unknown address opens the converter', async ({ app, page }) => {
  await app.open('/nowhere');
  await expect(app.id('base-code')).toHaveText('QAR');
});

test('what one tab adds outlasts a swap in another', async ({ app, context }) => {
  await app.launch();
  const other = await App.attach(await context.newPage(), app.url);
  await other.open();
  await other.add('CHF');
  await app.scrollList(2000);
  await app.id('row-CHF').waitFor();
  await app.id('row-THB').tap();
  await expect(other.id('base-code')).toHaveText('THB');
  expect((await app.stored('list')).slice(-2)).toEqual(['QAR', 'CHF']);
});

test('a message is drawn on Settings, opened while the last one showed', async ({ app }) => {
  await app.launch();
  await app.id('freshness').tap();
  await app.id('toast').waitFor();
  await app.id('open-settings').tap();
  await app.pause();
  await app.wait(4000);
  await app.id('reset').tap();
  await app.pause();
  await app.id('reset-confirm').tap();
  await expect(app.id('toast')).toContainText('List restored');
  await expect(app.id('toast')).toBeVisible();
});

test("a sheet's grabber pulls it shut", async ({ app }) => {
  await app.launch({}, '/settings');
  await app.id('reset').tap();
  await app.finger.slide(app.id('grabber'), 0, 120);
  await expect(app.id('reset-confirm')).toHaveCount(0);
});

test('a removal after the window has shrunk doubles no row', async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.launch();
  await app.id('row-THB').waitFor();
  await page.setViewportSize({ width: 360, height: 640 });
  await app.pause();
  await app.finger.slide(app.id('amount-KWD'), -200, 0);
  await expect(app.id('row-KWD')).toHaveCount(0);
  const { read } = await app.rowOrder();
  expect(read).toEqual([...new Set(read)]);
});

test("Undo leaves the empty list's button clear at 320 points and 200% text @both", async ({
  say,
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.setTextScale(2);
  await app.launch({ list: ['QAR', 'EUR'] });
  await app.finger.slide(app.id('handle-EUR'), say(-200, 200), 0);
  const [button, undo] = [
    await app.id('empty-add').boundingBox(),
    await app.id('undo').boundingBox(),
  ];
  expect(button.y + button.height).toBeLessThanOrEqual(undo.y);
});

import { CURRENCY_CODES } from '../src/entity/currency';
import { SECOND } from '../src/shared/consts/time';
import { centreOf } from './support/Finger';
import { expect, test } from './support/test';

test('a double tap on a row swaps once', async ({ app }) => {
  await app.launch({
    converter: { baseCode: 'TRY', amountText: '450' },
    list: ['TRY', 'QAR', 'GBP'],
  });
  await app.doubleTap('row-GBP');
  await expect(app.id('base-code')).toHaveText('GBP');
});

test('a double tap on Undo, a search result or Back acts once', async ({ app }) => {
  await app.launch();
  await app.finger.slide(app.id('amount-SAR'), -200, 0);
  await app.doubleTap('undo');
  await app.id('open-add').tap();
  await app.doubleTap('option-JOD');
  await app.id('open-settings').tap();
  await app.doubleTap('back');
  await expect(app.id('base')).toHaveAccessibleName('From Qatari riyal, 100 riyals');
  expect(app.standIn.calls).toBe(0);
});

test('a double tap on Reset leaves its question open', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.launch({ list: ['QAR', 'MXN'] }, '/settings');
  await app.id('reset').scrollIntoViewIfNeeded();
  await app.doubleTap('reset');
  await expect(app.id('reset-confirm')).toBeVisible();
  expect(await app.stored('list')).toEqual(['QAR', 'MXN']);
});

test("a double tap on the empty list's button opens the picker, and adds nothing", async ({
  app,
}) => {
  await app.launch({ list: ['QAR'] });
  await app.doubleTap('empty-add');
  await expect(app.id('search')).toBeVisible();
  expect(await app.stored('list')).toEqual(['QAR']);
});

test('a tap for Undo that comes just after it vanishes does nothing', async ({ app, page }) => {
  await app.launch();
  await app.finger.slide(app.id('amount-SAR'), -200, 0);
  const { x, y } = await centreOf(app.id('undo'));
  await app.inAnInstant(async () => {
    await app.wait(4 * SECOND);
    await expect(app.id('undo')).toHaveCount(0);
    await page.touchscreen.tap(x - 30, y);
  });
  await expect(app.id('base-code')).toHaveText('QAR');
  await page.touchscreen.tap(x - 30, y);
  await expect(app.id('base-code')).not.toHaveText('QAR');
});

for (const [name, touch] of Object.entries({
  tap: (app) => app.doubleTap('toast'),
  swipe: (app, across) => app.finger.slide(app.id('toast'), across, 0),
})) {
  test(`a ${name} on a toast dismisses it, and reaches no row @both`, async ({ say, app }) => {
    await app.launch();
    await app.id('freshness').tap();
    await app.id('toast').waitFor();
    await touch(app, say(-170, 170));
    await expect(app.id('toast')).toHaveCount(0);
    await app.pause();
    expect(await app.stored('list')).toBeUndefined();
  });
}

test("the 1 key counts at once after a tap on the lowest row's edge", async ({ app, page }) => {
  await app.launch();
  const [list, key] = [await app.id('list').boundingBox(), await app.id('key-1').boundingBox()];
  await app.inAnInstant(async () => {
    await page.touchscreen.tap(key.x + 30, list.y + list.height - 3);
    await page.touchscreen.tap(key.x + 30, key.y + 3);
  });
  await expect(app.id('base-code')).not.toHaveText('QAR');
  await expect(app.id('base-amount')).toHaveText('1');
});

test('Undo works for a finger that lands just before its end, and lifts after', async ({ app }) => {
  await app.launch();
  await app.finger.slide(app.id('amount-SAR'), -200, 0);
  await app.wait(3.9 * SECOND);
  await app.finger.down(app.id('undo'));
  await app.pause();
  await app.wait(SECOND);
  await app.finger.up();
  await expect.poll(() => app.firstRows(2)).toBe('AED SAR');
});

test('a tap on a row just after a flick of a handle always swaps', async ({ app, page }) => {
  await app.launch();
  const [handle, row] = [await centreOf(app.id('handle-AED')), await centreOf(app.id('row-USD'))];
  for (const base of ['USD', 'QAR', 'USD', 'QAR', 'USD', 'QAR']) {
    await app.finger.down(handle);
    await app.finger.move(0, 130, 3);
    await app.finger.up();
    await page.waitForTimeout(250);
    await page.touchscreen.tap(row.x, row.y);
    await expect(app.id('base-code')).toHaveText(base);
  }
});

test('a tap that stops a coasting list swaps nothing', async ({ app, page }) => {
  await app.launch({ list: CURRENCY_CODES });
  const spot = await centreOf(app.id('row-USD'));
  // The page's clock moves a frame with each scroll event, and no further however slow the machine.
  await page.evaluate((now) => {
    Date.now = () => now;
    addEventListener('scroll', () => (now += 17), true);
  }, Date.now());
  // Stamped with their own times, so the flick is as fast on a slow machine.
  const start = Date.now() / 1000;
  const send = (type, step) =>
    app.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [{ x: spot.x, y: spot.y - step * 40 }],
      timestamp: start + step * 0.008,
    });
  await send('touchStart', 0);
  for (let step = 1; step <= 6; step++) await send('touchMove', step);
  await send('touchEnd', 6);
  await app
    .id('list')
    .evaluate(
      (list) =>
        new Promise((resolve) =>
          list.addEventListener('scroll', () => list.scrollTop > 400 && resolve())
        )
    );
  await page.touchscreen.tap(spot.x, spot.y);
  await app.pause();
  await expect(app.id('base-code')).toHaveText('QAR');
});

test('a touch on the card that the system takes is no tap, and a tap leaves a sum waiting @both', async ({
  app,
}) => {
  await app.launch();
  await app.type('450+32');
  await app.finger.down(app.id('base-amount'));
  await app.finger.cancel();
  await app.type('0+');
  await app.id('base-line').tap();
  await app.type('85');
  await expect(app.id('base-amount')).toHaveText('855');
  await app.id('base-line').tap();
  await expect(app.id('sum')).toHaveCount(0);
});

test("a touch on Compare another offer that the system takes adds none, and a screen reader's click does", async ({
  app,
}) => {
  await app.launch({}, '/quote');
  await app.startQuote('send', 'INR');
  await app.type('1Z>26>5');
  await app.finger.down(app.id('quote-another'));
  await app.finger.cancel();
  await app.pause();
  await expect(app.id('offer-1')).toHaveCount(0);
  await app.id('quote-another').evaluate((button) => button.click());
  await expect(app.id('offer-2')).toBeVisible();
});

test('a double tap on العربية chooses Arabic', async ({ app }) => {
  await app.launch({}, '/settings');
  await app.doubleTap('language-ar');
  expect((await app.stored('preferences')).language).toBe('ar');
});

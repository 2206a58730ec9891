import { CURRENCY_CODES } from '../src/entity/currency';
import { centreOf } from './support/Finger';
import { expect, test } from './support/test';

async function mouseDrag(page, target, dx, dy) {
  const { x, y } = await centreOf(target);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 10 });
  await page.waitForTimeout(150);
  await page.mouse.up();
}

/** Nothing was swapped, removed, moved, copied or fetched. */
async function expectNoEffect(app) {
  await app.page.waitForTimeout(300);
  expect(await app.stored('list')).toBeUndefined();
  await expect(app.id('toast')).toHaveCount(0);
  expect(app.standIn.calls).toBe(0);
}

test('check 9: a swiped row goes, and Undo puts it back where it was', async ({ say, app }) => {
  await app.launch();
  await app.finger.slide(app.id('row-EUR'), say(-180, 180), 0);
  await expect(app.id('row-EUR')).toHaveCount(0);
  expect(await app.firstRows(8)).toBe('AED SAR KWD BHD OMR USD GBP INR');
  await app.id('undo').tap();
  expect(await app.firstRows(8)).toBe('AED SAR KWD BHD OMR USD EUR GBP');
  await expect(app.id('base-code')).toHaveText('QAR');
});

test('check 10: a row dragged to the top is still there after a restart', async ({ app }) => {
  await app.launch();
  await app.scrollList(100);
  await app.finger.down(app.id('handle-GBP'));
  await app.finger.move(0, -380);
  await expect.poll(() => app.scrollTop()).toBe(0);
  await app.finger.up();
  await expect.poll(() => app.firstRows(3)).toBe('GBP AED SAR');
  const { read, shown } = await app.rowOrder();
  expect(read).toEqual(shown);
  expect(app.standIn.calls).toBe(0);
  await app.relaunch();
  expect(await app.firstRows(3)).toBe('GBP AED SAR');
});

test('check 11: a long press copies the number, confirms it and swaps nothing', async ({
  say,
  app,
}) => {
  await app.launch();
  await app.type('12500');
  await app.finger.longPress(app.id('amount-AED'));
  await expect(app.id('toast')).toContainText(say('Copied 12611.61', 'تم نسخ 12611.61'));
  expect(await app.clipboard()).toBe('12611.61');
  await expect(app.id('base-code')).toHaveText('QAR');
  await app.finger.longPress(app.id('base-amount'));
  expect(await app.clipboard()).toBe('12500');
});

test('when the browser refuses the clipboard, the toast says so', async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new DOMException('', 'NotAllowedError'));
    document.execCommand = () => false;
  });
  await app.finger.longPress(app.id('amount-AED'));
  await expect(app.id('toast')).toContainText("Couldn't copy");
});

test('a row travels the whole of a 59-row list, and back', async ({ app }) => {
  await app.launch({ list: CURRENCY_CODES });
  const end = 59 * 60 - (await app.id('list').boundingBox()).height;
  await app.finger.down(app.id('handle-AED'));
  await app.finger.move(0, 480);
  await expect.poll(() => app.scrollTop(), { timeout: 20_000 }).toBeGreaterThan(end - 2);
  await app.finger.up();
  await expect.poll(async () => (await app.stored('list')).at(-1)).toBe('AED');

  await app.finger.down(app.id('handle-AED'));
  await app.finger.move(0, -480);
  await expect.poll(() => app.scrollTop(), { timeout: 20_000 }).toBe(0);
  await app.finger.up();
  await expect.poll(() => app.stored('list')).toEqual(CURRENCY_CODES);
});

test('a mouse swipes and drags, and neither swaps', async ({ app, page }) => {
  await app.launch();
  await mouseDrag(page, app.id('amount-SAR'), -200, 0);
  await mouseDrag(page, app.id('handle-AED'), 0, 120);
  await mouseDrag(page, app.id('amount-OMR'), -40, 0);
  await mouseDrag(page, app.id('amount-OMR'), 0, 100);
  expect(await app.firstRows(4)).toBe('KWD BHD AED OMR');
  await expect(app.id('base-code')).toHaveText('QAR');
  await app.id('row-OMR').click();
  await expect(app.id('base-code')).toHaveText('OMR');
});

test('the first tap after a flick works', async ({ app, page }) => {
  await app.launch();
  await app.finger.down(app.id('handle-SAR'));
  await app.finger.move(-200, 0, 4);
  await app.finger.up();
  await page.waitForTimeout(150);
  await app.id('undo').tap();
  await expect.poll(() => app.firstRows(2)).toBe('AED SAR');
});

test('a long press that goes on into a swipe neither copies nor removes', async ({ app }) => {
  await app.launch();
  await app.finger.down(app.id('amount-USD'));
  await expect(app.id('held')).toHaveText('27.47');
  await app.finger.move(-200, 0);
  await app.finger.up();
  await app.pause();
  await expect(app.id('toast')).toHaveCount(0);
  expect(await app.stored('list')).toBeUndefined();
});

test("a finger that trembles on a handle at the list's foot moves nothing", async ({ app }) => {
  await app.launch();
  const list = await app.id('list').boundingBox();
  await app.finger.down({ x: list.width - 22, y: list.y + list.height - 8 });
  await app.id('lifted-row').waitFor();
  await app.finger.move(0, 1, 1);
  await app.pause();
  await app.finger.up();
  await app.pause();
  expect([await app.scrollTop(), await app.stored('list')]).toEqual([0, undefined]);
});

test('a row drops where it is seen after the wheel has scrolled under it', async ({
  app,
  page,
}) => {
  await app.launch();
  const { x, y } = await centreOf(app.id('handle-AED'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + 120, { steps: 5 });
  await app.scrollList(300);
  await page.waitForTimeout(300);
  await page.mouse.up();
  await expect
    .poll(async () => (await app.stored('list'))?.slice(7, 10))
    .toEqual(['GBP', 'AED', 'INR']);
});

test('a row lifts under a finger that rests on its handle, and follows it @both', async ({
  app,
}) => {
  await app.launch();
  await app.finger.down(app.id('handle-AED'));
  await expect(app.id('lifted-row')).toContainText('AED');
  await app.page.waitForTimeout(600);
  await app.finger.move(0, 120);
  await app.finger.up();
  await expect.poll(() => app.firstRows(3)).toBe('SAR KWD AED');
  await expect(app.id('toast')).toHaveCount(0);
});

test('a hold on the card marks the number under the finger, and copies it on lifting @both', async ({
  app,
}) => {
  await app.launch({ converter: { baseCode: 'TRY', amountText: '4850' } });
  for (const share of [0.2, 0.65, 0.9]) {
    for (const [id, copy] of Object.entries({ 'base-amount': '4850', 'home-amount': '360.32' })) {
      const { x, y, width, height } = await app.id(id).boundingBox();
      await app.finger.down({ x: x + width / 2, y: y + height * share });
      await app.id(id).getByTestId('held').waitFor();
      await expect(app.id('toast').filter({ hasText: copy })).toHaveCount(0);
      await app.finger.up();
      await expect(app.id('toast')).toContainText(copy);
      expect(await app.clipboard()).toBe(copy);
    }
  }
});

test("a scroll can start on an amount's last digits @both", async ({ say, app }) => {
  await app.launch();
  const { x, y } = await centreOf(app.id('handle-USD'));
  await app.finger.slide({ x: x + say(-30, 30), y }, 0, -100);
  expect(await app.scrollTop()).toBeGreaterThan(50);
  await expectNoEffect(app);
});

test('a swipe can start on the handle', async ({ app }) => {
  await app.launch();
  await app.finger.slide(app.id('handle-SAR'), -200, 3);
  await expect.poll(() => app.firstRows(3)).toBe('AED KWD BHD');
});

const IDLE_TOUCHES = {
  'a scroll, and one back up to the top': async (app) => {
    await app.finger.slide(app.id('row-USD'), -8, -100);
    expect(await app.scrollTop()).toBeGreaterThan(50);
    await app.finger.slide(app.id('row-KWD'), 0, 250);
  },
  'a short, slow swipe': async (app) => {
    await app.finger.down(app.id('amount-SAR'));
    await app.finger.move(-50, 0);
    await app.page.waitForTimeout(800);
    await app.finger.up();
  },
  'a swipe that turns back and then down': async (app) => {
    await app.finger.down(app.id('amount-SAR'));
    await app.finger.move(-150, 0);
    await app.finger.move(150, 120);
    await app.finger.up();
  },
  'a swipe to the right': (app) => app.finger.slide(app.id('row-SAR'), 150, 0),
  'a short pull': (app) => app.finger.slide(app.id('row-SAR'), 0, 40),
  'a tap on the handle': (app) => app.id('handle-SAR').tap(),
  'a long press on the handle': (app) => app.finger.longPress(app.id('handle-SAR')),
  'a drag that the system cancels': async (app) => {
    await app.finger.down(app.id('handle-AED'));
    await app.finger.move(0, 150);
    await app.finger.cancel();
    await expect(app.id('lifted-row')).toHaveCount(0);
  },
};

for (const [name, touch] of Object.entries(IDLE_TOUCHES)) {
  test(`${name} triggers nothing`, async ({ app }) => {
    await app.launch();
    await touch(app);
    await expectNoEffect(app);
  });
}

test('a drag down from the top is no pull', async ({ app }) => {
  await app.launch();
  await app.finger.slide(app.id('handle-AED'), 0, 180);
  await expect.poll(() => app.firstRows(4)).toBe('SAR KWD BHD AED');
  expect(app.standIn.calls).toBe(0);
});

test("recycled rows keep no other's swipe or number, and are read in the order shown", async ({
  app,
  page,
}) => {
  await app.launch({ list: CURRENCY_CODES });
  await app.finger.slide(app.id('amount-SAR'), -200, 0);
  await app.type('7');
  for (const top of [700, 1500, 3000, 2600, 900, 830, 0]) {
    await app.scrollList(top);
    const faults = () =>
      page.locator('[data-testid^="row-"]').evaluateAll((rows) =>
        rows.flatMap((row, index) => {
          const amount = row.querySelector('[data-testid^="amount-"]');
          const { transform, opacity } = getComputedStyle(row.parentElement);
          const isInPlace = transform === 'none' && opacity === '1';
          const isInOrder =
            !index || rows[index - 1].getBoundingClientRect().top < row.getBoundingClientRect().top;
          return isInPlace && isInOrder && row.ariaLabel.includes(`, ${amount.textContent} `)
            ? []
            : [row.ariaLabel];
        })
      );
    await page.waitForTimeout(100);
    await expect.poll(faults).toEqual([]);
  }
});

test("a keyboard reaches every row in order, and each row's actions", async ({ app, page }) => {
  await app.launch();
  await app.id('row-AED').focus();
  for (const code of 'SAR KWD BHD OMR USD EUR GBP INR PKR EGP TRY JPY THB'.split(' ')) {
    await app.id(`row-${code}`).waitFor({ state: 'attached' });
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(app.id(`row-${code}`)).toBeFocused();
  }
  await page.getByRole('button', { name: 'Actions for Thai baht' }).press('Enter');
  await page.getByRole('button', { name: 'Move up' }).press('Enter');
  await expect.poll(async () => (await app.stored('list'))?.slice(-2)).toEqual(['THB', 'JPY']);
  await expect(app.id('row-THB')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(app.id('base-code')).toHaveText('THB');
});

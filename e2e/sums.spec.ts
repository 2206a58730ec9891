import { expect, test } from './support/test';

const IN_LIRA = { converter: { baseCode: 'TRY', amountText: '1' } };

test('a bill with a tip is split among five, and no key or row moves @both', async ({ app }) => {
  await app.launch(IN_LIRA);
  const places = () => Promise.all(['key-1', 'row-KWD'].map((id) => app.id(id).boundingBox()));
  const before = await places();
  await app.type('4850+485=/5');
  await expect(app.id('sum')).toHaveText('5,335 ÷ 5');
  await expect(app.id('base-amount')).toHaveText('1,067');
  await expect(app.id('home-amount')).toHaveText('79.27');
  expect(await places()).toEqual(before);
});

test("a long sum's newest end is in view, and its start can be scrolled to @both", async ({
  app,
  page,
}) => {
  await app.launch(IN_LIRA);
  await page.keyboard.type('1250+');
  await expect(app.id('sum-cut')).toHaveCount(0);
  await page.keyboard.type('1250+'.repeat(11));
  await expect(app.id('sum-cut')).toBeVisible();
  const overhang = async () => {
    const { x, width } = await app.id('sum').boundingBox();
    return x + width - 390;
  };
  expect(await overhang()).toBeLessThan(0);
  const { y } = await app.id('sum').boundingBox();
  await app.finger.slide({ x: 100, y: y + 10 }, 200, 0);
  expect(await overhang()).toBeGreaterThan(100);
  await app.type('5');
  await expect.poll(overhang).toBeLessThan(0);
});

test("a keyboard's signs work on the converter", async ({ app, page }) => {
  await app.launch();
  await page.keyboard.type('2*450+3*120-60/2=');
  await expect(app.id('base-amount')).toHaveText('1,230');
});

test('x multiplies, and Enter ends a sum unless a control has the focus', async ({ app, page }) => {
  await app.launch();
  await page.keyboard.type('2x45');
  await expect(app.id('base-amount')).toHaveText('90');
  await page.keyboard.type('\n450+320\n85');
  await expect(app.id('base-amount')).toHaveText('85');
  await page.keyboard.type('+');
  await app.id('key-5').press('Enter');
  await expect(app.id('sum')).toHaveText('85 + 5');
});

test('a sum that ends in a sign goes on after a relaunch @both', async ({ app }) => {
  await app.launch(IN_LIRA);
  await app.type('450+320+');
  await app.relaunch();
  await app.type('85');
  await expect(app.id('base-amount')).toHaveText('855');
});

test("the card's flag reaches a currency that is not on the list @both", async ({ app }) => {
  await app.launch();
  await app.scrollList(300);
  await app.tapAndPause('open-base');
  await app.id('search').fill('vietnam');
  await app.id('option-VND').tap();
  await expect(app.id('row-QAR')).toBeInViewport({ ratio: 1 });
  await app.pause();
  await app.type('25ZZ');
  await expect(app.id('base-amount')).toHaveText('25,000,000');
});

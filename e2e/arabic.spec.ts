import { centreOf } from './support/Finger';
import { expect, test } from './support/test';

const ARABIC = { preferences: { language: 'ar' } };

const xOf = async (app, id) => (await centreOf(app.id(id))).x;

/** An element's characters in the order that they are drawn, from left to right. */
const drawnOrder = (text) =>
  text.evaluate((element) => {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const drawn = [];
    while (walker.nextNode()) {
      [...walker.currentNode.data].forEach((character, index) => {
        const range = new Range();
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + 1);
        drawn.push({ character, left: range.getBoundingClientRect().left });
      });
    }
    return drawn
      .sort((a, b) => a.left - b.left)
      .map(({ character }) => character)
      .join('')
      .replace(/[\u2066\u2069]/g, '');
  });

test('choosing Arabic mirrors the layout at once, but not the keypad, and loses nothing', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.type('12.');
  await app.scrollList(60);
  await app.id('open-settings').tap();
  await app.id('language-ar').tap();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ar');
  expect(await xOf(app, 'back')).toBeGreaterThan(300);
  await app.id('back').tap();
  expect(await xOf(app, 'handle-KWD')).toBeLessThan(44);
  expect(await xOf(app, 'base-amount')).toBeLessThan(await xOf(app, 'base-code'));
  expect(await xOf(app, 'key-1')).toBeLessThan(await xOf(app, 'key-3'));
  expect(await drawnOrder(app.id('base-amount'))).toBe('12.');
  expect(await app.scrollTop()).toBe(60);

  await app.finger.slide(app.id('row-KWD'), -150, 0);
  await app.finger.slide(app.id('row-BHD'), 150, 0);
  await app.finger.slide(app.id('handle-SAR'), 0, 60);
  await expect
    .poll(async () => (await app.stored('list')).slice(0, 5))
    .toEqual(['QAR', 'AED', 'KWD', 'SAR', 'OMR']);
});

for (const scale of [1, 2]) {
  test(`a row leads with its Arabic name, over its code, at ${scale * 100}% text`, async ({
    app,
  }) => {
    await app.setTextScale(scale);
    await app.launch(ARABIC);
    const boxOf = (text) => app.id('row-AED').getByText(text, { exact: true }).boundingBox();
    const [name, code] = [await boxOf('درهم إماراتي'), await boxOf('AED')];
    expect(code.y).toBeGreaterThanOrEqual(name.y + name.height);
    expect(code.x + code.width).toBeCloseTo(name.x + name.width, 0);
  });
}

for (const [locale, price, home, rate] of [
  ['fr-FR', '48\u202f500', '3\u202f603,19', '0,07496'],
  ['ar-QA', '48,500', '3,603.19', '0.07496'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('mixed lines keep their order in Arabic', async ({ app }) => {
      await app.launch({ ...ARABIC, converter: { baseCode: 'TRY', amountText: '48500' } });
      expect(await drawnOrder(app.id('base-amount'))).toBe(price);
      const riyal = [...'ريال قطري'].reverse().join('');
      expect(await drawnOrder(app.id('home-amount').locator('..'))).toBe(`${riyal}${home}=`);
      expect(await drawnOrder(app.id('unit-AED'))).toBe(`1 TRY = ${rate} AED`);
      await app.tapAndPause('open-quote');
      await app.startQuote('exact', 'TRY');
      await app.type('>13>5');
      await app.id('quote-another').tap();
      expect(await drawnOrder(app.id('offer-1').getByText('تخسر'))).toMatch(/3[.,]55%/);
      expect(await drawnOrder(app.id('offer-1').getByText('تستلم'))).toContain(price);
    });
  });
}

test.describe('an Urdu phone', () => {
  test.use({ locale: 'ur-PK' });

  test('stays left to right, in English', async ({ app }) => {
    await app.launch();
    await expect(app.id('freshness')).toHaveText('Updated just now');
    expect(await xOf(app, 'handle-AED')).toBeGreaterThan(340);
  });
});

test("the font's Arabic cut is fetched only for Arabic, and then before the first rows", async ({
  app,
  page,
}) => {
  const loadedFonts = () =>
    page.evaluate(() => [...document.fonts].filter(({ status }) => status !== 'unloaded').length);
  await app.launch();
  await app.id('open-add').tap();
  await app.id('option-DZD').waitFor();
  expect(await loadedFonts()).toBe(3);
  await page.route('**/*arabic-arabic*', (route) => setTimeout(() => route.continue(), 500));
  await app.launch(ARABIC);
  expect(await page.evaluate(() => document.fonts.status)).toBe('loaded');
  expect(await loadedFonts()).toBe(5);
});

for (const language of ['en', 'ar']) {
  test(`Arabic names find their currencies with the app in ${language}`, async ({ app, page }) => {
    await app.launch({ preferences: { language } }, '/add');
    const found = { قطر: 'QAR', 'ريال قطري': 'QAR', السعوديه: 'SAR', الأردن: 'JOD', ليرة: 'TRY' };
    for (const [query, code] of Object.entries(found)) {
      await app.id('search').fill(query);
      await expect(page.locator('[data-testid^="option-"]').first()).toHaveAttribute(
        'data-testid',
        `option-${code}`
      );
    }
  });
}

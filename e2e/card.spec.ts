import { CURRENCIES, CURRENCY_CODES, currencyName } from '../src/entity/currency';
import { noAnswer } from '../src/mocks/answers';
import { findLayoutFaults } from './support/findLayoutFaults';
import { expect, test } from './support/test';

const SMALLEST = { width: 320, height: 568 };

const withLongestName = (language) =>
  CURRENCY_CODES.reduce((one, other) =>
    currencyName(other, language).length > currencyName(one, language).length ? other : one
  );

// Every name beside the longest amount. A short one, in larger type, has least room by the longest names.
const EVERYDAY_CARDS = [
  ...['en', 'ar'].map((language) => [withLongestName(language), '4850']),
  ...CURRENCY_CODES.map((code) => [code, (9999999).toFixed(CURRENCIES[code].decimals)]),
];

const fontSize = (text) =>
  text.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));

const lineCount = (text) =>
  text.evaluate((element) =>
    Math.round(element.clientHeight / parseFloat(getComputedStyle(element).lineHeight))
  );

test("a traveller's price is in riyals on the card after a relaunch, second only to the amount", async ({
  app,
}) => {
  await app.launch();
  await app.scrollList(400);
  await app.id('row-TRY').tap();
  await app.type('4850');
  await app.relaunch();
  await expect(app.id('home-amount')).toHaveText('360.32');
  await expect(app.id('card')).toContainText('= 360.32 QAR');
  const [base, home, row] = await Promise.all(
    ['base-amount', 'home-amount', 'amount-AED'].map((id) => fontSize(app.id(id)))
  );
  expect(base).toBeGreaterThan(home);
  expect(home).toBeGreaterThan(row);
});

for (const [viewport, scale] of [
  [SMALLEST, 1],
  [SMALLEST, 2],
  [{ width: 360, height: 640 }, 1],
  [{ width: 360, height: 640 }, 1.25],
  [{ width: 390, height: 844 }, 1],
  [{ width: 390, height: 844 }, 2],
]) {
  test(`a swap moves no row at ${viewport.width} points and ${scale * 100}% text @both`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await app.setTextScale(scale);
    await app.launch({ list: ['QAR', 'EUR', 'JPY', 'KWD'] });
    const slot = await app.id('row-JPY').boundingBox();
    await app.id('row-JPY').tap();
    await expect(app.id('home-amount')).toHaveText('99.99');
    await app.pause();
    expect(await app.id('row-QAR').boundingBox()).toEqual(slot);
  });
}

test("a swap leaves the tapped row in place, whatever it does to the others' unit lines @both", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 780 });
  for (const scale of [1, 1.25]) {
    await app.setTextScale(scale);
    const converter = { baseCode: 'QAR', amountText: '100' };
    await app.launch({ converter, list: ['QAR', 'NZD', 'KWD', 'BHD', 'LBP'] });
    const { y } = await app.id('row-LBP').boundingBox();
    await app.tapAndPause('row-LBP');
    expect((await app.id('row-QAR').boundingBox()).y).toBe(y);
    expect(await page.evaluate(findLayoutFaults)).toEqual([]);
  }
});

for (const [scale, baseCode, amountText] of [
  [2, 'BAM', '1234567.89'],
  [1, 'TRY', '48500'],
]) {
  test(`at 320 points and ${scale * 100}% text, ${amountText} ${baseCode} gives amounts larger than their unit lines @both`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(SMALLEST);
    await app.setTextScale(scale);
    const rows = ['KWD', scale === 1 ? 'IDR' : 'INR'];
    await app.launch({ converter: { baseCode, amountText }, list: [baseCode, ...rows] });
    for (const code of rows) {
      expect(await fontSize(app.id(`amount-${code}`))).toBeGreaterThan(
        await fontSize(app.id(`unit-${code}`))
      );
    }
    expect(await page.evaluate(findLayoutFaults)).toEqual([]);
  });
}

for (const [viewport, scale] of [
  [SMALLEST, 1],
  [SMALLEST, 2],
  [{ width: 360, height: 640 }, 1.3],
  [{ width: 390, height: 844 }, 1],
  [{ width: 390, height: 844 }, 2],
]) {
  test(`up to seven digits, every base has its flag, code and name at ${viewport.width} points and ${scale * 100}% text @both`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await app.setTextScale(scale);
    await app.launch();
    for (const [baseCode, amountText] of EVERYDAY_CARDS) {
      // Each currency is the one row in its turn too.
      const list = [baseCode, CURRENCY_CODES.at(CURRENCY_CODES.indexOf(baseCode) - 1)];
      await app.storeElsewhere({ converter: { baseCode, amountText }, list });
      await expect(app.id('base-code')).toHaveText(baseCode);
      const parts = page.getByTestId(/^base-(flag|code|name)$/);
      const found = [
        parts.count(),
        lineCount(app.id('base-name')),
        page.evaluate(findLayoutFaults),
      ];
      expect(await Promise.all(found), baseCode).toEqual([3, 1, []]);
    }
  });
}

/** Runs in the page. Notes the top and the bottom of each row, in every frame from now on. */
function watchRows() {
  const frames = [];
  requestAnimationFrame(function note() {
    const boxes = [...document.querySelectorAll('[data-testid=cell]')].map((cell) =>
      cell.getBoundingClientRect().toJSON()
    );
    frames.push(boxes.sort((one, other) => one.top - other.top));
    requestAnimationFrame(note);
  });
  return frames;
}

const widestSeam = (rows) =>
  Math.max(...rows.slice(1).map(({ top }, index) => Math.abs(top - rows[index].bottom)));

for (const scale of [1, 1.3, 2]) {
  test(`at 320 points and ${scale * 100}% text, rows that grow and shrink meet in every frame @both`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 844 });
    await app.setTextScale(scale);
    const converter = { baseCode: 'QAR', amountText: '1' };
    await app.launch({ converter, list: ['QAR', 'BAM', 'KWD', 'IDR'] });
    const watched = await page.evaluateHandle(watchRows);
    await app.type('9ZZZ');
    await app.tapAndPause('row-BAM', 'row-QAR', 'key-clear');
    const frames = await watched.jsonValue();
    expect(new Set(frames.map((rows) => rows[2].top - rows[0].top)).size).toBeGreaterThan(1);
    // The list rounds its measures, and ignores a change of one point.
    expect(Math.max(...frames.map(widestSeam))).toBeLessThan(2);
  });
}

test('an eighth digit takes the room of the name only where it needs that', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SMALLEST);
  await app.launch({ converter: { baseCode: 'NZD', amountText: '12345678.90' } });
  await expect(app.id('base-name')).toHaveCount(0);
  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(app.id('base-name')).toBeVisible();
});

test.describe('at 320 points', () => {
  test.use({ viewport: SMALLEST });

  test('the base amount is larger than the rows under it @both', async ({ app }) => {
    await app.launch({ converter: { baseCode: 'QAR', amountText: '1234567.89' } });
    expect(await fontSize(app.id('base-amount'))).toBeGreaterThan(
      await fontSize(app.id('amount-KWD'))
    );
  });

  test("the selection keeps clear of the card's corner", async ({ app }) => {
    await app.launch({ converter: { baseCode: 'TRY', amountText: '4850' } });
    const [card, box] = [
      await app.id('card').boundingBox(),
      await app.id('selection').boundingBox(),
    ];
    expect(box.y - card.y).toBeGreaterThanOrEqual(4);
    expect(card.x + card.width - box.x - box.width).toBeGreaterThanOrEqual(10);
  });

  for (const scale of [1, 2]) {
    test(`the unit line lies right under its amount at ${scale * 100}% text @both`, async ({
      app,
    }) => {
      await app.setTextScale(scale);
      await app.launch();
      await app.pause();
      const [amount, unit] = [
        await app.id('amount-AED').boundingBox(),
        await app.id('unit-AED').boundingBox(),
      ];
      expect(Math.abs(unit.y - amount.y - amount.height)).toBeLessThanOrEqual(3);
    });
  }

  test('with 200% text, the warning takes two lines and two whole rows fit @both', async ({
    app,
  }) => {
    app.standIn.answerWith(noAnswer);
    await app.setTextScale(2);
    await app.launch({ snapshot: null, converter: { baseCode: 'TRY', amountText: '4850' } });
    expect(
      await Promise.all((await app.id('freshness').locator('> *').all()).map(lineCount))
    ).toEqual([1, 1]);
    await expect(app.id('row-SAR')).toBeInViewport({ ratio: 1 });
  });
});

test('an edge shows under the card only while rows pass beneath it', async ({ app, page }) => {
  await app.launch();
  const { y } = await app.id('list').boundingBox();
  const marginAt = (top) => page.screenshot({ clip: { x: 2, y: top, width: 4, height: 1 } });
  const ground = await marginAt(y + 10);
  expect(await marginAt(y)).toEqual(ground);
  await app.scrollList(35);
  await expect.poll(() => marginAt(y)).not.toEqual(ground);
});

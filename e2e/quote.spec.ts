import { noAnswer } from '../src/mocks/answers';
import { QUOTE_RATES } from '../src/mocks/quoteRates';
import { snapshotAt } from '../src/mocks/records';
import { DAY } from '../src/shared/consts/time';
import { findLayoutFaults } from './support/findLayoutFaults';
import { expect, test } from './support/test';

/** Old rates, no provider, and a converter that shows this price. */
function launchOn(app, amountText, baseCode) {
  app.standIn.answerWith(noAnswer);
  const providerUpdatedAt = Math.floor((app.now() - 2 * DAY) / 1000);
  return app.launch({
    snapshot: snapshotAt(app.now(), { rates: QUOTE_RATES, providerUpdatedAt }),
    converter: { baseCode, amountText },
  });
}

async function expectInView(app, ...ids) {
  for (const id of ids) await expect(app.id(id)).toBeInViewport({ ratio: 0.99 });
}

const SCENES = [
  { start: ['send', 'PHP'], steps: { pay: '1Z', rate: '17.05', fee: '15' }, cost: '22.01' },
  { start: ['exact', 'PHP'], steps: { get: '50Z', rate: '17.05', fee: '15' }, cost: '35.56' },
  { start: ['sell', 'GBP', 'QAR'], steps: { pay: '200', rate: '4.70', fee: '15' }, cost: '39.24' },
  { start: ['card', 'GBP'], steps: { get: '200', pay: '1022' }, cost: '57.76' },
];

for (const [width, height, scale] of [
  [320, 568, 1],
  [320, 568, 2],
  [568, 320, 1],
]) {
  test(`at ${width} × ${height} and ${scale * 100}% text, each choice keeps the field and the answer in view @both`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.setTextScale(scale);
    await launchOn(app, '100', 'QAR');
    await app.tapAndPause('open-quote');
    for (const { start, steps, cost } of SCENES) {
      await app.startQuote(...start);
      for (const [field, keys] of Object.entries(steps)) {
        await app.type(keys);
        await expectInView(app, `quote-${field}`, 'quote-result', 'stale-warning');
        expect(await page.evaluate(findLayoutFaults)).toEqual([]);
        await app.type('>');
      }
      await expect(app.id('quote-cost')).toHaveText(cost);
      await expect(app.id('keypad')).toHaveCount(0);
      await page.evaluate((steps) => history.go(-steps), start.length);
      await app.pause();
    }
    await app.id('back').tap();
    await expect(app.id('base-amount')).toHaveText('100');
  });
}

test('at 320 points and 200% text, both readings and then the warning are in view @both', async ({
  say,
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.setTextScale(2);
  await launchOn(app, '500', 'AED');
  await app.tapAndPause('open-quote');
  await app.startQuote('card', 'AED');
  await app.type('>>1.03');
  await expectInView(app, 'quote-rate', 'reading-1-QAR', 'reading-1-AED');
  await app.doubleTap('reading-1-AED');
  await expect(app.id('quote-cost')).toHaveText('19.42');
  await app.type('9');
  await expect(app.id('quote-result')).toContainText(
    say('Check the currencies', 'تحقّق من العملتين')
  );
  await expectInView(app, 'quote-rate', 'quote-result');
});

test('after a reload at the next counter, Continue has both offers @both', async ({ app }) => {
  await launchOn(app, '100', 'QAR');
  await app.tapAndPause('open-quote');
  await app.startQuote('exact', 'PHP');
  await app.type('50Z>17.05>15');
  await app.tapAndPause('quote-another');
  await app.type('16.9>5');
  await app.relaunch();
  await app.id('continue-1').tap();
  await expect(app.id('quote-cost')).toHaveText('51.58');
  await expect(app.id('offer-1').getByTestId('cheapest')).toBeVisible();
});

test('a keyboard works the quote, with Enter for Next, and leaves the converter alone', async ({
  app,
  page,
}) => {
  await app.launch({}, '/quote');
  await app.id('quote-send').press('Enter');
  await app.id('option-USD').press('Enter');
  await app.id('key-next').waitFor();
  await page.keyboard.type('10+0\n3.65');
  await expect(page.getByRole('status')).toHaveText(
    'Their rate, 1 USD = 3.65 QAR. Against the market rate you lose 0.26 QAR, 0.26%. That is before any fee. In all you pay 100.00 QAR and get 27.40 USD'
  );
  await page.keyboard.type('\n\n');
  await app.id('quote-get').press('Enter');
  await page.keyboard.type('27');
  await expect(app.id('quote-cost')).toHaveText('1.72');
  expect(await app.stored('converter')).toBeUndefined();
});

test('holding what is to be paid copies it, and a scroll from a field selects nothing', async ({
  app,
}) => {
  await launchOn(app, '200', 'GBP');
  await app.tapAndPause('open-quote');
  await app.startQuote('exact', 'GBP');
  await app.type('>5.1>>');
  await app.pause();
  await app.finger.longPress(app.id('quote-pay-number'));
  expect(await app.clipboard()).toBe('1020.00');
  await app.finger.slide(app.id('quote-rate'), 0, -60);
  await expect(app.id('keypad')).toHaveCount(0);
});

test('a double tap on Next leaves the fee to be asked @both', async ({ app }) => {
  await app.launch({}, '/quote');
  await app.startQuote('send', 'INR');
  await app.type('1Z>26');
  await app.doubleTap('key-next');
  await app.type('15');
  await expect(app.id('quote-paid')).toHaveText('1,015.00');
});

test("the browser's Back and the screen's each return to the picker before", async ({
  app,
  page,
}) => {
  await app.launch({}, '/quote');
  await app.startQuote('sell', 'GBP', 'QAR');
  await app.tapAndPause('back');
  await expect(page.getByRole('heading', { name: 'Which currency do you get?' })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Which currency do you sell?' })).toBeVisible();
  await app.tapAndPause('option-GBP', 'back', 'back');
  await expect(app.id('quote-sell')).toBeVisible();
});

test('a tap finds its offer in a form that has been scrolled', async ({ app, page }) => {
  await app.launch({}, '/quote');
  await app.startQuote('send', 'INR');
  await page.keyboard.type('1000\n26\n1');
  for (const fee of '2345') {
    await app.id('quote-another').press('Enter');
    await page.keyboard.type(`26\n${fee}`);
  }
  await app.finger.slide(app.id('quote-result'), 0, -250);
  await app.pause();
  await app.id('offer-4').tap();
  await expect(app.id('quote-fee-number')).toHaveText('4 QAR');
});

import { noAnswer } from '../src/mocks/answers';
import { QUOTE_RATES } from '../src/mocks/quoteRates';
import { snapshotAt } from '../src/mocks/records';
import { DAY } from '../src/shared/consts/time';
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

for (const [width, height, scale] of [
  [320, 568, 1],
  [320, 568, 2],
  [360, 640, 1],
  [568, 320, 1],
]) {
  test(`at ${width} × ${height} and ${scale * 100}% text, with old rates, the field and the cost are both in view @both`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.setTextScale(scale);
    await launchOn(app, '100', 'QAR');
    await expectInView(app, 'open-quote');
    await app.tapAndPause('open-quote', 'quote-get-code');
    await app.id('search').fill('philippines');
    await app.tapAndPause('option-PHP');
    for (const [field, keys] of Object.entries({ rate: '17.05', fee: '15', pay: '1000' })) {
      await app.id(`quote-${field}`).tap();
      await app.type(keys);
      await expectInView(app, `quote-${field}`, 'quote-cost', 'stale-warning');
    }
    const sums = { 'get-number': '17,050.00', total: '1,015.00', cost: '22.01', percent: '2.17' };
    for (const [name, sum] of Object.entries(sums))
      await expect(app.id(`quote-${name}`)).toHaveText(sum);
    await app.id('back').tap();
    await expect(app.id('base-amount')).toHaveText('100');
  });
}

test('at 320 points and 200% text, both readings and then the warning are in view @both', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.setTextScale(2);
  await launchOn(app, '500', 'AED');
  await app.tapAndPause('open-quote', 'quote-rate');
  await app.type('1.03');
  await expectInView(app, 'quote-rate', 'reading-1-QAR', 'reading-1-AED');
  await app.id('reading-1-AED').tap();
  await expect(app.id('quote-cost')).toHaveText('19.42');
  await app.pause();
  await app.type('9');
  await expectInView(app, 'quote-rate', 'quote-keep', 'quote-result');
});

test('a keyboard works the quote, and leaves the converter alone', async ({ app, page }) => {
  await app.launch();
  await app.id('open-quote').click();
  await app.id('quote-rate').focus();
  await page.keyboard.type('3.65');
  await expect(app.id('quote-get-number')).toHaveText('27.40');
  await expect(page.getByRole('status')).toHaveText(
    'Their rate, 1 USD = 3.65 QAR. You get, 27.40 USD. This quote costs you 0.26 QAR, 0.26%'
  );
  await app.id('quote-keep').press('Enter');
  await expect(app.id('offer-1')).toContainText('3.65 · no fee');
  expect(await app.stored('converter')).toBeUndefined();
});

test('holding what is to be paid copies it', async ({ app }) => {
  await launchOn(app, '200', 'GBP');
  await app.tapAndPause('open-quote', 'quote-rate');
  await app.type('5.1');
  await app.finger.longPress(app.id('quote-pay'));
  expect(await app.clipboard()).toBe('1020.00');
});

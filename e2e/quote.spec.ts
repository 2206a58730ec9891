import { noAnswer } from '../src/mocks/answers';
import { snapshotAt } from '../src/mocks/records';
import { STAND_IN_RATES } from '../src/mocks/standInRates';
import { expect, test } from './support/test';

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
]) {
  test(`offline at ${viewport.width} points, a quote's cost stays in view as it is typed @both`, async ({
    app,
    page,
    context,
  }) => {
    await page.setViewportSize(viewport);
    await app.launch({
      snapshot: snapshotAt(app.now(), { rates: { ...STAND_IN_RATES, PHP: 62.5 } }),
    });
    await context.setOffline(true);
    await app.id('open-quote').tap();
    await app.pause();
    await app.id('quote-target').tap();
    await app.id('search').fill('philippines');
    await app.pause();
    await app.id('option-PHP').tap();
    await app.pause();
    for (const [field, keys] of [
      ['rate', '17.05'],
      ['amount', '1000'],
      ['fee', '15'],
    ]) {
      await app.id(`quote-${field}`).tap();
      await app.type(keys);
      for (const id of [`quote-${field}`, 'quote-cost'])
        await expect(app.id(id)).toBeInViewport({ ratio: 1 });
    }
    const sums = { arrives: '17,050.00', market: '17,427.88', cost: '22.01', percent: '2.17' };
    for (const [name, sum] of Object.entries(sums))
      await expect(app.id(`quote-${name}`)).toHaveText(sum);
    await app.id('back').tap();
    await expect(app.id('base-amount')).toHaveText('100');
  });
}

test('physical keys type into the quote, and leave the converter alone', async ({ app, page }) => {
  await app.launch();
  await app.id('open-quote').click();
  await app.id('quote-flip').click();
  await page.keyboard.type('3.65');
  await expect(app.id('quote-arrives')).toHaveText('27.40');
  expect(await app.stored('converter')).toBeUndefined();
});

test('at 320 points and 200% text, the field being typed, the cost and the warning are in view @both', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.setTextScale(2);
  app.standIn.answerWith(noAnswer);
  await app.launch({ snapshot: null }, '/quote');
  await app.type('9');
  for (const id of ['quote-rate', 'quote-cost', 'stale-warning'])
    await expect(app.id(id)).toBeInViewport({ ratio: 1 });
});

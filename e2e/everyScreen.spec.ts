import { noAnswer } from '../src/mocks/answers';
import { findAxeFaults } from './support/findAxeFaults';
import { findLayoutFaults } from './support/findLayoutFaults';
import { expect, test } from './support/test';

const WINDOWS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 568, height: 320 },
  { width: 1032, height: 1376 },
  { width: 1376, height: 1032 },
];

const LONGEST = {
  snapshot: null,
  converter: { baseCode: 'KWD', amountText: '999999999999.999' },
  list: ['KWD', 'LBP', 'UZS', 'QAR', 'NZD', 'VND'],
};

for (const viewport of WINDOWS) {
  for (const scale of [1, 2]) {
    test.describe(`${viewport.width} × ${viewport.height} at ${scale * 100}% text`, () => {
      // Indian grouping writes the longest numbers.
      test.use({ viewport, locale: 'en-IN' });

      test('nothing is cut, overlaps or is too small to tap @both', async ({ app, page }, {
        project,
      }) => {
        const expectSoundLayout = () =>
          expect.poll(() => page.evaluate(findLayoutFaults)).toEqual([]);
        app.standIn.answerWith(noAnswer);
        await app.setTextScale(scale);
        await app.launch({ ...LONGEST, preferences: { language: project.name } });
        await expect(app.id('row-LBP').getByText('LBP', { exact: true })).toHaveCSS(
          'font-size',
          `${(project.name === 'ar' ? 12 : 16) * scale}px`
        );
        await expectSoundLayout();
        await expect(app.id('keypad')).toBeInViewport({ ratio: 1 });
        expect((await app.id('list').boundingBox()).height).toBeGreaterThan(viewport.height / 4);

        await app.tapAndPause('toast');
        await app.id('row-LBP').tap();
        await expect(app.id('base-amount')).toHaveText(/^[\d,]{26}\.\d\d$/);
        await expectSoundLayout();

        await app.id('open-add').tap();
        await app.id('search').waitFor();
        await expectSoundLayout();
        await app.id('back').tap();
        await app.id('open-settings').tap();
        await app.id('reset').waitFor();
        await expectSoundLayout();

        await app.launch(
          { ...LONGEST, preferences: { language: project.name, home: 'KWD' } },
          '/quote'
        );
        await expectSoundLayout();
        await app.startQuote('send', 'LBP');
        await page.keyboard.type('999999999999.999\n0.000003512345\n999999.999');
        await app.id('quote-cost').waitFor();
        await expectSoundLayout();
        await app.id('quote-another').press('Enter');
        await page.keyboard.type('285000\n1');
        await expectSoundLayout();
        await expect(app.id('keypad')).toBeInViewport({ ratio: 1 });
      });
    });
  }
}

test('every length of amount fits a 320-point screen @both', async ({ app, page }) => {
  await page.setViewportSize(WINDOWS[0]);
  await app.launch({
    converter: { baseCode: 'UZS', amountText: '' },
    list: ['UZS', 'KWD', 'LBP', 'AMD'],
  });
  for (const key of '888888888888.88') {
    await app.type(key);
    await expect.poll(() => page.evaluate(findLayoutFaults)).toEqual([]);
  }
});

for (const theme of ['light', 'dark']) {
  test(`axe finds nothing on any screen in ${theme} @both`, async ({ say, app, page }) => {
    const expectAccessible = async () => expect(await findAxeFaults(page)).toEqual([]);

    app.standIn.answerWith(noAnswer);
    await app.launch({ snapshot: null, preferences: { theme }, list: ['QAR', 'AED'] });
    await expectAccessible();
    await page
      .getByRole('button', { name: say('Actions for UAE dirham', 'خيارات درهم إماراتي') })
      .press('Enter');
    await expectAccessible();
    await page.getByRole('button', { name: say('Remove', 'إزالة') }).tap();
    await expectAccessible();
    await app.id('open-add').tap();
    await expectAccessible();
    await app.id('search').fill('zzz');
    await expectAccessible();
    await app.id('back').tap();
    await page.keyboard.type(`${'1250+'.repeat(9)}-99999`);
    await expectAccessible();
    await page.keyboard.press('Escape');
    await app.type('100');
    await app.id('open-base').tap();
    await expectAccessible();
    await app.id('back').tap();
    await app.id('open-quote').tap();
    await expectAccessible();
    await app.startQuote('send', 'AED');
    await app.type('100>0.9>5');
    await expectAccessible();
    await app.tapAndPause('reading-1-QAR', 'quote-another');
    await app.type('1>>');
    await expectAccessible();
    await app.tapAndPause('quote-rate');
    await app.type('9>');
    await expectAccessible();
    await app.tapAndPause('back', 'back');
    await expectAccessible();
    await app.id('back').tap();
    await app.id('open-settings').tap();
    await expectAccessible();
    await app.id('reset').tap();
    await expectAccessible();
  });
}

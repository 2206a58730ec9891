import { convert } from '../src/entity/currency';
import seed from '../src/entity/rates/model/seedRates.json';
import { noAnswer } from '../src/mocks/answers';
import { centreOf } from './support/Finger';
import { expect, test } from './support/test';

test('check 1: a fresh install offline opens on QAR 100 and built-in rates', async ({
  say,
  app,
  page,
}) => {
  app.standIn.answerWith(noAnswer);
  await app.launch({ snapshot: null });
  await expect(app.id('base-code')).toHaveText('QAR');
  await expect(app.id('base-amount')).toHaveText('100');
  expect(await app.firstRows(7)).toBe('AED SAR KWD BHD OMR USD EUR');
  await expect(app.id('amount-KWD')).toHaveText(convert('100', 'QAR', 'KWD', seed.rates));
  await expect(app.id('freshness')).toContainText(
    say('Built-in rates from', 'أسعار محفوظة مسبقًا،')
  );
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await app.type('364');
  await expect(app.id('amount-USD')).toHaveText('100.00');
});

test('check 2: the Kuwaiti dinar has three decimals', async ({ app }) => {
  await app.launch();
  await expect(app.id('amount-KWD')).toHaveText('8.434');
  await expect(app.id('unit-KWD')).toHaveText('1 QAR = 0.084 KWD');
});

test('check 3: the yen has no decimals or decimal key, tapped in a scrolled list', async ({
  app,
  say,
}) => {
  await app.launch();
  await app.scrollList(2000);
  await expect(app.id('amount-JPY')).toHaveText('4,326');
  const scrolled = await app.scrollTop();
  await app.id('amount-JPY').tap();
  await expect(app.id('key-decimal')).toBeDisabled();
  await app.id('key-decimal').tap({ force: true });
  await expect(app.id('toast')).toContainText(say('JPY', 'ين ياباني'));
  await app.finger.down(app.id('key-decimal'));
  await app.finger.up();
  await expect(app.id('base-amount')).toHaveText('4,326');
  expect(await app.scrollTop()).toBe(scrolled);

  await app.pause();
  await app.id('row-QAR').tap();
  await app.type('1.5');
  await expect(app.id('base-amount')).toHaveText('1.5');
});

test('check 4: 10 QAR is 10.09 AED', async ({ say, app, page }) => {
  await app.launch();
  await app.type('10');
  await expect(app.id('amount-AED')).toHaveText('10.09');
  await expect(app.id('row-AED')).toHaveAccessibleName(
    say(
      'UAE dirham, 10.09 dirhams, 1 Qatari riyal equals 1.01',
      'درهم إماراتي، 10.09 درهم إماراتي، 1 ريال قطري يعادل 1.01'
    )
  );
  await expect(page.getByRole('status')).toHaveText(say('10 riyals', '10 ريال قطري'));
});

test('check 5: a tapped row becomes the base, and the old base takes its slot', async ({ app }) => {
  await app.launch();
  await app.id('row-AED').tap();
  await expect(app.id('base-code')).toHaveText('AED');
  await expect(app.id('base-amount')).toHaveText('100.89');
  expect(await app.firstRows(3)).toBe('QAR SAR KWD');
  await expect(app.id('unit-SAR')).toHaveText('1 AED = 1.02 SAR');
});

test('rapid taps each swap the row in the slot that they hit', async ({ app }) => {
  await app.launch();
  const slots = await Promise.all(
    ['AED', 'KWD', 'OMR', 'KWD', 'SAR'].map((code) => centreOf(app.id(`row-${code}`)))
  );
  for (const slot of slots) {
    await app.finger.down(slot);
    await app.finger.up();
  }
  await expect(app.id('base-code')).toHaveText('SAR');
  expect(await app.firstRows(5)).toBe('QAR AED OMR BHD KWD');
});

test('a digit acts once as the finger lands; clear waits for a release', async ({ app }) => {
  await app.launch();
  await app.finger.down(app.id('key-7'));
  await expect(app.id('base-amount')).toHaveText('7');
  await app.finger.up();

  await app.finger.slide(app.id('key-clear'), -150, 0);
  await app.type('1');
  await expect(app.id('base-amount')).toHaveText('71');
});

test("the system's back swipe from a digit leaves the amount and its selection", async ({
  app,
}) => {
  await app.launch({ converter: { baseCode: 'QAR', amountText: '2450.75' } });
  await app.finger.down(app.id('key-4'));
  await app.finger.move(80, 0);
  await expect(app.id('base-amount')).toHaveText('4');
  await app.finger.cancel();
  await expect(app.id('base-amount')).toHaveText('2,450.75');
  await app.type('9');
  await expect(app.id('base-amount')).toHaveText('9');
});

test('two thumbs that overlap both count', async ({ app }) => {
  await app.launch();
  const [four, nine] = [await centreOf(app.id('key-4')), await centreOf(app.id('key-9'))];
  await app.finger.send('touchStart', [four]);
  await app.finger.send('touchStart', [four, nine]);
  await app.finger.up();
  await expect(app.id('base-amount')).toHaveText('49');

  await app.finger.send('touchStart', [four]);
  await app.finger.send('touchStart', [four, await centreOf(app.id('key-backspace'))]);
  await app.finger.up();
  await app.type('1');
  await expect(app.id('base-amount')).toHaveText('491');
});

test("a screen reader's click, Enter and a mouse each type exactly once", async ({ app }) => {
  await app.launch();
  await app.id('key-1').evaluate((key) => key.click());
  await app.id('key-2').press('Enter');
  await app.id('key-3').click();
  await expect(app.id('base-amount')).toHaveText('123');
  await app.id('row-KWD').evaluate((row) => row.click());
  await expect(app.id('base-code')).toHaveText('KWD');
});

test('Enter after an amount presses nothing that the mouse clicked before', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.id('row-USD').click();
  await page.keyboard.type('50\n');
  await app.id('key-5').click();
  await page.keyboard.press('Enter');
  await expect(app.id('base')).toHaveAccessibleName(/^From US dollar, 5 dollars/);
});

test.describe('on a computer', () => {
  test.use({ hasTouch: false, isMobile: false });

  test('physical keys type on the converter, and nowhere else', async ({ app, page }) => {
    await app.launch();
    await page.keyboard.type('1,250.75');
    await page.keyboard.press('Backspace');
    await expect(app.id('base-amount')).toHaveText('1,250.7');

    await app.id('open-add').click();
    await expect(app.id('search')).toBeFocused();
    await page.keyboard.type('99');
    await page.keyboard.press('Escape');
    await expect(app.id('keypad')).toBeVisible();
    await expect(app.id('base-amount')).toHaveText('1,250.7');
    await page.keyboard.press('Escape');
    await expect(app.id('base-amount')).toHaveText('0');
  });
});

for (const [locale, keys, amount, sign] of [
  ['de-DE', '15.79\n', '1.579', 'comma'],
  ['en-QA', '12,5', '125', 'point'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`a keyboard's grouping sign is skipped, and the decimal ${sign} is named`, async ({
      app,
      page,
    }) => {
      await app.launch();
      await page.keyboard.type(keys);
      await expect(app.id('base-amount')).toHaveText(amount);
      await expect(app.id('toast')).toContainText(`The decimal sign is the ${sign}`);
    });
  });
}

for (const [locale, expected] of [
  ['ja-JP', '1,234,567.5'],
  ['en-IN', '12,34,567.5'],
  ['de-DE', '1.234.567,5'],
  ['ar-QA', '1,234,567.5'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`types ${expected}, left to right`, async ({ app }) => {
      await app.launch();
      await app.type('1234567.5');
      await expect(app.id('base-amount')).toHaveText(expected);
      expect((await centreOf(app.id('key-1'))).x).toBeLessThan((await centreOf(app.id('key-3'))).x);
    });
  });
}

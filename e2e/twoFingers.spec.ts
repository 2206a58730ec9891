import { centreOf } from './support/Finger';
import { expect, test } from './support/test';

const OTHER_THUMB = {
  taps: async () => {},
  swipes: (thumb) => thumb.move(-170, 0),
  holds: (_, app) => app.id('held').waitFor(),
};

for (const [name, act] of Object.entries(OTHER_THUMB)) {
  test(`a held 0 stays while the other thumb ${name} a row`, async ({ app }) => {
    await app.launch({
      list: ['QAR', 'AED', 'USD', ...'SAR KWD BHD OMR EUR GBP INR PKR EGP TRY JPY'.split(' ')],
    });
    await app.type('25');
    await app.finger.down(app.id('key-0'));
    const thumb = app.finger.another();
    await thumb.down(app.id('amount-USD'));
    await act(thumb, app);
    await thumb.up();
    await app.finger.up();
    await app.pause();
    await expect(app.id('amount-AED')).toHaveText('252.23');
  });
}

test('a digit that lands before a tapped row is released goes into the new base', async ({
  app,
}) => {
  await app.launch();
  const thumb = app.finger.another();
  await app.inAnInstant(async () => {
    await thumb.down(app.id('row-USD'));
    await app.finger.down(app.id('key-4'));
    await thumb.up();
    await app.finger.up();
  });
  await app.type('50');
  await expect(app.id('base-code')).toHaveText('USD');
  await expect(app.id('base-amount')).toHaveText('450');
});

test('a point that lands during the tap from yen to dinars counts @both', async ({ app }) => {
  await app.launch({ converter: { baseCode: 'JPY', amountText: '900' } });
  const thumb = app.finger.another();
  await app.inAnInstant(async () => {
    await app.finger.down(app.id('row-KWD'));
    for (const id of ['key-1', 'key-decimal']) {
      await thumb.down(app.id(id));
      await thumb.up();
    }
    await app.finger.up();
  });
  await app.type('5');
  await expect(app.id('base-amount')).toHaveText('1.5');
});

test('a drag goes on when another finger brushes a row', async ({ app }) => {
  await app.launch();
  const brushed = await centreOf(app.id('row-USD'));
  await app.finger.down(app.id('handle-AED'));
  await app.finger.move(0, 60);
  const other = app.finger.another();
  await other.down(brushed);
  await other.up();
  await app.finger.move(0, 60);
  await app.finger.up();
  await expect.poll(() => app.firstRows(3)).toBe('SAR KWD AED');
  await expect(app.id('base-code')).toHaveText('QAR');
});

test('a held digit that is cancelled after a swap takes nothing back', async ({ app }) => {
  await app.launch({ converter: { baseCode: 'KWD', amountText: '1.234' }, list: ['KWD', 'JPY'] });
  await app.finger.down(app.id('key-5'));
  const other = app.finger.another();
  for (const id of ['row-JPY', 'key-5']) {
    await other.down(app.id(id));
    await other.up();
  }
  await app.finger.cancel();
  await app.pause();
  expect(await app.stored('converter')).toEqual({ baseCode: 'JPY', amountText: '5' });
});

test('in a quote, a digit that lands during a tap goes where that tap leads', async ({ app }) => {
  await app.launch({}, '/quote');
  await app.startQuote('send', 'INR');
  await app.type('1Z>26.1');
  for (const target of ['quote-fee', 'quote-another']) {
    const thumb = app.finger.another();
    await app.inAnInstant(async () => {
      await thumb.down(app.id(target));
      await app.finger.down(app.id('key-2'));
      await thumb.up();
      await app.finger.up();
    });
    await app.type('6');
  }
  await expect(app.id('offer-1')).toContainText('26.1 · fee 26');
  await expect(app.id('quote-rate')).toHaveText('Offer 2: their rate1 QAR = 26 INR');
});

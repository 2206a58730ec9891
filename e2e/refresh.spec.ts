import seed from '../src/entity/rates/model/seedRates.json';
import { BAD_ANSWERS, noAnswer } from '../src/mocks/answers';
import { snapshotAt } from '../src/mocks/records';
import { HOUR, MINUTE } from '../src/shared/consts/time';
import { expect, test } from './support/test';

const [OLD_EUROS, NEW_EUROS] = ['25.00', '24.18'];

test('check 6: a return after two hours makes one request; one after 59 minutes, none', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.returnAfter(59 * MINUTE);
  await expect(app.id('freshness')).toHaveText('Updated 59 minutes ago');
  await app.returnAfter(61 * MINUTE);
  await expect(app.id('freshness')).toHaveText('Updated just now');
  await expect(app.id('amount-EUR')).toHaveText(NEW_EUROS);
  await expect(app.id('toast')).toContainText('Rates updated');
  await expect(page.getByRole('status')).toHaveText('Rates updated');
  expect(app.standIn.calls).toBe(1);
});

test('check 7: a pull with the provider unreachable says so and changes no number', async ({
  app,
}) => {
  app.standIn.answerWith(noAnswer);
  await app.launch();
  await app.pull();
  await expect(app.id('toast')).toContainText('Offline — showing saved rates');
  await expect(app.id('amount-EUR')).toHaveText(OLD_EUROS);
  await expect(app.id('base-code')).toHaveText('QAR');

  const [toast, keypad, base] = await Promise.all(
    ['toast', 'keypad', 'base'].map((id) => app.id(id).boundingBox())
  );
  await expect
    .poll(async () => (await app.id('toast').boundingBox()).y + toast.height)
    .toBeLessThanOrEqual(keypad.y);
  expect(toast.y).toBeGreaterThan(base.y + base.height);
});

test('check 8: rates from 30 hours ago show the warning offline', async ({ app, page }) => {
  app.standIn.answerWith(noAnswer);
  await app.launch({ snapshot: snapshotAt(app.now() - 30 * HOUR) });
  await expect(page.getByText('Rates may be out of date')).toHaveCSS('color', 'rgb(138, 90, 0)');
  await expect(app.id('freshness')).toContainText('Rates from 30 hours ago');
});

test('back offline, the rates freshen with no touch when the connection returns', async ({
  app,
  context,
}) => {
  await app.launch();
  await context.setOffline(true);
  await app.returnAfter(2 * HOUR);
  await expect(app.id('toast')).toContainText('Offline');
  expect(app.standIn.calls).toBe(0);
  await context.setOffline(false);
  await expect(app.id('amount-EUR')).toHaveText(NEW_EUROS);
  expect(app.standIn.calls).toBe(1);
});

test('new rates land under a drag in a scrolled list, and disturb neither', async ({
  app,
  page,
}) => {
  await app.launch();
  const release = app.standIn.holdNext();
  await app.returnAfter(2 * HOUR);
  await app.scrollList(120);
  await app.finger.down(app.id('handle-OMR'));
  await app.finger.move(0, 60);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  release();
  await expect(app.id('amount-EUR')).toHaveText(NEW_EUROS);
  await app.finger.up();
  await expect.poll(async () => (await app.stored('list'))?.slice(5, 7)).toEqual(['USD', 'OMR']);
  expect(await app.scrollTop()).toBe(120);
});

test('a request left hanging does not hold up the next return', async ({ app }) => {
  await app.launch();
  app.standIn.holdNext();
  await app.returnAfter(2 * HOUR);
  await expect.poll(() => app.standIn.calls).toBe(1);
  await app.returnAfter(5 * MINUTE);
  await expect(app.id('amount-EUR')).toHaveText(NEW_EUROS);
});

test('a request times out', async ({ app }) => {
  app.standIn.holdNext();
  await app.launch({ snapshot: null });
  await expect(app.id('toast')).toContainText("Couldn't update rates", { timeout: 20_000 });
});

test('no bad answer changes a number', async ({ app, page }) => {
  await app.launch();
  const before = await app.stored('snapshot');
  for (const answer of Object.values(BAD_ANSWERS)) {
    app.standIn.answerWith(answer);
    await app.pause();
    await Promise.all([page.waitForResponse(/latest/), app.id('freshness').tap()]);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expect(app.id('toast')).toContainText("Couldn't update rates");
  }
  await expect(app.id('amount-EUR')).toHaveText(OLD_EUROS);
  expect(await app.stored('snapshot')).toEqual(before);
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('the time zone changes neither an age nor a date', async ({ app }) => {
      app.standIn.answerWith(noAnswer);
      await app.launch({ snapshot: null });

      await expect(app.id('freshness')).toContainText(`from ${Number(seed.date.slice(-2))} `);
      await app.launch({ snapshot: snapshotAt(app.now() - 3 * HOUR) });
      await expect(app.id('freshness')).toHaveText('Updated 3 hours ago');
    });
  });
}

test('a whole visit contacts the rates API alone, and sends it nothing of ours', async ({
  app,
  context,
}) => {
  await context.addCookies([
    { name: 'id', value: '1', url: 'https://open.er-api.com', sameSite: 'None', secure: true },
  ]);
  await app.launch({ snapshot: null });
  await expect(app.id('freshness')).toHaveText('Updated just now');
  await app.type('25');
  await app.id('open-add').tap();
  await app.id('option-CHF').tap();
  await expect(app.id('attribution')).toHaveAttribute('href', 'https://www.exchangerate-api.com');
  await app.id('open-settings').tap();
  await app.id('theme-dark').tap();

  expect(app.outbound.map(({ method, url }) => `${method} ${url}`)).toEqual([
    'GET https://open.er-api.com/v6/latest/USD',
  ]);
  const browsersOwn = /^(accept|accept-language|origin|user-agent|sec-.*)$/;
  const sent = Object.entries(app.outbound[0].headers).filter(
    ([name, value]) => value && !browsersOwn.test(name)
  );
  expect(sent).toEqual([]);
});

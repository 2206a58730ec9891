import { listen } from '../scripts/serve';
import seed from '../src/entity/rates/model/seedRates.json';
import {
  BAD_ANSWERS,
  dated,
  loginPage,
  noAnswer,
  rateLimited,
  serverError,
  success,
} from '../src/mocks/answers';
import { snapshotAt } from '../src/mocks/records';
import { DAY, HOUR, MINUTE, SECOND } from '../src/shared/consts/time';
import { App } from './support/App';
import { expect, test } from './support/test';

const [OLD_EUROS, NEW_EUROS] = ['25.00', '24.18'];
const CORS = { 'Access-Control-Allow-Origin': '*' };

/**
 * Moves the open app's stand-in to a real server on loopback, because Playwright's interception
 * bypasses the browser's cache and CORS. Its errors carry no CORS header unless told to.
 */
async function serveOverHttp({ page, standIn }, errorHeaders = {}) {
  const received = [];
  const server = await listen(async ({ method, url }, response) => {
    received.push(`${method} ${url}`);
    const { status, contentType, body } = await standIn.reply();
    const headers =
      status === 200 ? { ...CORS, 'Cache-Control': 'public, max-age=3600' } : errorHeaders;
    response.writeHead(status, { 'Content-Type': contentType, ...headers }).end(body);
  });
  await page.evaluate((origin) => {
    // With the interception off, this policy keeps the page from reaching any other host.
    const policy = {
      httpEquiv: 'Content-Security-Policy',
      content: `connect-src 'self' ${origin}`,
    };
    document.head.append(Object.assign(document.createElement('meta'), policy));
    const moved = (url) => url.replace('https://open.er-api.com', origin);
    const [{ fetch }, { open }] = [window, XMLHttpRequest.prototype];
    window.fetch = (request, options) => fetch(new Request(moved(request.url), request), options);
    XMLHttpRequest.prototype.open = function (method, url) {
      open.call(this, method, moved(url));
    };
  }, server.url);
  await page.unrouteAll();
  page.on('close', server.close);
  return received;
}

test('check 6: a return after two hours makes one request; one after 59 minutes, none', async ({
  say,
  app,
  page,
  log,
}) => {
  await app.launch();
  await app.returnAfter(59 * MINUTE);
  await expect(app.id('freshness')).toHaveText(
    say('Updated 59 minutes ago', 'تم التحديث قبل 59 دقيقة')
  );
  await app.returnAfter(61 * MINUTE);
  await expect(app.id('freshness')).toHaveText(say('Updated just now', 'تم التحديث الآن'));
  await expect(app.id('amount-EUR')).toHaveText(NEW_EUROS);
  await expect(page.getByRole('status')).toHaveText(say('Rates updated', 'تم تحديث الأسعار'));
  await expect(app.id('toast')).toHaveCount(0);
  expect(app.standIn.calls).toBe(1);
  expect(log).toEqual([]);
});

test('check 7: a pull with the provider unreachable says so and changes no number', async ({
  say,
  app,
}) => {
  app.standIn.answerWith(noAnswer);
  await app.launch();
  await app.pull();
  await expect(app.id('toast')).toContainText(
    say('Offline — showing saved rates', 'لا يوجد اتصال')
  );
  await expect(app.id('amount-EUR')).toHaveText(OLD_EUROS);
  await expect(app.id('base-code')).toHaveText('QAR');

  const [toast, keypad, base] = await Promise.all(
    [app.id('toast'), app.id('keypad'), app.id('base')].map((view) => view.boundingBox())
  );
  expect(toast.y + toast.height).toBeLessThanOrEqual(keypad.y);
  expect(toast.y).toBeGreaterThan(base.y + base.height);
});

test('check 8: rates from 30 hours ago show the warning offline', async ({ say, app, page }) => {
  app.standIn.answerWith(noAnswer);
  await app.launch({ snapshot: snapshotAt(app.now() - 30 * HOUR) });
  await expect(page.getByText(say('Rates may be out of date', 'قد تكون الأسعار قديمة'))).toHaveCSS(
    'color',
    'rgb(138, 90, 0)'
  );
  await expect(app.id('freshness')).toContainText(say('Rates from 30 hours ago', 'قبل 30 ساعة'));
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
  await expect(app.id('toast')).toHaveCount(0);
  expect(app.standIn.calls).toBe(1);
});

for (const [name, breakNetwork] of Object.entries({
  hangs: (standIn) => standIn.holdNext(),
  'shows a login page': (standIn) => standIn.answerWith(loginPage),
})) {
  test(`a return on Wi-Fi that ${name} finishes on the next network`, async ({
    app,
    context,
    page,
  }) => {
    await app.launch();
    await app.pause();
    breakNetwork(app.standIn);
    await app.returnAfter(2 * HOUR);
    await expect.poll(() => app.standIn.calls).toBe(1);
    await context.setOffline(true);
    await page.waitForFunction(() => !navigator.onLine);
    app.standIn.answerWith(success());
    await context.setOffline(false);
    await expect(app.id('amount-EUR')).toHaveText(NEW_EUROS);
  });
}

test('a dropped request is made again 5 seconds later', async ({ app }) => {
  app.standIn.answerWith(noAnswer);
  await app.launch({ snapshot: snapshotAt(app.now() - 2 * HOUR) });
  await expect(app.id('toast')).toContainText('Offline');
  app.standIn.answerWith(success());
  await app.wait(5 * SECOND);
  await expect(app.id('amount-EUR')).toHaveText(NEW_EUROS);
  expect(app.standIn.calls).toBe(2);
});

test('behind a login page the label says so until the same Wi-Fi works @both', async ({
  say,
  app,
  log,
}) => {
  await app.launch();
  app.standIn.answerWith(loginPage);
  await app.returnAfter(2 * HOUR);
  for (const [tries, span] of [5 * SECOND, 30 * SECOND, 2 * MINUTE, 0].entries()) {
    await expect.poll(() => log).toHaveLength(tries + 1);
    await app.wait(span);
  }
  expect(log[0]).toBe('[gulf-converter] A refresh (return) failed: invalid (text/html, bad body)');
  await expect(app.id('freshness')).toContainText(say("Couldn't update", 'تعذّر التحديث'));
  app.standIn.answerWith(success());
  await app.wait(15 * MINUTE);
  await expect(app.id('freshness')).toHaveText(say('Updated just now', 'تم التحديث الآن'));
  expect(app.standIn.calls).toBe(5);
});

test('with the clock set back, a refresh in one of two tabs is one write, which both show', async ({
  app,
  context,
}) => {
  await app.launch();
  const other = await App.attach(await context.newPage(), app.url);
  await other.open();
  await expect(other.id('amount-EUR')).toHaveText(OLD_EUROS);
  for (const tab of [app, other]) {
    await tab.shiftClock(-30 * SECOND);
    await tab.page.evaluate(() => {
      const { setItem } = Storage.prototype;
      window.written = [];
      Storage.prototype.setItem = function (key, value) {
        window.written.push(key);
        setItem.call(this, key, value);
      };
    });
  }
  await other.id('freshness').tap();
  for (const tab of [other, app]) await expect(tab.id('amount-EUR')).toHaveText(NEW_EUROS);
  await app.pause();
  const written = await Promise.all(
    [app, other].map((tab) => tab.page.evaluate(() => window.written))
  );
  expect(written).toEqual([[], ['gulf-converter/snapshot']]);
});

test('a pull that is left for five minutes brings fresh rates on the return', async ({ app }) => {
  await app.launch();
  app.standIn.holdNext();
  await app.pull();
  await expect.poll(() => app.standIn.calls).toBe(1);
  await app.returnAfter(5 * MINUTE);
  await expect(app.id('toast')).toContainText('Rates updated');
  await expect(app.id('amount-EUR')).toHaveText(NEW_EUROS);
});

test('ten returns offline raise one toast, and the label says "Offline"', async ({
  app,
  context,
}) => {
  await app.launch();
  await context.setOffline(true);
  await app.returnAfter(2 * HOUR);
  await expect(app.id('toast')).toContainText('Offline');
  await app.pause();
  await app.wait(5 * SECOND);
  for (let hours = 4; hours <= 20; hours += 2) {
    await app.returnAfter(2 * HOUR);
    await expect(app.id('freshness')).toHaveText(`Updated ${hours} hours agoOffline`);
    await expect(app.id('toast')).toHaveCount(0);
  }
});

test('neither an answer from next year nor a clock set back hides the warning', async ({ app }) => {
  app.standIn.answerWith(dated(365 * DAY));
  await app.launch({ snapshot: null });
  await expect(app.id('freshness')).toHaveText('Updated just now');
  app.standIn.answerWith(noAnswer);
  await app.returnAfter(10 * DAY);
  await expect(app.id('freshness')).toHaveText('Rates may be out of dateRates from 10 days ago');
  await app.returnAfter(-13 * DAY);
  await expect(app.id('freshness')).toHaveText("Rates may be out of dateCheck this phone's date");
});

test('a listed currency that the provider drops is named, and removing it updates the rest', async ({
  app,
}) => {
  app.standIn.answerWith(success({ SAR: undefined }));
  await app.launch({ snapshot: snapshotAt(app.now() - 2 * HOUR) });
  await expect(app.id('toast')).toContainText('No valid rate for SAR. Remove it from your list');
  await app.finger.slide(app.id('row-SAR'), -260, 0);
  await expect(app.id('amount-EUR')).toHaveText(NEW_EUROS);
  await expect(app.id('toast')).toHaveCount(0);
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
  await expect.poll(() => app.standIn.calls).toBe(1);
  await app.wait(10 * SECOND);
  await expect(app.id('toast')).toContainText('The rates service took too long');
});

test("a pull within the hour of a cacheable answer asks the provider, not the browser's cache", async ({
  app,
}) => {
  await app.launch();
  const received = await serveOverHttp(app, CORS);
  await app.pull();
  await expect(app.id('amount-EUR')).toHaveText(NEW_EUROS);
  app.standIn.answerWith(serverError);
  await app.pull();
  await expect(app.id('toast')).toContainText('The rates service has a problem');
  expect(received).toEqual(['GET /v6/latest/USD', 'GET /v6/latest/USD']);
});

test('a 429 that the browser hides for want of a CORS header says the service was not reached @both', async ({
  page,
  siteUrl,
  say,
}) => {
  // The app fixture would fail the test for the browser's own line about CORS.
  const app = await App.attach(page, siteUrl);
  await app.launch();
  await serveOverHttp(app);
  app.standIn.answerWith(rateLimited);
  await app.pull();
  await expect(app.id('toast')).toContainText(
    say('The rates service could not be reached', 'تعذّر الوصول إلى خدمة الأسعار')
  );
  expect(app.standIn.calls).toBe(1);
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
      await expect(app.id('freshness')).toContainText('Updated 3 hours ago');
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
  await app.add('CHF');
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

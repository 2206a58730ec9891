import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { writeWorker } from '../scripts/writeWorker';
import { noAnswer } from '../src/mocks/answers';
import { HOUR } from '../src/shared/consts/time';
import { openWindow, startHost } from './support/host';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

/** The build as a later release, whose script has another name and says so. */
async function writeNextRelease(folder) {
  cpSync('dist', folder, { recursive: true, filter: (file) => !file.endsWith('sw.js') });
  const script = readdirSync(`${folder}/static`).find((file) => file.endsWith('.js'));
  const code = readFileSync(`${folder}/static/${script}`, 'utf8');
  rmSync(`${folder}/static/${script}`);
  writeFileSync(`${folder}/static/next.js`, `window.release = 'next';${code}`);
  const page = readFileSync(`${folder}/index.html`, 'utf8');
  writeFileSync(`${folder}/index.html`, page.replace(script, 'next.js'));
  await writeWorker(folder);
  return folder;
}

/** Looks for a new release, and resolves to the state in which its worker comes to rest. */
const update = ({ page }) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    const found = new Promise((resolve) => {
      registration.onupdatefound = () => resolve(registration.installing);
    });
    await registration.update();
    // The browser may have found it already, by itself.
    const worker = registration.installing ?? registration.waiting ?? (await found);
    while (worker.state === 'installing')
      await new Promise((resolve) => (worker.onstatechange = resolve));
    return worker.state;
  });

const releaseOf = ({ page }) => page.evaluate(() => window.release ?? 'first');

test('after one visit, every route opens with the server stopped, in both languages', async ({
  context,
}) => {
  const host = await startHost('dist');
  const first = await openWindow(context, host);
  await first.type('250');
  host.close();
  await context.setOffline(true);

  for (const language of ['en', 'ar']) {
    await first.storeElsewhere({ preferences: { language } });
    for (const path of [
      '/add',
      '/base',
      '/settings',
      '/quote',
      '/quote/currency?purpose=send',
      '/quote/sale?sold=GBP',
      '/quote/offers',
      '/',
    ]) {
      const app = await openWindow(context, host, path);
      await expect(app.page.locator('html')).toHaveAttribute('lang', language);
      const statuses = await app.page.evaluate(() =>
        [...document.fonts].map((font) => font.status)
      );
      const needed = language === 'ar' ? 5 : 3;
      expect(statuses.slice(0, needed)).toEqual(Array(needed).fill('loaded'));
      if (path === '/') await expect(app.id('amount-AED')).toHaveText('252.23');
      await app.page.close();
    }
  }
});

test('the worker never answers for the rates', async ({ context }) => {
  const host = await startHost('dist');
  await (await openWindow(context, host)).page.close();
  const app = await openWindow(context, host);
  await app.pause();
  const asked = app.standIn.calls;
  await app.returnAfter(2 * HOUR);
  await expect(app.id('freshness')).toHaveText('Updated just now');
  expect(app.standIn.calls).toBe(asked + 1);

  app.standIn.answerWith(noAnswer);
  await app.returnAfter(2 * HOUR);
  await expect(app.id('freshness')).toHaveText('Updated 2 hours agoOffline');
  host.close();
});

test('a new release takes over at a later launch, and the stored data stays', async ({ context }, {
  outputDir,
}) => {
  const host = await startHost('dist');
  const app = await openWindow(context, host);
  await app.type('25');
  host.publish(await writeNextRelease(`${outputDir}/next`));
  expect(await update(app)).toBe('installed');
  await app.type('0');
  await expect(app.id('base-amount')).toHaveText('250');
  expect(await releaseOf(app)).toBe('first');

  const worker = context.serviceWorkers().at(-1);
  await app.page.close();
  await expect.poll(() => worker.evaluate(() => self.serviceWorker.state)).toBe('activated');
  host.close();
  const later = await openWindow(context, host);
  expect(await releaseOf(later)).toBe('next');
  await expect(later.id('base-amount')).toHaveText('250');
});

test('a release whose script cannot be downloaded leaves the old one working', async ({ context }, {
  outputDir,
}) => {
  const host = await startHost('dist');
  const app = await openWindow(context, host);
  host.publish(await writeNextRelease(`${outputDir}/next`));
  let pagesSent = 0;
  host.behave(({ url }, response) => {
    if (url !== '/static/next.js') return;
    response.writeHead(200, { 'Content-Type': 'text/html' }).end(readFileSync('dist/index.html'));
    pagesSent += 1;
  });
  expect(await update(app)).toBe('redundant');
  expect(pagesSent).toBeGreaterThan(0);
  await app.page.close();
  host.close();
  const later = await openWindow(context, host);
  expect(await releaseOf(later)).toBe('first');
  await expect(later.id('amount-AED')).toHaveText('100.89');
});

test('it can be installed, and each icon has the size that it claims', async ({ app, page }) => {
  await app.launch();
  const { errors, data } = await app.session.send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect([errors, manifest.display]).toEqual([[], 'standalone']);
  const apple = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
  for (const { src, sizes } of [...manifest.icons, { src: apple, sizes: '180x180' }]) {
    const png = readFileSync(`dist/${src}`);
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
});

test("installed, it keeps clear of the notch and the home bar, and the system's bar follows the theme", async ({
  app,
  page,
}) => {
  await app.session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 47, bottom: 34 },
  });
  await app.launch();
  await expect.poll(async () => (await app.id('open-add').boundingBox()).y).toBeGreaterThan(47);
  const key = await app.id('key-0').boundingBox();
  expect(key.y + key.height).toBeLessThanOrEqual(844 - 34);

  await app.id('open-settings').tap();
  await app.id('theme-dark').tap();
  for (const meta of await page.locator('meta[name=theme-color]').all())
    await expect(meta).toHaveAttribute('content', '#121214');
});

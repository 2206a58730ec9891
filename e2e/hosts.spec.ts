import { execSync } from 'node:child_process';
import { mkdtempSync, rmdirSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { filesIn } from '../scripts/filesIn';
import { snapshotAt, toEntries } from '../src/mocks/records';
import { en } from '../src/shared/i18n/en';
import { App } from './support/App';
import { openWindow, startHost } from './support/host';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

const expectAboutToSay = ({ page }, status) =>
  expect(page.getByText(en[`about.offline.${status}`])).toBeVisible();

const latinFonts = ({ page }) =>
  page.evaluate(() => [...document.fonts].slice(0, 3).map(({ status }) => status));

/** A window that counts the tries at an offline copy that have failed in it. */
async function watchedWindow(context, host) {
  const app = await App.attach(await context.newPage(), host.url);
  await app.page.addInitScript(() => {
    const register = navigator.serviceWorker.register.bind(navigator.serviceWorker);
    window.failedTries = 0;
    navigator.serviceWorker.register = (url) => {
      const registering = register(url);
      registering.then(
        ({ installing }) =>
          installing?.addEventListener('statechange', () => {
            if (installing.state === 'redundant') window.failedTries += 1;
          }),
        () => (window.failedTries += 1)
      );
      return registering;
    };
  });
  return app;
}

const aTryFails = ({ page }) => page.waitForFunction(() => window.failedTries > 0);

test('it opens offline from a host that drops some folders, and redirects index.html', async ({
  context,
}) => {
  const isDropped = (file) => /(^|\/)(node_modules|[_.])/.test(file);
  expect(filesIn('dist').filter(isDropped)).toEqual([]);
  const host = await startHost('dist', ({ url }, response) => {
    if (isDropped(url)) response.writeHead(404).end();
    if (url === '/index.html') response.writeHead(308, { Location: '/' }).end();
  });
  await openWindow(context, host);
  host.close();
  const app = await openWindow(context, host);
  expect(await latinFonts(app)).toEqual(['loaded', 'loaded', 'loaded']);
});

test('built for a sub-path, it asks for nothing outside it, installs there and opens offline', async ({
  context,
}, { outputDir }) => {
  const base = '/apps/gulf.v1';
  execSync(`npx tsx scripts/writeSite.ts "${outputDir}/site"`, {
    env: { ...process.env, WEB_BASE_PATH: 'apps/gulf.v1/' },
    stdio: 'pipe',
  });
  const outside = [];
  const host = await startHost(`${outputDir}/site`, (request) => {
    if (!request.url.startsWith(`${base}/`)) outside.push(request.url);
    request.url = request.url.slice(base.length);
  });
  const first = await openWindow(context, host, `${base}/`);
  const home = `${host.url}${base}/`;
  const { manifest } = await first.session.send('Page.getAppManifest');
  expect(manifest).toMatchObject({ id: home, scope: home, startUrl: home });
  const links = await first.page.locator('link').evaluateAll((all) => all.map(({ href }) => href));
  const addresses = [...links, ...manifest.icons.map(({ url }) => url)];
  expect([...outside, ...addresses.filter((url) => !url.startsWith(home))]).toEqual([]);

  host.close();
  const app = await openWindow(context, host, `${base}/settings`);
  await expectAboutToSay(app, 'ready');
  await app.id('back').tap();
  await expect(app.page).toHaveURL(home);
  await app.relaunch();
  await expect(app.id('amount-AED')).toHaveText('100.89');
  expect(await latinFonts(app)).toEqual(['loaded', 'loaded', 'loaded']);
});

test('a site is not written over a folder outside the project', () => {
  const folder = mkdtempSync(`${tmpdir()}/site-`);
  const write = () => execSync(`npx tsx scripts/writeSite.ts "${folder}"`, { stdio: 'pipe' });
  expect(write).toThrow('a folder within the project');
  rmdirSync(folder);
});

for (const [occasion, bringAbout] of Object.entries({
  'on a return': (app) => app.returnAfter(0),
  'when the connection is back': ({ page }) =>
    page.evaluate(() => dispatchEvent(new Event('online'))),
})) {
  test(`a copy that was cut short is made ${occasion}, and About says so`, async ({ context }) => {
    const host = await startHost('dist', ({ headers }, response) => {
      if (headers.referer?.endsWith('/sw.js')) response.destroy();
    });
    const app = await watchedWindow(context, host);
    await app.page.goto(`${host.url}/settings`);
    await aTryFails(app);
    await expectAboutToSay(app, 'pending');

    host.behave();
    await bringAbout(app);
    await expectAboutToSay(app, 'ready');
    host.close();
    await expect((await openWindow(context, host)).id('amount-AED')).toHaveText('100.89');
  });
}

for (const [name, file] of Object.entries({
  'a font': /latin-400/,
  'the worker': /sw\.js$/,
})) {
  test(`index.html, sent for ${name} and kept for a year, spoils only that visit`, async ({
    context,
  }) => {
    const host = await startHost('dist', (request, response) => {
      if (!file.test(request.url)) return;
      request.url = '/index.html';
      response.setHeader('Cache-Control', 'max-age=31536000, immutable');
    });
    const app = await watchedWindow(context, host);
    // Routing turns the browser's cache off. Without it, fresh rates and a block keep the app home.
    await app.page.unrouteAll();
    await app.session.send('Network.enable');
    await app.session.send('Network.setBlockedURLs', { urls: ['https://*'] });
    await app.page.addInitScript(
      (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
      toEntries({ snapshot: snapshotAt(app.now()) })
    );
    await app.page.goto(host.url, { waitUntil: 'networkidle' });
    await aTryFails(app);
    await app.page.goto(`${host.url}/metadata.json`);

    host.behave();
    await app.page.goto(`${host.url}/settings`, { waitUntil: 'commit' });
    await expectAboutToSay(app, 'ready');
    host.close();
    await expect((await openWindow(context, host)).id('amount-AED')).toHaveText('100.89');
  });
}

test('where a browser allows no worker, About says that it needs a connection', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => delete Navigator.prototype.serviceWorker);
  await page.goto(`${app.url}/settings`);
  await expectAboutToSay(app, 'unavailable');
});

test('the offline copy holds no picture, and of the icons only those that are drawn', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.waitForOfflineCopy();
  const kept = await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map(({ url }) => new URL(url).pathname);
  });
  expect(kept.filter((file) => /\.(png|ico)$/.test(file))).toEqual([]);
  const iconFont = kept.find((file) => file.includes('Ionicons'));
  expect(statSync(`dist${iconFont}`).size).toBeLessThan(40_000);

  await app.session.send('DOM.enable');
  await app.session.send('CSS.enable');
  const { root } = await app.session.send('DOM.getDocument');
  const icons = { nodeId: root.nodeId, selector: '[data-testid^="open-"] .font-icons' };
  const { nodeIds } = await app.session.send('DOM.querySelectorAll', icons);
  expect(nodeIds.length).toBeGreaterThan(2);
  for (const nodeId of nodeIds) {
    const { fonts } = await app.session.send('CSS.getPlatformFontsForNode', { nodeId });
    expect(fonts).toMatchObject([{ familyName: 'Ionicons' }]);
  }
});

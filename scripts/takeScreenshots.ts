// Takes the README's pictures from the web build, on the built-in rates.
import { chromium } from '@playwright/test';
import { App } from '../e2e/support/App';
import seed from '../src/entity/rates/model/seedRates.json';
import { noAnswer } from '../src/mocks/answers';
import { snapshotAt } from '../src/mocks/records';
import { findChromium } from './findChromium';
import { listen, webBuild } from './serve';

const SCENES: Record<string, (app: App) => Promise<void>> = {
  converter: (app) => app.launch({ snapshot: snapshotAt(app.now(), { rates: seed.rates }) }),
  async offline(app) {
    app.standIn.answerWith(noAnswer);
    await app.launch({ snapshot: null, preferences: { theme: 'dark' } });
    await app.type('12500');
  },
  settings: (app) => app.launch({}, '/settings'),
};

async function main() {
  const site = await listen(webBuild('dist'));
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const [name, stage] of Object.entries(SCENES)) {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
      hasTouch: true,
      locale: 'en-QA',
    });
    await stage(await App.attach(page, site.url));
    await page.waitForTimeout(500);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }
  await browser.close();
  site.close();
}

void main();

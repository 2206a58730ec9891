// Takes the manual's pictures from the web build, on the built-in rates.
import { chromium } from '@playwright/test';
import { App } from '../e2e/support/App';
import seed from '../src/entity/rates/model/seedRates.json';
import { noAnswer } from '../src/mocks/answers';
import { snapshotAt } from '../src/mocks/records';
import { findChromium } from './findChromium';
import { listen, webBuild } from './serve';

const fresh = (app: App) => ({ snapshot: snapshotAt(app.now(), { rates: seed.rates }) });

const SCENES: Record<string, (app: App) => Promise<void>> = {
  converter: (app) => app.launch(fresh(app)),
  async offline(app) {
    app.standIn.answerWith(noAnswer);
    const converter = { baseCode: 'TRY', amountText: '' };
    await app.launch({ snapshot: null, converter, preferences: { theme: 'dark' } });
    await app.type('4850');
  },
  arabic: (app) => app.launch({ ...fresh(app), preferences: { language: 'ar' } }),
  async quote(app) {
    // The rates of the manual's example.
    const snapshot = snapshotAt(app.now(), { rates: { ...seed.rates, PHP: 62.5 } });
    const converter = { baseCode: 'QAR', amountText: '1000' };
    await app.launch({ snapshot, converter, preferences: { quoteTarget: 'PHP' } }, '/quote');
    await app.type('17.05');
    await app.id('quote-fee').tap();
    await app.type('15');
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

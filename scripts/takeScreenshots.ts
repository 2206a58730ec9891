// Takes the manual's pictures from the web build, on the built-in rates.
import { chromium } from '@playwright/test';
import { App } from '../e2e/support/App';
import seed from '../src/entity/rates/model/seedRates.json';
import { noAnswer } from '../src/mocks/answers';
import { QUOTE_RATES } from '../src/mocks/quoteRates';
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
    await app.tapAndPause('toast');
    await app.type('4850*1.1/5');
  },
  arabic: (app) => app.launch({ ...fresh(app), preferences: { language: 'ar' } }),
  async quote(app) {
    const snapshot = snapshotAt(app.now(), { rates: QUOTE_RATES });
    await app.launch({ snapshot }, '/quote');
    await app.startQuote('exact', 'PHP');
    await app.type('50Z>17.05>15');
    await app.tapAndPause('quote-another');
    await app.type('17.12>20');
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

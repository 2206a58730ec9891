import { test as base, expect } from '@playwright/test';
import { listen, webBuild } from '../../scripts/serve';
import { App } from './App';

export { expect };

/** The browser logs each request that the stand-in refuses, and Playwright each worker that it blocks. */
const NOT_THE_APPS = /^(Failed to load resource|Service Worker registration blocked)/;

export const test = base.extend<
  { app: App; log: string[]; say: <Value>(english: Value, arabic: Value) => Value },
  { siteUrl: string }
>({
  siteUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures from this pattern
    async ({}, provide) => {
      const site = await listen(webBuild('dist'));
      await provide(site.url);
      site.close();
    },
    { scope: 'worker' },
  ],

  /** Picks what to expect, or which way to move, by the phone's language. */
  say: ({ locale }, provide) =>
    provide((english, arabic) => (locale?.startsWith('ar') ? arabic : english)),

  /** The failures that the app has logged. Any other output, a logged bug included, fails the test. */
  // eslint-disable-next-line no-empty-pattern -- as above
  log: ({}, provide) => provide([]),

  app: async ({ page, siteUrl, log }, provide) => {
    const complaints: string[] = [];
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('console', (message) => {
      const text = message.text();
      if (message.type() === 'warning' && text.startsWith('[gulf-converter]')) log.push(text);
      else if (!NOT_THE_APPS.test(text)) complaints.push(text);
    });
    await provide(await App.attach(page, siteUrl));
    expect(complaints).toEqual([]);
  },
});

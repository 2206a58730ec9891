import { test as base, expect } from '@playwright/test';
import { listen, webBuild } from '../../scripts/serve';
import { App } from './App';

export { expect };

export const test = base.extend<{ app: App }, { siteUrl: string }>({
  siteUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures from this pattern
    async ({}, provide) => {
      const site = await listen(webBuild('dist'));
      await provide(site.url);
      site.close();
    },
    { scope: 'worker' },
  ],

  app: async ({ page, siteUrl }, provide) => {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await provide(await App.attach(page, siteUrl));
    expect(crashes).toEqual([]);
  },
});

import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.build/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A toast lasts three seconds, which a stalled shared machine can sleep through.
  retries: process.env.CI ? 1 : 0,
  workers: '75%',
  timeout: 60_000,
  reporter: [['dot'], ['json', { outputFile: '.build/playwright.json' }]],
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-QA',
    timezoneId: 'Asia/Qatar',
    permissions: ['clipboard-read', 'clipboard-write'],
  },
});

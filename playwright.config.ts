import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.build/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: [['dot'], ['json', { outputFile: '.build/playwright.json' }]],
  // The acceptance checks, and the tests tagged @both, run on an Arabic phone too.
  projects: [
    { name: 'en', use: { locale: 'en-QA' } },
    { name: 'ar', use: { locale: 'ar-QA' }, grep: /check \d+:|@both/ },
  ],
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    timezoneId: 'Asia/Qatar',
  },
});

import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const UNWANTED_FEATURES = [
  // Pages of Chromium's own, which it would load for every test's window.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'PreloadTopChromeWebUI',
  'InitialWebUI',
  // This list replaces Playwright's, so it repeats those that reach for the network or hold input back.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  'PaintHolding',
];

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.build/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: [['dot'], ['json', { outputFile: '.build/playwright.json' }]],
  // The acceptance checks, and the tests tagged @both, run on an Arabic phone too.
  projects: [
    { name: 'en', use: { locale: 'en-QA' } },
    { name: 'ar', use: { locale: 'ar-QA' }, grep: /check \d+:|@both/ },
  ],
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: [`--disable-features=${UNWANTED_FEATURES}`],
    },
    // Only the tests of the offline copy allow it, as making one takes longer than most tests.
    serviceWorkers: 'block',
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    timezoneId: 'Asia/Qatar',
  },
});

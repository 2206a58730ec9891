import { chromium } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

// Not the headless shell, which refuses the clipboard and reports no change of connection.
const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** CHROMIUM_PATH, else a Chromium on PATH, else Playwright's own. */
export function locateChromium() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  return process.env.CHROMIUM_PATH || [...onPath, chromium.executablePath()].find(existsSync);
}

export function findChromium() {
  const found = locateChromium();
  if (found) return found;
  throw new Error('No Chromium found. Run `npm run browser`, or set CHROMIUM_PATH to one.');
}

// Writes the web app and its service worker to dist/, or to the folder that is named.
import { execFileSync } from 'node:child_process';
import { arrangeForHosts } from './arrangeForHosts';
import { writeWorker } from './writeWorker';

const folder = process.argv[2] ?? 'dist';

execFileSync(
  process.execPath,
  ['scripts/expo.mjs', 'export', '-p', 'web', '--output-dir', folder],
  {
    stdio: 'inherit',
  }
);

void arrangeForHosts(folder).then(() => writeWorker(folder));

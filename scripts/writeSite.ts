// Writes the exported web app and its service worker to dist/, or to the folder that is named.
import { cpSync, rmSync } from 'node:fs';
import { arrangeForHosts } from './arrangeForHosts';
import { EXPORT_FOLDER } from './webExport';
import { writeWorker } from './writeWorker';

const folder = process.argv[2] ?? 'dist';

// Where the site lies on its host: "/converter", or "" at the root.
const basePath = (process.env.WEB_BASE_PATH ?? '')
  .split('/')
  .filter(Boolean)
  .map((name) => `/${name}`)
  .join('');

rmSync(folder, { recursive: true, force: true });
cpSync(EXPORT_FOLDER, folder, { recursive: true });
void arrangeForHosts(folder, basePath).then(() => writeWorker(folder));

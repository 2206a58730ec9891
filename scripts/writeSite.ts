// Writes the exported web app and its service worker to dist/, or to the folder that is named.
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { arrangeForHosts } from './arrangeForHosts';
import { EXPORT_FOLDER } from './webExport';
import { writeWorker } from './writeWorker';

const folder = process.argv[2] ?? 'dist';
if (!path.resolve(folder).startsWith(process.cwd() + path.sep))
  throw new Error(`${folder} would be emptied, so it has to be a folder within the project.`);

// Where the site lies on its host: "/converter", or "" at the root.
const basePath = (process.env.WEB_BASE_PATH ?? '')
  .split('/')
  .filter(Boolean)
  .map((name) => `/${name}`)
  .join('');

rmSync(folder, { recursive: true, force: true });
cpSync(EXPORT_FOLDER, folder, { recursive: true });
void arrangeForHosts(folder, basePath).then(() => writeWorker(folder));

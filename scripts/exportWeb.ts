// Compiles the web app. writeSite.ts then makes a site of it.
import { execFileSync } from 'node:child_process';
import { BASE_PATH_MARK, EXPORT_FOLDER } from './webExport';

execFileSync(
  process.execPath,
  ['scripts/expo.mjs', 'export', '--platform', 'web', '--output-dir', EXPORT_FOLDER],
  { stdio: 'inherit', env: { ...process.env, EXPORT_BASE_URL: BASE_PATH_MARK } }
);

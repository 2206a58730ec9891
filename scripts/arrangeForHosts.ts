import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { cutIconFont } from './cutIconFont';
import { filesIn } from './filesIn';
import { BASE_PATH_MARK } from './webExport';

/** The router's pictures for its own headers and error pages, none of which the app shows. */
const NEVER_DRAWN = 'assets/node_modules/expo-router/';

/**
 * Gives an export's addresses the site's path, and moves its fonts, styles and script into static/.
 * Expo puts them in assets/node_modules/ and _expo/, and hosts leave out folders that are named
 * node_modules or begin with an underscore.
 */
export async function arrangeForHosts(folder: string, basePath: string) {
  const read = (file: string) => readFileSync(path.join(folder, file));
  const under = (top: string) => filesIn(folder).filter((file) => file.startsWith(`${top}/`));
  const moves = [{ from: BASE_PATH_MARK, to: basePath }];

  const withNewAddresses = (file: string) =>
    moves.reduce((text, { from, to }) => text.replaceAll(from, to), read(file).toString());

  function move(from: string, contents: Buffer | string) {
    // Expo's hash in the name is of the contents as they were.
    const hash = createHash('md5').update(contents).digest('hex');
    const to = `static/${path.basename(from).replace(/[0-9a-f]{32}/, hash)}`;
    writeFileSync(path.join(folder, to), contents);
    moves.push({ from, to });
  }

  mkdirSync(path.join(folder, 'static'));
  for (const asset of under('assets').filter((file) => !file.startsWith(NEVER_DRAWN)))
    move(asset, asset.includes('/Ionicons.') ? await cutIconFont(read(asset)) : read(asset));
  for (const code of under('_expo')) move(code, withNewAddresses(code));
  for (const top of ['assets', '_expo']) rmSync(path.join(folder, top), { recursive: true });

  // Expo puts the base path on the links that it adds, but not on those of public/index.html.
  const page = withNewAddresses('index.html').replace(
    /(?<=rel="(?:manifest|apple-touch-icon)" href=")/g,
    basePath
  );
  writeFileSync(path.join(folder, 'index.html'), page);
}

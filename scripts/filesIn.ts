import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

/** Every file under a folder, by its path from there, with forward slashes on any system. */
export const filesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => statSync(path.join(folder, file)).isFile())
    .map((file) => file.replaceAll(path.sep, '/'));

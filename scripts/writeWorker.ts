import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';

const digestOf = (file: string) =>
  `sha256-${createHash('sha256').update(readFileSync(file)).digest('base64')}`;

/**
 * Writes the service worker of a web build. It answers for the build's own files and nothing else,
 * so never for the rates. A new one waits until no window of the old release is open.
 */
export async function writeWorker(folder: string) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Workbox would skip node_modules, which is where Expo puts the fonts.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    // Their names hold their hashes, so the browser's own cache can supply them.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    // A host answers for a file that it lacks with index.html, which must fail the installation.
    manifestTransforms: [
      (entries) => ({
        manifest: entries.map((entry) => ({
          ...entry,
          integrity: digestOf(path.join(folder, entry.url)),
        })),
      }),
    ],
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^[^?]*\./],
    // The first visit can then go offline before it has drawn its Arabic font.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: path.join(folder, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

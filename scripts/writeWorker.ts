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
    // Workbox asks the host for each of these, past any wrong answer in the browser's own cache.
    globPatterns: ['index.html', 'manifest.webmanifest', 'static/*'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    // A host answers for a file that it lacks with index.html, which must fail the installation.
    manifestTransforms: [
      (entries) => ({
        manifest: entries.map((entry) => ({
          ...entry,
          integrity: digestOf(path.join(folder, entry.url)),
        })),
      }),
    ],
    navigateFallback: 'index.html',
    // A dot in a path's last part means a file, and not a screen.
    navigateFallbackDenylist: [/^[^?]*\.[^/?]*(\?|$)/],
    // The first visit can then go offline before it has drawn its Arabic font.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: path.join(folder, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

import path from 'node:path';
import { generateSW } from 'workbox-build';

const PAGE = '/app';

/** Writes the worker that lets a web build start offline. Calls to the API pass it by. */
export async function writeServiceWorker(buildFolder) {
  const { warnings } = await generateSW({
    swDest: path.join(buildFolder, 'service-worker.js'),
    globDirectory: buildFolder,
    globPatterns: ['**/*.{js,css,ttf,png,ico,webmanifest}'],
    // Expo keeps a package's fonts and images under node_modules, which the default leaves out.
    globIgnores: [],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 10_000_000,
    templatedURLs: { [PAGE]: ['index.html'] },
    navigateFallback: PAGE,
    navigateFallbackAllowlist: [/^\/app([/?]|$)/],
    // The front page is the server's while it answers: the demo signs its visitor in there.
    runtimeCaching: [
      {
        urlPattern: ({ sameOrigin, url }) => sameOrigin && url.pathname === '/',
        handler: 'NetworkOnly',
        options: { precacheFallback: { fallbackURL: PAGE } },
      },
    ],
    // A waiting release would never start for someone who always has a tab open.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

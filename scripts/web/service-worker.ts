import { join } from 'node:path';

import { HASHED_NAME, PREVIOUS_RELEASE_CACHE, WORKER_FILE } from '@/constants/web-app';

import { appRoutes, routePattern } from './app-routes';

const SIGN_IN_RETURN = '/signed-in';
const BUNDLED_FILE = /^https?:\/\/[^/]+\/(_expo|assets)\//;
const LARGEST_FILE_BYTES = 16 * 1024 * 1024;

/** Writes a worker that keeps the whole export. It answers only the app's own routes and files, never the API's. */
export async function writeServiceWorker(webDir: string): Promise<void> {
  // Every browser test's process loads this file, and Workbox takes seconds to load.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(webDir, WORKER_FILE),
    globDirectory: webDir,
    globPatterns: [
      'index.html',
      'manifest.json',
      'favicon.ico',
      '{assets,icons}/**',
      '_expo/**/web/*.js',
      '_expo/**/*.css',
    ],
    // The default leaves out node_modules, which is where Expo puts the barcode reader and the icon font.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    dontCacheBustURLsMatching: HASHED_NAME,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: appRoutes()
      .filter((route) => route !== SIGN_IN_RETURN)
      .map(routePattern),
    runtimeCaching: [
      { urlPattern: BUNDLED_FILE, handler: 'CacheFirst', options: { cacheName: PREVIOUS_RELEASE_CACHE } },
    ],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The app would not work offline:\n${warnings.join('\n')}`);
}

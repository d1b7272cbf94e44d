import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { HASHED_NAME } from '@/constants/web-app';

import type { Api } from '../context';
import { ApiError } from './api-error';

const LOCAL = ["'self'", 'blob:', 'data:'];

function inlineScriptHashes(html: string): string[] {
  return [...html.matchAll(/<script[^>]*>([^]*?)<\/script>/g)]
    .filter(([, script]) => script)
    .map(([, script]) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`);
}

async function addSecurityHeaders(app: Api, page: string): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // The barcode reader is WebAssembly, and React Native for Web writes its styles into the page.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", ...inlineScriptHashes(page)],
        styleSrc: ["'self'", "'unsafe-inline'"],
        connectSrc: LOCAL,
        fontSrc: LOCAL,
        imgSrc: LOCAL,
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
    // It would cut the sign-in window off from the page that opened it.
    crossOriginOpenerPolicy: false,
    // The app may be served from another origin than its photos.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
}

/** Sets the headers that browsers need, and serves the web export where there is one. */
export async function serveWebApp(app: Api, root: string): Promise<void> {
  const pageFile = path.join(root, 'index.html');
  const page = existsSync(pageFile) ? await readFile(pageFile, 'utf8') : '';
  await addSecurityHeaders(app, page);

  if (page) {
    await app.register(serveStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, file) =>
        reply.header(
          'cache-control',
          HASHED_NAME.test(path.basename(file)) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  } else {
    app.log.info(`${root} holds no web export, so only the API is served`);
  }

  app.setNotFoundHandler((request, reply) => {
    const isNavigation =
      ['GET', 'HEAD'].includes(request.method) && request.headers.accept?.includes('text/html');
    if (page && isNavigation) return reply.sendFile('index.html');
    throw new ApiError('not-found', 'There is nothing at this address.');
  });
}

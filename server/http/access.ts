import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

import type { SessionEnd } from '@contract/api/events';

import { findViewer, sessionEnded, type Viewer } from '../auth/sessions';
import type { Api, Context } from '../context';
import { callerOf, rateLimitStore } from '../limits/counts';
import { recheckTier } from '../receipts/tier';
import { ApiError } from './api-error';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route also answers those who are not signed in. */
    open?: boolean;
  }

  interface FastifyRequest {
    /** Null only on an open route. */
    viewer: Viewer | null;
    sessionEnd: SessionEnd;
  }
}

/** The signed-in user. Throws the right 401 when there is none. */
export function viewerOf(request: FastifyRequest): Viewer {
  if (!request.viewer) throw sessionEnded(request.sessionEnd);
  return request.viewer;
}

/** Identifies, counts and, unless the route is open, refuses each request before its body is read. */
export async function guardRoutes(app: Api, context: Context): Promise<void> {
  app.decorateRequest('viewer', null);
  app.decorateRequest('sessionEnd', 'signed-out');

  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const found = await findViewer(context.db, token);
    if (typeof found === 'string') request.sessionEnd = found;
    else request.viewer = found;
  });

  await app.register(rateLimit, {
    max: context.settings.requestsPerMinute,
    store: rateLimitStore(context.db),
    keyGenerator: callerOf,
    errorResponseBuilder: (_request, { after }) =>
      new ApiError('rate-limited', `Too many requests. Try again in ${after}.`),
  });

  app.addHook('preParsing', async (request) => {
    const viewer = request.routeOptions.config.open ? request.viewer : viewerOf(request);
    if (viewer?.isTierDue) viewer.tier = (await recheckTier(context, viewer.userId)) ?? viewer.tier;
  });
}

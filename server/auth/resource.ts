import formBody from '@fastify/formbody';
import { lt } from 'drizzle-orm';
import { z } from 'zod';

import {
  deletedSessionsSchema,
  type PastSession,
  pastSessionsSchema,
  signedInSchema,
  signInCallbackSchema,
  signInSchema,
  signInStartSchema,
} from '@contract/api/auth.schema';
import { VENDORS } from '@contract/api/vendors';

import type { Api, Context, Resource } from '../context';
import { viewerOf } from '../http/access';
import { NO_CONTENT } from '../http/no-content';
import { endSessions, ofDeletedAccounts } from './sessions';
import { beginSignIn, finishSignIn, returnToApp } from './sign-in';
import { signInAttempts, usedNonces, waitingRefreshTokens } from './tables';

const config = { open: true };

const hashOf = ({ tokenHash }: PastSession): string => tokenHash;

async function browserRoutes(app: Api, context: Context): Promise<void> {
  const step = {
    params: z.object({ provider: z.enum(VENDORS) }),
    response: { 303: z.null().describe('Sends the browser on.') },
  };
  const callback = { ...step, summary: 'Take the code from the provider and return to the app' };
  await app.register(formBody);

  app.get(
    '/auth/:provider/start',
    {
      config,
      schema: { ...step, summary: 'Send the browser to the provider', querystring: signInStartSchema },
    },
    async ({ params, query }, reply) =>
      reply.redirect(await beginSignIn(context, params.provider, query), 303),
  );
  app.get(
    '/auth/:provider/callback',
    { config, schema: { ...callback, querystring: signInCallbackSchema } },
    async ({ params, query }, reply) =>
      reply.redirect(await returnToApp(context, params.provider, query), 303),
  );
  app.post(
    '/auth/:provider/callback',
    {
      config,
      schema: { ...callback, consumes: ['application/x-www-form-urlencoded'], body: signInCallbackSchema },
    },
    async ({ params, body }, reply) => reply.redirect(await returnToApp(context, params.provider, body), 303),
  );
}

export const auth: Resource = {
  async routes(app, context) {
    await browserRoutes(app, context);

    app.post(
      '/auth/session',
      {
        config,
        schema: {
          summary: 'Exchange an identity token for a session',
          body: signInSchema,
          response: { 200: signedInSchema },
        },
      },
      (request) => finishSignIn(context, request.body),
    );

    app.delete(
      '/auth/session',
      { schema: { summary: 'End the session of this token', response: NO_CONTENT } },
      async (request, reply) => {
        await endSessions(context, [viewerOf(request).tokenHash]);
        return reply.status(204).send(null);
      },
    );

    app.post(
      '/auth/past-sessions',
      {
        config,
        schema: {
          summary: 'End the sessions that a device signed out of, and learn which accounts were deleted',
          body: pastSessionsSchema,
          response: { 200: deletedSessionsSchema },
        },
      },
      async ({ body: { sessions } }) => {
        await endSessions(context, sessions.filter(({ signedOut }) => signedOut).map(hashOf));
        return { deleted: await ofDeletedAccounts(context.db, sessions.map(hashOf)) };
      },
    );
  },

  async housekeep({ db }) {
    const now = new Date();
    for (const table of [signInAttempts, waitingRefreshTokens, usedNonces]) {
      await db.delete(table).where(lt(table.expiresAt, now));
    }
  },
};

import formBody from '@fastify/formbody';
import { subYears } from 'date-fns/subYears';
import { eq, lt } from 'drizzle-orm';
import { z } from 'zod';

import {
  signedInSchema,
  signInCallbackSchema,
  signInSchema,
  signInStartSchema,
} from '@contract/api/auth.schema';
import { VENDORS } from '@contract/api/vendors';

import type { Api, Context, Resource } from '../context';
import { viewerOf } from '../http/access';
import { NO_CONTENT } from '../http/no-content';
import { beginSignIn, finishSignIn, returnToApp } from './sign-in';
import { sessions, signInAttempts, usedNonces, waitingRefreshTokens } from './tables';

const config = { open: true };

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
      { schema: { summary: 'Sign this device out', response: NO_CONTENT } },
      async (request, reply) => {
        const { tokenHash } = viewerOf(request);
        await context.db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
        context.live.endSession(tokenHash);
        return reply.status(204).send(null);
      },
    );
  },

  async housekeep({ db }) {
    const now = new Date();
    for (const table of [signInAttempts, waitingRefreshTokens, usedNonces]) {
      await db.delete(table).where(lt(table.expiresAt, now));
    }
    // An expired session lingers, so that a device left in a drawer still learns that its account was deleted.
    await db.delete(sessions).where(lt(sessions.expiresAt, subYears(now, 1)));
  },
};

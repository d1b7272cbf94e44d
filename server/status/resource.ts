import { isFuture } from 'date-fns/isFuture';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { capabilitiesSchema } from '@contract/api/auth.schema';
import { VENDORS } from '@contract/api/vendors';

import type { Resource } from '../context';
import { ApiError } from '../http/api-error';

function ifAhead(moment: Date | null): string | null {
  return moment && isFuture(moment) ? moment.toISOString() : null;
}

export const status: Resource = {
  routes(app, { db, providers, stores, settings }) {
    app.get(
      '/health',
      {
        config: { open: true, rateLimit: false },
        logLevel: 'error',
        schema: {
          summary: 'Whether this process can reach its database',
          response: { 200: z.object({ status: z.literal('ok') }) },
        },
      },
      async () => {
        await db.execute(sql`select 1`).catch((cause: unknown) => {
          throw new ApiError('unavailable', 'The database is not answering.', { cause });
        });
        return { status: 'ok' as const };
      },
    );

    app.get(
      '/capabilities',
      {
        config: { open: true },
        schema: {
          summary: 'The sign-in providers, stores and offers that are on',
          response: { 200: capabilitiesSchema },
        },
      },
      () => ({
        providers: VENDORS.filter((vendor) => providers[vendor]),
        stores: VENDORS.filter((vendor) => stores[vendor]),
        lifetimeOfferEndsAt: ifAhead(settings.lifetimeOfferEnds),
      }),
    );
  },
};

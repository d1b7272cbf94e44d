import { type FastifyRateLimitStore, type FastifyRateLimitStoreCtor, normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest, RouteOptions } from 'fastify';

import type { Database } from '../db/database';
import { statement } from '../db/statement';
import { sha256 } from '../secrets';

// Counts are kept in the database, so a limit is the same however many processes run.

/** Accounts are counted apart from their address, which a whole club or mobile network may share. */
export function callerOf(request: FastifyRequest): string {
  return request.viewer?.userId ?? sha256(normalizeIP(request.ip));
}

/** Answers with the count so far, and the milliseconds until it starts again. */
export const countOne = statement<
  [caller: string, kind: string, windowMs: number],
  { current: number; ttl: number }
>(
  'count one',
  `insert into request_counts as held (caller, kind, count, ends_at)
   values ($1, $2, 1, now() + $3 * interval '1 millisecond')
   on conflict (caller, kind) do update set
     count = case when held.ends_at > now() then held.count + 1 else 1 end,
     ends_at = case when held.ends_at > now() then held.ends_at else excluded.ends_at end
   returning count as current, (extract(epoch from ends_at - now()) * 1000)::int as ttl`,
);

export const giveOneBack = statement<[caller: string, kind: string]>(
  'give one back',
  'update request_counts set count = count - 1 where caller = $1 and kind = $2 and count > 0',
);

/** The counts as a store for `@fastify/rate-limit`, where a route with a limit of its own is counted apart. */
export function rateLimitStore(db: Database, kind: string = 'requests'): FastifyRateLimitStoreCtor {
  return class implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (caller, done, windowMs) => {
      countOne(db.$client, caller, kind, windowMs).then(([counted]) => done(null, counted), done);
    };

    child({ routeInfo }: RouteOptions & { routeInfo?: RouteOptions }): FastifyRateLimitStore {
      return new (rateLimitStore(db, routeInfo?.url))({});
    }
  };
}

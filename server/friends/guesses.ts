import { normalizeIP } from '@fastify/rate-limit';
import { eq, lt, or, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import { INPUT_LIMITS } from '@contract/input-limits';

import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { sha256 } from '../secrets';
import { wrongCodes } from './tables';

const { wrongCodesPerHour } = INPUT_LIMITS;
const { count, since } = wrongCodes;
const HOUR_IS_OVER = sql`${since} < now() - interval '1 hour'`;

/**
 * Looks a friend or share code up, unless the caller has had too many wrong ones.
 * A try is counted first and given back if it was right, so tries made at once cannot pass the limit.
 */
export async function tryCode<Found>(
  db: Database,
  request: FastifyRequest,
  lookUp: () => Promise<Found[]>,
): Promise<Found | undefined> {
  const guesser = request.viewer?.userId ?? sha256(normalizeIP(request.ip));
  const { rowCount: isAllowed } = await db
    .insert(wrongCodes)
    .values({ guesser, count: 1 })
    .onConflictDoUpdate({
      target: wrongCodes.guesser,
      set: {
        count: sql`case when ${HOUR_IS_OVER} then 1 else ${count} + 1 end`,
        since: sql`case when ${HOUR_IS_OVER} then now() else ${since} end`,
      },
      setWhere: or(HOUR_IS_OVER, lt(count, wrongCodesPerHour)),
    });
  if (!isAllowed) {
    throw new ApiError(
      'rate-limited',
      `That is ${wrongCodesPerHour} wrong codes in an hour. Try again later.`,
    );
  }

  const [found] = await lookUp();
  if (found)
    await db
      .update(wrongCodes)
      .set({ count: sql`${count} - 1` })
      .where(eq(wrongCodes.guesser, guesser));
  return found;
}

export async function forgetOldGuesses(db: Database): Promise<void> {
  await db.delete(wrongCodes).where(HOUR_IS_OVER);
}

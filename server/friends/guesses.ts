import { millisecondsInHour } from 'date-fns/constants';
import type { FastifyRequest } from 'fastify';

import { INPUT_LIMITS } from '@contract/input-limits';

import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { callerOf, countOne, giveOneBack } from '../limits/counts';

const { wrongCodesPerHour } = INPUT_LIMITS;
const KIND = 'wrong codes';

/**
 * Looks a friend or share code up, unless the caller has had too many wrong ones.
 * A try is counted first and given back unless it was wrong, so tries made at once cannot pass the limit.
 */
export async function tryCode<Found>(
  db: Database,
  request: FastifyRequest,
  lookUp: () => Promise<Found[]>,
): Promise<Found | undefined> {
  const guesser = callerOf(request);
  const [{ current }] = await countOne(db.$client, guesser, KIND, millisecondsInHour);
  if (current > wrongCodesPerHour) {
    await giveOneBack(db.$client, guesser, KIND);
    throw new ApiError(
      'rate-limited',
      `That is ${wrongCodesPerHour} wrong codes in an hour. Try again later.`,
    );
  }

  const [found] = await lookUp();
  if (found) await giveOneBack(db.$client, guesser, KIND);
  return found;
}

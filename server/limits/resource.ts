import { eq, lt, sql } from 'drizzle-orm';

import type { Resource } from '../context';
import { requestCounts } from './tables';

export const limits: Resource = {
  async onAccountDelete({ tx, userId }) {
    await tx.delete(requestCounts).where(eq(requestCounts.caller, userId));
  },

  async housekeep({ db }) {
    await db.delete(requestCounts).where(lt(requestCounts.endsAt, sql`now()`));
  },
};

import { lte } from 'drizzle-orm';

import { userSchema } from '@contract/api/account.schema';
import { receiptSchema } from '@contract/api/receipts.schema';

import { users } from '../account/tables';
import { readUser } from '../account/users';
import type { Resource } from '../context';
import { viewerOf } from '../http/access';
import { redeemReceipt } from './redeem';
import { recheckTier } from './tier';

export const receipts: Resource = {
  routes(app, context) {
    app.post(
      '/receipts',
      {
        // Each one spends a call of the store's quota.
        config: { rateLimit: { max: Math.ceil(context.settings.requestsPerMinute / 100) } },
        schema: {
          summary: 'Verify a store receipt and set the tier from it',
          body: receiptSchema,
          response: { 200: userSchema },
        },
      },
      async (request) => {
        const { userId } = viewerOf(request);
        await redeemReceipt(context, userId, request.body);
        return readUser(context.db, userId);
      },
    );
  },

  async housekeep(context, stopping) {
    const due = await context.db
      .select({ id: users.id })
      .from(users)
      .where(lte(users.tierCheckAt, new Date()));
    for (const { id } of due) if (!stopping.aborted) await recheckTier(context, id);
  },
};

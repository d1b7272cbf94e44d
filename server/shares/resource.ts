import { and, eq, type SQL } from 'drizzle-orm';

import { SHARE_CODE_LENGTH } from '@contract/api/codes';
import { recordParamsSchema } from '@contract/api/params.schema';
import {
  type ArmyShare,
  armyShareSchema,
  shareChoiceSchema,
  shareCodeSchema,
  sharedArmySchema,
} from '@contract/api/shares.schema';

import { lockUser } from '../account/users';
import type { Context, Resource } from '../context';
import { transact } from '../db/transact';
import { viewerOf } from '../http/access';
import { NO_CONTENT } from '../http/no-content';
import { requireFeature } from '../http/require-feature';
import { randomCode } from '../secrets';
import { requireArmy } from '../shown/read-shown';
import { openShare } from './open-share';
import { armyShares } from './tables';

const NOT_SHARED: ArmyShare = { shareCode: null, public: false };
const SHARE = { shareCode: armyShares.shareCode, public: armyShares.public };

function shareOf(userId: string, armyId: string): SQL | undefined {
  return and(eq(armyShares.userId, userId), eq(armyShares.armyId, armyId));
}

/** An army keeps its code until that is revoked. */
function shareArmy(
  context: Context,
  userId: string,
  armyId: string,
  choice: { public: boolean },
): Promise<ArmyShare> {
  return transact(context, async (work) => {
    const tier = await lockUser(work, userId);
    await requireArmy(work.tx, userId, armyId);
    if (choice.public) requireFeature({ tier }, 'publicArmies');
    const [share] = await work.tx
      .insert(armyShares)
      .values({ userId, armyId, shareCode: randomCode(SHARE_CODE_LENGTH), ...choice })
      .onConflictDoUpdate({ target: [armyShares.userId, armyShares.armyId], set: choice })
      .returning(SHARE);
    return share;
  });
}

export const shares: Resource = {
  routes(app, context) {
    const { db } = context;

    app.get(
      '/armies/:id/share',
      {
        schema: {
          summary: "How one of the user's armies is shared",
          params: recordParamsSchema,
          response: { 200: armyShareSchema },
        },
      },
      async (request) => {
        const [share] = await db
          .select(SHARE)
          .from(armyShares)
          .where(shareOf(viewerOf(request).userId, request.params.id));
        return share ?? NOT_SHARED;
      },
    );

    app.put(
      '/armies/:id/share',
      {
        schema: {
          summary: 'Give an army a share code, for friends or for anyone',
          params: recordParamsSchema,
          body: shareChoiceSchema,
          response: { 200: armyShareSchema },
        },
      },
      (request) => shareArmy(context, viewerOf(request).userId, request.params.id, request.body),
    );

    app.delete(
      '/armies/:id/share',
      {
        schema: { summary: "Revoke an army's share code", params: recordParamsSchema, response: NO_CONTENT },
      },
      async (request, reply) => {
        await db.delete(armyShares).where(shareOf(viewerOf(request).userId, request.params.id));
        return reply.status(204).send(null);
      },
    );

    app.get(
      '/shares/:code',
      {
        config: { open: true },
        schema: {
          summary: 'Open a shared army. Only a public one needs no account',
          params: shareCodeSchema,
          response: { 200: sharedArmySchema },
        },
      },
      (request) => openShare(db, request, request.params.code),
    );
  },

  async completeExport({ armies }, userId, { db }) {
    if (!armies) return;
    const rows = await db
      .select({ id: armyShares.armyId, share: SHARE })
      .from(armyShares)
      .where(eq(armyShares.userId, userId));
    const byArmy = new Map(rows.map(({ id, share }) => [id, share]));
    for (const army of armies) Object.assign(army, byArmy.get(army.id) ?? NOT_SHARED);
  },
};

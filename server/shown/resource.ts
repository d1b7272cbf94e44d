import { and, desc, eq, gt, ne, sum } from 'drizzle-orm';

import { uuidParamsSchema } from '@contract/api/params.schema';
import {
  friendCollectionSchema,
  type Owners,
  ownersQuerySchema,
  ownersSchema,
} from '@contract/api/shown.schema';

import { users } from '../account/tables';
import { PERSON } from '../account/user-column';
import type { Resource } from '../context';
import { anyOf } from '../db/any-of';
import type { Database } from '../db/database';
import { findInCircle, inCircleOf, notAFriend } from '../friends/circle';
import { viewerOf } from '../http/access';
import { copyArmies, copyUnits } from './copy';
import { sendCollection } from './send-collection';
import { shownUnits } from './tables';

function readOwners(db: Database, viewerId: string, catalogUnitIds: string[]): Promise<Owners> {
  const { userId, key, ownedModels } = shownUnits;
  const models = sum(ownedModels).mapWith(Number);
  return db
    .select({ catalogUnitId: key, friend: PERSON, models })
    .from(shownUnits)
    .innerJoin(users, eq(users.id, userId))
    .where(
      and(anyOf(key, catalogUnitIds), inCircleOf(viewerId, userId), ne(userId, viewerId), gt(ownedModels, 0)),
    )
    .groupBy(key, users.id)
    .orderBy(desc(models), users.displayName);
}

export const shown: Resource = {
  routes(app, { db }) {
    app.get(
      '/friends/:id/collection',
      {
        schema: {
          summary: "A friend's units and armies, or the user's own as friends see them",
          params: uuidParamsSchema,
          response: { 200: friendCollectionSchema },
        },
      },
      async (request, reply) => {
        const owner = await findInCircle(db, viewerOf(request).userId, request.params.id);
        if (!owner) throw notAFriend();
        return sendCollection(reply, db, owner.id);
      },
    );

    app.post(
      '/friends/owners',
      {
        schema: {
          summary: 'The friends who own these catalogue units',
          body: ownersQuerySchema,
          response: { 200: ownersSchema },
        },
      },
      (request) => readOwners(db, viewerOf(request).userId, request.body.catalogUnitIds),
    );
  },

  async onRecordsWritten(write) {
    await copyUnits(write);
    await copyArmies(write);
  },
};

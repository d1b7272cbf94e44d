import { eq, or, sql } from 'drizzle-orm';

import type { Circle } from '@contract/api/friends.schema';
import { NO_MODELS } from '@contract/records/unit-progress';

import { users } from '../account/tables';
import { PERSON } from '../account/user-column';
import type { Database } from '../db/database';
import { shownTotals } from '../shown/tables';
import { blocks, friendships } from './tables';

export async function readCircle(db: Database, userId: string): Promise<Circle> {
  const { aId, bId, status, since } = friendships;
  const [links, blocked] = await Promise.all([
    db
      .select({ person: PERSON, aId, status, since, stages: shownTotals.stages })
      .from(friendships)
      .innerJoin(users, eq(users.id, sql`case when ${aId} = ${userId} then ${bId} else ${aId} end`))
      .leftJoin(shownTotals, eq(shownTotals.userId, users.id))
      .where(or(eq(aId, userId), eq(bId, userId))),
    db
      .select(PERSON)
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(eq(blocks.userId, userId)),
  ]);

  const circle: Circle = { friends: [], incoming: [], outgoing: [], blocked };
  for (const { person, ...link } of links) {
    if (link.status === 'pending') circle[link.aId === userId ? 'outgoing' : 'incoming'].push(person);
    else
      circle.friends.push({ ...person, since: link.since.toISOString(), stages: link.stages ?? NO_MODELS });
  }
  return circle;
}

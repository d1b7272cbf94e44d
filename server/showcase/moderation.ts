import { and, count, desc, eq, isNotNull, not, sql } from 'drizzle-orm';

import { unitName } from '@/lib/collection/shown-unit';

import { users } from '../account/tables';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { Album } from '../photos/album';
import { readShownUnits } from '../shown/read-shown';
import { shownUnits } from '../shown/tables';
import { showcaseFlags as flags, showcasePhotos as photos, showcasePosts as posts } from './tables';

export interface ReportedPost {
  id: string;
  /** One for each report. */
  reasons: string[];
  audience: string;
  owner: string;
  unit: string;
  caption: string;
  files: string[];
}

/** The posts with reports that nobody has dealt with, most reported first. */
export async function readReported(context: Pick<Context, 'db' | 'settings'>): Promise<ReportedPost[]> {
  const { db } = context;
  const rows = await db
    .select({ post: posts, owner: users.displayName, reasons: sql<string[]>`array_agg(${flags.reason})` })
    .from(flags)
    .innerJoin(posts, eq(posts.id, flags.postId))
    .innerJoin(users, eq(users.id, posts.userId))
    .where(and(isNotNull(flags.reason), not(flags.settled)))
    .groupBy(posts.id, users.id)
    .orderBy(desc(count()), posts.at);

  const reported: ReportedPost[] = [];
  for (const { post, owner, reasons } of rows) {
    const { id, userId, unitId, audience, caption } = post;
    const [unit] = await readShownUnits(db, userId, eq(shownUnits.id, unitId));
    const shown = await db
      .select()
      .from(photos)
      .where(and(eq(photos.userId, userId), eq(photos.unitId, unitId)));
    const files = shown.map((photo) => new Album(context, userId).pathOf(photo.id, 'full'));
    reported.push({
      id,
      reasons,
      audience: audience ?? 'nobody',
      owner,
      unit: unit ? unitName(unit) : '',
      caption,
      files,
    });
  }
  return reported;
}

/** Closes a post's reports, and removes the post if that is the verdict. False when there is no such post. */
export function settleReports(db: Database, id: string, verdict: 'remove' | 'keep'): Promise<boolean> {
  return db.transaction(async (tx) => {
    if (verdict === 'remove')
      await tx.update(posts).set({ audience: null, removed: true }).where(eq(posts.id, id));
    await tx
      .update(flags)
      .set({ settled: true })
      .where(and(eq(flags.postId, id), isNotNull(flags.reason)));
    return (await tx.$count(posts, eq(posts.id, id))) > 0;
  });
}

import {
  and,
  desc,
  eq,
  exists,
  inArray,
  isNotNull,
  isNull,
  notExists,
  or,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

import type { PostsQuery, ShowcasePost, WallPage } from '@contract/api/showcase.schema';
import { hasFeature } from '@contract/tiers';

import { groupBy } from '@/lib/lists/group-by';

import { users } from '../account/tables';
import { PERSON } from '../account/user-column';
import type { Viewer } from '../auth/sessions';
import type { Context } from '../context';
import { newestFirst, olderThan, pageOf } from '../db/paging';
import { inCircleOf, notBlocked } from '../friends/circle';
import { Album } from '../photos/album';
import { shownUnits } from '../shown/tables';
import { showcaseFlags as flags, showcasePhotos as photos, showcasePosts as posts } from './tables';

const PAGE_SIZE = 24;

export const IS_FOR_COMMUNITY = eq(posts.audience, 'community');
export const PHOTOS_OF_POST = and(eq(photos.userId, posts.userId), eq(photos.unitId, posts.unitId));

/** The posts that someone may see: their friends' on any tier, and the community's on a tier with showcases. */
export function visibleTo({ userId, tier }: Viewer): SQL | undefined {
  return and(
    isNotNull(posts.audience),
    or(inCircleOf(userId, posts.userId), hasFeature(tier, 'showcases') ? IS_FOR_COMMUNITY : undefined),
    notBlocked(userId, posts.userId),
  );
}

/** By post, latest first, leaving out those whose picture has not arrived. */
async function readPhotos(context: Context, postIds: string[]): Promise<Map<string, ShowcasePost['photos']>> {
  const rows = await context.db
    .select({
      postId: posts.id,
      ownerId: posts.userId,
      id: photos.id,
      width: photos.width,
      height: photos.height,
    })
    .from(posts)
    .innerJoin(photos, PHOTOS_OF_POST)
    .where(inArray(posts.id, postIds))
    .orderBy(desc(photos.takenAt), photos.id);

  const byOwner = await Promise.all(
    [...groupBy(rows, ({ ownerId }) => ownerId)].map(async ([ownerId, owned]) => {
      const stored = new Set(await new Album(context, ownerId).stored(owned.map(({ id }) => id)));
      return owned.filter(({ id }) => stored.has(id));
    }),
  );
  const byPost = new Map<string, ShowcasePost['photos']>(postIds.map((id) => [id, []]));
  for (const { postId, id, width, height } of byOwner.flat()) {
    byPost
      .get(postId)
      ?.push({ id, width, height, url: `/showcase/${postId}/photos/${encodeURIComponent(id)}` });
  }
  return byPost;
}

/** One page of the posts in `scope` that the viewer may see: those on show, or those that they hid. */
export async function readWall(
  context: Context,
  viewer: Viewer,
  scope: SQL,
  { before, posts: wanted }: PostsQuery,
): Promise<WallPage> {
  const { db } = context;
  const flagged = and(eq(flags.userId, viewer.userId), eq(flags.postId, posts.id));
  const flagsWhere = (which: SQL | undefined): SQLWrapper => db.select().from(flags).where(which);
  const isWanted =
    wanted === 'hidden'
      ? exists(flagsWhere(and(flagged, isNull(flags.reason))))
      : notExists(flagsWhere(flagged));
  const found = await db
    .select({ id: posts.id, at: posts.at, caption: posts.caption, owner: PERSON, unit: shownUnits.unit })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.userId))
    .innerJoin(shownUnits, and(eq(shownUnits.userId, posts.userId), eq(shownUnits.id, posts.unitId)))
    .where(and(scope, visibleTo(viewer), isWanted, olderThan(posts, before)))
    .orderBy(...newestFirst(posts))
    .limit(PAGE_SIZE + 1);

  const { rows, next } = pageOf(found, PAGE_SIZE);
  const byPost = await readPhotos(
    context,
    rows.map(({ id }) => id),
  );
  const page = rows.map((row) => ({ ...row, at: row.at.toISOString(), photos: byPost.get(row.id) ?? [] }));
  return { posts: page.filter((post) => post.photos.length > 0), next };
}

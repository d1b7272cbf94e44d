import type {
  Audience,
  OwnPost,
  PostChoice,
  PostsQuery,
  ReportReason,
  WallPage,
} from '@contract/api/showcase.schema';

import { apiPath } from './api-path';
import type { Api } from './client';

/** Everyone's posts for an audience, or one friend's. */
export type WallSource = ({ wall: Audience } | { friendId: string }) & { posts?: PostsQuery['posts'] };

export async function fetchWall(api: Api, source: WallSource, before?: string): Promise<WallPage> {
  const answer =
    'wall' in source
      ? api.get<WallPage>('/showcase', { params: { ...source, before } })
      : api.get<WallPage>(apiPath`/friends/${source.friendId}/showcase`, {
          params: { posts: source.posts, before },
        });
  return (await answer).data;
}

export async function fetchOwnPost(api: Api, unitId: string): Promise<OwnPost> {
  return (await api.get<OwnPost>(apiPath`/units/${unitId}/showcase`)).data;
}

export async function showUnit(api: Api, unitId: string, choice: PostChoice): Promise<void> {
  await api.put(apiPath`/units/${unitId}/showcase`, choice);
}

export async function takeUnitDown(api: Api, unitId: string): Promise<void> {
  await api.delete(apiPath`/units/${unitId}/showcase`);
}

export async function hidePost(api: Api, id: string): Promise<void> {
  await api.put(apiPath`/showcase/${id}/hidden`, {});
}

export async function unhidePost(api: Api, id: string): Promise<void> {
  await api.delete(apiPath`/showcase/${id}/hidden`);
}

export async function reportPost(api: Api, id: string, reason: ReportReason): Promise<void> {
  await api.post(apiPath`/showcase/${id}/report`, { reason });
}

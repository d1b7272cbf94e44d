import type { User } from '@contract/api/account.schema';
import type { FeedPage, Leaderboard } from '@contract/api/feed.schema';
import type { Circle, Friendship } from '@contract/api/friends.schema';
import type { FriendCollection, Owners } from '@contract/api/shown.schema';

import { apiPath } from './api-path';
import type { Api } from './client';

export async function fetchCircle(api: Api): Promise<Circle> {
  return (await api.get<Circle>('/friends')).data;
}

export async function askFriend(api: Api, code: string): Promise<Friendship> {
  return (await api.post<Friendship>('/friends', { code })).data;
}

export async function acceptFriend(api: Api, id: string): Promise<void> {
  await api.post(apiPath`/friends/${id}/accept`, {});
}

/** Also declines or withdraws a request. */
export async function removeFriend(api: Api, id: string): Promise<void> {
  await api.delete(apiPath`/friends/${id}`);
}

export async function blockPerson(api: Api, id: string): Promise<void> {
  await api.put(apiPath`/blocks/${id}`, {});
}

export async function unblockPerson(api: Api, id: string): Promise<void> {
  await api.delete(apiPath`/blocks/${id}`);
}

export async function renewFriendCode(api: Api): Promise<User> {
  return (await api.post<User>('/friends/code', {})).data;
}

export async function fetchFriendCollection(api: Api, id: string): Promise<FriendCollection> {
  return (await api.get<FriendCollection>(apiPath`/friends/${id}/collection`)).data;
}

export async function fetchOwners(api: Api, catalogUnitIds: string[]): Promise<Owners> {
  return (await api.post<Owners>('/friends/owners', { catalogUnitIds })).data;
}

export async function fetchFeed(api: Api, month: string, before?: string): Promise<FeedPage> {
  return (await api.get<FeedPage>('/feed', { params: { month, before } })).data;
}

export async function fetchLeaderboard(
  api: Api,
  of: 'months' | 'challenges',
  id: string,
): Promise<Leaderboard> {
  return (await api.get<Leaderboard>(apiPath`/leaderboards/${of}/${id}`)).data;
}

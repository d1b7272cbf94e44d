import type { AccountPatch, User } from '@contract/api/account.schema';
import type { Capabilities, DeletedSessions, PastSession, SignedIn, SignIn } from '@contract/api/auth.schema';

import type { Api } from './client';

export async function fetchCapabilities(api: Api): Promise<Capabilities> {
  return (await api.get<Capabilities>('/capabilities')).data;
}

export async function startSession(api: Api, identity: SignIn): Promise<SignedIn> {
  return (await api.post<SignedIn>('/auth/session', identity)).data;
}

export async function reportPastSessions(api: Api, sessions: PastSession[]): Promise<DeletedSessions> {
  return (await api.post<DeletedSessions>('/auth/past-sessions', { sessions })).data;
}

export async function fetchUser(api: Api): Promise<User> {
  return (await api.get<User>('/account')).data;
}

export async function patchUser(api: Api, patch: AccountPatch): Promise<User> {
  return (await api.patch<User>('/account', patch)).data;
}

export async function deleteAccount(api: Api): Promise<void> {
  await api.delete('/account');
}

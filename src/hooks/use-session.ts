import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { User } from '@contract/api/account.schema';

import type { LinkState } from '@/services/session/link-state';
import type { Session, SessionState } from '@/services/session/session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('No session is open');
  return session;
}

export function useSessionState<R>(select: (state: SessionState) => R): R {
  return useStore(useSession().state, select);
}

export function useLinkState<R>(select: (state: LinkState) => R): R {
  return useStore(useSession().linkState, select);
}

/** Null for a guest. */
export function useUser(): User | null {
  return useSessionState((state) => state.user);
}

import { createContext } from 'react';
import { useStore } from 'zustand';

import type { User } from '@contract/api/account.schema';

import type { LinkState } from '@/services/session/link-state';
import type { Session, SessionState } from '@/services/session/session';

import { useProvided } from './use-provided';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useProvided(SessionContext);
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

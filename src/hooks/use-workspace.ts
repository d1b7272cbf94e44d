import { createContext, use } from 'react';

import { type Feature, hasFeature, type Tier } from '@contract/tiers';

import type { Workspace } from '@/repositories/commit';

export const WorkspaceContext = createContext<Workspace | null>(null);

/** The open record store and the tier of whoever is using the app. */
export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('No record store is open');
  return workspace;
}

export function useTier(): Tier {
  return useWorkspace().tier;
}

export function useFeature(feature: Feature): boolean {
  return hasFeature(useTier(), feature);
}

import { createContext } from 'react';

import { type Feature, hasFeature, type Tier } from '@contract/tiers';

import type { Workspace } from '@/repositories/commit';

import { useProvided } from './use-provided';

export const WorkspaceContext = createContext<Workspace | null>(null);

/** The open record store and the tier of whoever is using the app. */
export function useWorkspace(): Workspace {
  return useProvided(WorkspaceContext);
}

export function useTier(): Tier {
  return useWorkspace().tier;
}

export function useFeature(feature: Feature): boolean {
  return hasFeature(useTier(), feature);
}

import { type LimitName, LIMITS } from '@contract/tiers';

import { promptUpgrade } from '@/services/feedback';

import { useTier } from './use-workspace';

/** Opens a form only while a limit has room, so that nobody fills one in to be refused. */
export function useRoom(limit: LimitName, held: number): (openForm: () => void) => void {
  const tier = useTier();
  return (openForm) => (held < LIMITS[limit][tier] ? openForm() : promptUpgrade({ limit }));
}

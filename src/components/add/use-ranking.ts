import { useState } from 'react';

import type { GameSystem } from '@contract/vocabulary';

import { useBrowsedSystem } from '@/hooks/use-preference';
import { useWorkspace } from '@/hooks/use-workspace';

/** What puts one search result before another. */
interface Ranking {
  system: GameSystem;
  collected: ReadonlySet<string>;
}

/** Read once, since adding changes both, and must not reorder the results under the user's finger. */
export function useRanking(): [Ranking, chooseSystem: (system: GameSystem) => void] {
  const { records } = useWorkspace().store;
  const [browsed, browse] = useBrowsedSystem();
  const [system, setSystem] = useState(browsed);
  const [collected] = useState(() => new Set(records.all('ownedUnit').map((unit) => unit.factionId)));

  function chooseSystem(chosen: GameSystem): void {
    setSystem(chosen);
    browse(chosen);
  }

  return [{ system, collected }, chooseSystem];
}

import { type ReactNode, useState } from 'react';

import Button from '@/components/ui/button';
import type { CardGroup } from '@/components/ui/card-list';
import type { Entry, Picks, PlannedRow } from '@/lib/imports/plan';

import KeepOwnDialog from './keep-own-dialog';
import MatchDialog from './match-dialog';
import { groupsOf } from './row-groups';

/** The props that let a `PreviewFrame` of units match an entry, or keep it as the user's own. */
export function useMatching<R extends PlannedRow>(
  rows: readonly R[],
  onPicks: (picks: Picks) => void,
): { groups: CardGroup<R>[]; onMatch(entry: Entry): void; dialogs: ReactNode } {
  const [matching, setMatching] = useState<Entry | null>(null);
  const [keeping, setKeeping] = useState<Entry[] | null>(null);

  function keepUnknown(): void {
    setKeeping(rows.flatMap(({ state, entry }) => (state === 'unknown' && entry ? entry : [])));
  }

  function close(): void {
    setMatching(null);
    setKeeping(null);
  }

  return {
    groups: groupsOf(
      rows,
      'Units',
      <Button
        kind="text"
        label="Keep all"
        accessibleName="Keep all as my own units"
        onPress={keepUnknown}
        testID="button-keep-all"
      />,
    ),
    onMatch: setMatching,
    dialogs: keeping ? (
      <KeepOwnDialog entries={keeping} onPicks={onPicks} onClose={close} />
    ) : (
      matching && (
        <MatchDialog
          entry={matching}
          onPicks={onPicks}
          onKeep={() => setKeeping([matching])}
          onClose={close}
        />
      )
    ),
  };
}

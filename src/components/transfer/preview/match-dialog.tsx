import { type ReactNode, useState } from 'react';

import CatalogueUnitPicker from '@/components/catalogue/catalogue-unit-picker';
import Button from '@/components/ui/button';
import { useBrowsedSystem } from '@/hooks/use-preference';
import type { Entry, Picks } from '@/lib/imports/plan';
import { homeOf } from '@/lib/matching/find-faction';
import { resembles } from '@/lib/matching/resembles';
import { excerpt } from '@/lib/text/excerpt';

const LONGEST_NAME = 30;

export default function MatchDialog({
  entry,
  onPicks,
  onKeep,
  onClose,
}: {
  entry: Entry;
  onPicks: (picks: Picks) => void;
  onKeep: () => void;
  onClose: () => void;
}): ReactNode {
  const [browsed] = useBrowsedSystem();
  const [system, setSystem] = useState(entry.system ?? browsed);
  const { listing } = entry;
  return (
    <CatalogueUnitPicker
      title={`Which unit is “${excerpt(entry.name, LONGEST_NAME)}”?`}
      system={system}
      factionId={entry.faction && homeOf(entry.faction)}
      suggested={
        listing && { title: 'Similar size and points', includes: (unit) => resembles(unit, listing) }
      }
      // The whole name has already failed to match, and a list's may be in another language.
      initialQuery={listing ? '' : /\S{4,}/.exec(entry.name)?.[0]}
      secondary={
        <>
          {!entry.system && (
            <Button
              kind="text"
              label="Other game"
              onPress={() => setSystem(system === 'primary' ? 'secondary' : 'primary')}
            />
          )}
          <Button kind="outlined" label="Keep as my own" onPress={onKeep} testID="button-keep-own" />
        </>
      }
      onPick={({ id }) => onPicks(new Map([[entry.key, { catalogUnitId: id }]]))}
      onClose={onClose}
    />
  );
}

import { useEffect, useState } from 'react';

import { factionName } from '@/lib/catalogue/factions';
import { type OwnedUnit, unitName } from '@/lib/collection/shown-unit';
import { createSearch, type Search } from '@/lib/search/create-search';

const SEARCHED = ['name', 'customName', 'factionId', 'subFactionId', 'location', 'notes'] as const;

function readAlike(a: readonly OwnedUnit[], b: readonly OwnedUnit[]): boolean {
  return (
    a.length === b.length &&
    a.every((unit, at) => unit === b[at] || SEARCHED.every((field) => unit[field] === b[at][field]))
  );
}

/** Finds positions in `units`. A hook of its own, so that the index outlasts each keystroke. */
function usePositions(units: readonly OwnedUnit[]): Search<number> {
  const search = createSearch([...units.keys()], (at) => {
    const { name, factionId, subFactionId, location, notes } = units[at];
    const subFaction = subFactionId && factionName(subFactionId);
    return { name: unitName(units[at]), also: [name, factionName(factionId), subFaction, location, notes] };
  });
  useEffect(() => void search.prepare(), [search]);
  return search;
}

/** The units that a query finds by name, faction, location or notes, best first. A blank one keeps them all, in order. */
export function useUnitSearch(units: readonly OwnedUnit[], query: string): readonly OwnedUnit[] {
  // Moving models changes no word, so it does not cost a new index.
  const [indexed, setIndexed] = useState(units);
  const fresh = readAlike(indexed, units);
  if (!fresh) setIndexed(units);
  const positions = usePositions(fresh ? indexed : units);
  return query.trim() ? positions.find(query).map((at) => units[at]) : units;
}

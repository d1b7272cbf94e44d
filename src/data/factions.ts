import table from './generated/factions.json';
import type { FactionRow } from './rows';
import type { Faction } from './types';

/** Factions and sub-factions of both systems, by name. */
export const FACTIONS: readonly Faction[] = (table.rows as FactionRow[]).map(
  ([id, system, name, alliance, parentId, aliases, alsoFields, roles]) => ({
    id,
    system,
    name,
    alliance,
    parentId,
    aliases,
    alsoFields,
    roles,
  }),
);

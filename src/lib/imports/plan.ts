import type { Patch } from '@contract/records/codec';
import type { GameSystem, Role } from '@contract/vocabulary';

import type { Faction } from '@/data/types';
import type { UnitCatalogue } from '@/lib/catalogue/catalogue';
import { factionById, factionName } from '@/lib/catalogue/factions';
import { type DatasheetFields, datasheetFields, type SizedUnitFields } from '@/lib/catalogue/unit-fields';
import { groupBy } from '@/lib/lists/group-by';
import { sumBy } from '@/lib/lists/sum-by';
import { homeOf } from '@/lib/matching/find-faction';
import type { UnitMatch } from '@/lib/matching/match-unit';
import type { Listing } from '@/lib/matching/resembles';
import { foldName } from '@/lib/search/fold-name';
import { joinFacts } from '@/lib/text/counted';
import { fitName } from '@/lib/text/tidy';

/** What the user says an entry is: a catalogue unit, or a unit of their own. */
export type UnitPick = { catalogUnitId: string } | { factionId: string; role: Role };

/** By `Entry.key`, so one pick settles every row of that name. */
export type Picks = ReadonlyMap<string, UnitPick>;

/** By row index, where the user has changed the default. */
export type Ticks = ReadonlyMap<number, boolean>;

/** A unit as a file names it. */
export interface Entry {
  key: string;
  name: string;
  system: GameSystem | null;
  faction: Faction | undefined;
  /** Set where an army list gives its cost. */
  listing?: Listing;
}

/** One line of a preview. */
export interface PlannedRow {
  index: number;
  /** As the file spells it. */
  name: string;
  facts: string;
  state: 'new' | 'duplicate' | 'unknown' | 'faulty';
  /** The match is our best guess. */
  guessed: boolean;
  notes: string[];
  /** Null where there is nothing to choose. */
  ticked: boolean | null;
  /** How much of the plan's limit it takes when ticked. */
  uses: number;
  /** Set where the user can say which unit it is. */
  entry?: Entry;
}

export type ImportedUnit = SizedUnitFields & Patch<'ownedUnit'>;

export function entryOf(name: string, system: GameSystem | null, faction: Faction | undefined): Entry {
  return { key: `${faction?.id ?? system}/${name.toLowerCase()}`, name: fitName(name), system, faction };
}

/** Null for an unknown entry. A unit that any chapter can take joins the chapter that the file names. */
export function identify(
  entry: Entry,
  match: UnitMatch | undefined,
  pick: UnitPick | undefined,
  catalogue: UnitCatalogue,
): DatasheetFields | null {
  const chapterIn = (factionId: string): string | null =>
    entry.faction?.parentId === factionId ? entry.faction.id : null;
  if (pick && 'role' in pick) {
    const { factionId, role } = pick;
    const system = factionById(factionId)?.system ?? 'primary';
    return {
      catalogUnitId: null,
      name: entry.name,
      system,
      factionId,
      subFactionId: chapterIn(factionId),
      role,
      legacy: false,
    };
  }
  const unit = pick ? catalogue.unit(pick.catalogUnitId) : match?.unit;
  return unit
    ? { ...datasheetFields(unit), subFactionId: unit.subFactionId ?? chapterIn(unit.factionId) }
    : null;
}

export function ownPick(faction: Faction, role: Role = 'infantry'): UnitPick {
  return { factionId: homeOf(faction), role };
}

/** Says which unit an entry became, leaving out what its name and the army's faction already say. */
export function describeIdentity({ name }: Entry, unit: DatasheetFields, army?: Faction): string {
  return joinFacts(
    !unit.catalogUnitId && 'Your own unit',
    unit.name !== name && foldName(unit.name) !== foldName(name) && unit.name,
    unit.factionId !== (army && homeOf(army)) && factionName(unit.subFactionId ?? unit.factionId),
  );
}

export function commonestFaction(factionIds: readonly string[]): Faction | undefined {
  const [most] = [...groupBy(factionIds, (id) => id).values()].sort((a, b) => b.length - a.length);
  return most && factionById(most[0]);
}

export function usesOf(rows: readonly PlannedRow[]): number {
  return sumBy(rows, ({ ticked, uses }) => (ticked ? uses : 0));
}

/** Keeps the ticked rows that fit, from the top. */
export function ticksThatFit(rows: readonly PlannedRow[], room: number): Map<number, boolean> {
  let left = room;
  return new Map(
    rows
      .filter(({ ticked }) => ticked !== null)
      .map(({ index, ticked, uses }) => {
        const fits = Boolean(ticked) && uses <= left;
        if (fits) left -= uses;
        return [index, fits];
      }),
  );
}

/** Applies the user's ticks, leaving the rows that they do not touch as they are. */
export function withTicks<R extends PlannedRow>(rows: readonly R[], ticks: Ticks): R[] {
  return rows.map((row) => {
    const ticked = ticks.get(row.index);
    return ticked === undefined || row.ticked === null ? row : { ...row, ticked };
  });
}

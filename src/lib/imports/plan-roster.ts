import { INPUT_LIMITS } from '@contract/input-limits';
import type { Saved } from '@contract/records/table';

import type { CatalogUnit, Faction } from '@/data/types';
import { describePoints } from '@/lib/armies/labels';
import { unitKey } from '@/lib/armies/stock';
import { groupBy } from '@/lib/lists/group-by';
import { memoise } from '@/lib/lists/memoise';
import { sumBy } from '@/lib/lists/sum-by';
import { findFaction, homeOf } from '@/lib/matching/find-faction';
import type { UnitMatch, UnitMatcher } from '@/lib/matching/match-unit';
import type { Roster, RosterUnit } from '@/lib/rosters/roster';
import { counted, joinFacts } from '@/lib/text/counted';
import { fitName } from '@/lib/text/tidy';

import {
  commonestFaction,
  describeIdentity,
  type Entry,
  entryOf,
  identify,
  type ImportedUnit,
  ownPick,
  type Picks,
  type PlannedRow,
} from './plan';

/** How the lines that are not duplicates join the collection. */
export type JoinAs = 'wishlist' | 'owned' | 'none';

export interface RosterChoices {
  picks: Picks;
  armyName: string;
  joinAs: JoinAs;
}

/** The catalogue units that the user chose in earlier imports, by `Entry.key`. */
export type PastMatches = Readonly<Record<string, string | undefined>>;

export interface Holdings {
  units: readonly Saved<'ownedUnit'>[];
  armies: readonly Saved<'army'>[];
  pastMatches?: PastMatches;
}

/** Every known row is a line of the army; a ticked one also joins the collection. */
export interface RosterRow extends PlannedRow {
  source: RosterUnit;
  /** Null for an unknown entry, which is skipped. */
  unit: ImportedUnit | null;
}

export interface RosterPlan {
  roster: Roster;
  faction: Faction | undefined;
  rows: RosterRow[];
  /** The army that already has this name. */
  namesake: Saved<'army'> | undefined;
  /** The name for a new army: the chosen one, numbered if it is taken. */
  freeName: string;
  newMatches: PastMatches;
}

export function suggestedName({ name, faction, points }: Roster): string {
  return fitName(name ?? [faction ?? 'Imported army', points].filter(Boolean).join(' '));
}

function modelsOf({ models, points, reinforced }: RosterUnit, unit: CatalogUnit | undefined): number {
  if (models || !unit) return Math.min(models ?? 1, INPUT_LIMITS.models);
  if (reinforced !== undefined) return unit.minModels * (reinforced ? 2 : 1);
  const gapTo = (size: { points: number }): number => Math.abs(size.points - (points ?? 0));
  return [...unit.sizes].sort((a, b) => gapTo(a) - gapTo(b))[0].models;
}

/** A faction that is missing, or in a language that we do not know, shows in the units. */
function matchUnits(
  roster: Roster,
  matcher: UnitMatcher,
): { faction: Faction | undefined; matches: (UnitMatch | undefined)[] } {
  const { system, units } = roster;
  const matchAll = (army: Faction | undefined): (UnitMatch | undefined)[] =>
    units.map(({ name, sourceIds, faction = null }) =>
      matcher.match({ name, sourceIds, system, faction: findFaction(faction, system) ?? army }),
    );
  const faction =
    findFaction(roster.faction, system) ??
    commonestFaction(
      matchAll(undefined).flatMap((match) => (match && !match.guessed ? match.unit.factionId : [])),
    );
  return { faction, matches: matchAll(faction) };
}

/** Older lists give each of a pair a line, the second unpriced, where the catalogue has one unit for both. */
function isSecondOfPair({ points }: RosterUnit, match?: UnitMatch, before?: UnitMatch): boolean {
  return !points && Boolean(match?.guessed && match.unit.unique) && match?.unit === before?.unit;
}

function listedEntry({ name, models, points }: RosterUnit, { system }: Roster, faction?: Faction): Entry {
  const listing = faction && points ? { factionId: homeOf(faction), models, points } : undefined;
  return { ...entryOf(name, system, faction), listing };
}

/** Keeping an entry as the user's own unit forgets its earlier match. */
function matchesIn(picks: Picks): PastMatches {
  return Object.fromEntries(
    [...picks].map(([key, pick]) => [key, 'catalogUnitId' in pick ? pick.catalogUnitId : undefined]),
  );
}

function numberedName(name: string, armies: Holdings['armies']): string {
  const taken = new Set(armies.map((army) => army.name.trim().toLowerCase()));
  let free = name;
  for (let copy = 2; taken.has(free.toLowerCase()); copy++)
    free = `${name.slice(0, INPUT_LIMITS.nameLength - 10)} (${copy})`;
  return free;
}

type Standing = Pick<PlannedRow, 'state' | 'notes'> & { canJoin: boolean };

/** Call it for each line in order, as each uses up what is already on the wishlist. */
function createDuplicateCheck(
  units: Holdings['units'],
  namesake: Saved<'army'> | undefined,
  joinAs: JoinAs,
): (unit: ImportedUnit) => Standing {
  const held = groupBy(units, unitKey);
  const listed = new Set(namesake?.lines.map(unitKey));
  const modelsHeld = memoise((key: string) => {
    const rows = held.get(key) ?? [];
    const wished = sumBy(rows, ({ status, models }) => (status === 'wishlist' ? models : 0));
    return { wished, owned: sumBy(rows, ({ models }) => models) - wished };
  }, String);

  return (unit) => {
    const models = modelsHeld(unitKey(unit));
    const reasons = joinFacts(
      models.owned > 0 && `You own ${counted(models.owned, 'model')}`,
      listed.has(unitKey(unit)) && `Already in ${namesake?.name}`,
    );
    if (reasons) return { state: 'duplicate', notes: [reasons], canJoin: false };
    if (joinAs !== 'wishlist' || models.wished <= 0)
      return { state: 'new', notes: [], canJoin: joinAs !== 'none' };
    models.wished -= unit.models;
    return { state: 'new', notes: ['Already on your wishlist'], canJoin: false };
  };
}

export function planRoster(
  roster: Roster,
  matcher: UnitMatcher,
  holdings: Holdings,
  choices: RosterChoices,
): RosterPlan {
  const { picks, joinAs } = choices;
  const armyName = choices.armyName.trim();
  const { faction, matches } = matchUnits(roster, matcher);
  const namesake = holdings.armies.find(
    ({ name, system }) => system === roster.system && name.trim().toLowerCase() === armyName.toLowerCase(),
  );
  const standingOf = createDuplicateCheck(holdings.units, namesake, joinAs);
  const ownUnits = groupBy(
    holdings.units.filter(({ catalogUnitId }) => !catalogUnitId),
    unitKey,
  );

  const rows = roster.units.map((source, index): RosterRow => {
    const entry = listedEntry(source, roster, faction);
    const isSure = matches[index]?.guessed === false;
    const past = isSure ? undefined : holdings.pastMatches?.[entry.key];
    const own = matches[index] ? undefined : ownUnits.get(entry.name.toLowerCase())?.[0];
    const pick =
      picks.get(entry.key) ?? (past ? { catalogUnitId: past } : own && faction && ownPick(faction, own.role));
    const datasheet = identify(entry, matches[index], pick, matcher);
    const models = modelsOf(source, matcher.unit(datasheet?.catalogUnitId ?? null));
    const facts = joinFacts(
      datasheet && describeIdentity(entry, datasheet, faction),
      Boolean(datasheet ?? source.models) && counted(models, 'model'),
      source.points !== null && describePoints(source.points),
    );
    const row = {
      index,
      name: entry.name,
      facts,
      entry,
      source,
      uses: 1,
      guessed: !pick && Boolean(matches[index]?.guessed),
    };
    if (!datasheet) return { ...row, unit: null, state: 'unknown', notes: [], ticked: null };
    if (!pick && isSecondOfPair(source, matches[index], matches[index - 1]))
      return { ...row, unit: null, state: 'new', notes: ['Counted in the line above'], ticked: null };

    const unit: ImportedUnit = {
      ...datasheet,
      quantity: 1,
      models,
      status: joinAs === 'owned' ? 'unbuilt' : 'wishlist',
    };
    const { canJoin, state, notes } = standingOf(unit);
    const smallest = matcher.unit(unit.catalogUnitId)?.minModels ?? 1;
    if (models < smallest)
      notes.push(`Check its size: the catalogue’s smallest is ${counted(smallest, 'model')}`);
    return { ...row, state, notes, unit, ticked: canJoin || null };
  });
  const freeName = numberedName(armyName, holdings.armies);
  return { roster, faction, rows, namesake, freeName, newMatches: matchesIn(picks) };
}

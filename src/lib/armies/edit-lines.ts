import type { ArmyFields, ArmyLine } from '@contract/records/army.schema';
import { countModels, NO_MODELS } from '@contract/records/unit-progress';

import type { CatalogUnit } from '@/data/types';
import type { UnitCatalogue } from '@/lib/catalogue/catalogue';
import { copiesOf } from '@/lib/catalogue/unit-fields';

import { entriesOf, type Entry } from './entries';
import { followersOf, isAttendant, leaderOf, mayTake, slotsOf } from './followers';
import { type Group, groupsOf, isGeneral, isLeader } from './groups';
import { musterOf } from './muster';
import { isReinforced } from './points';
import type { ArmyRules } from './rules';
import { stockOf, type StockUnit } from './stock';
import { MOST_REGIMENTS } from './validate';

export type Posting = ArmyLine['regiment'];
export type NewLine = Omit<ArmyLine, 'id' | 'regiment'>;
export type LinePatch = Partial<Pick<ArmyLine, 'models' | 'points' | 'reinforced'>>;

export function catalogueLine({ id, name, minModels }: CatalogUnit): NewLine {
  return { catalogUnitId: id, ownedUnitId: null, name, models: minModels, points: null, reinforced: false };
}

/** A line for each copy of an owned unit, which share its models evenly. */
export function ownedLines(owned: StockUnit, catalogue: UnitCatalogue): NewLine[] {
  const { id: ownedUnitId, catalogUnitId, name } = owned;
  const unit = catalogue.unit(catalogUnitId);
  const length = Math.min(owned.models, Math.max(owned.quantity, unit ? copiesOf(unit, owned.models) : 1));
  return Array.from({ length }, (_, copy) => {
    const models = Math.ceil((owned.models - copy) / length);
    const reinforced = unit !== undefined && isReinforced(unit, { models, reinforced: false });
    return { catalogUnitId, ownedUnitId, name, models, points: null, reinforced };
  });
}

/** The units that bulk selection offers: those that the army neither names nor uses up. */
export function unlistedUnits<U extends StockUnit>(
  { lines }: Pick<ArmyFields, 'lines'>,
  units: readonly U[],
): U[] {
  const { used } = musterOf(lines, units);
  const named = new Set(lines.map(({ ownedUnitId }) => ownedUnitId));
  return units.filter(({ id, models }) => !named.has(id) && countModels(used.get(id) ?? NO_MODELS) < models);
}

export function resizing({ unit }: Entry, models: number): LinePatch {
  return unit ? { models, reinforced: isReinforced(unit, { models, reinforced: false }) } : { models };
}

/** Doubles or halves a unit. Points of its own move by the catalogue's, so an enhancement is not doubled. */
export function reinforcing({ unit, points }: Entry, reinforced: boolean): LinePatch {
  if (!unit) return { reinforced };
  return {
    reinforced,
    models: unit.minModels * (reinforced ? 2 : 1),
    points: points === null ? null : Math.max(0, points + (reinforced ? unit.points : -unit.points)),
  };
}

/** An army's `unitIds` are the owned units that its lines were made from. */
export function listFields(lines: ArmyLine[]): Pick<ArmyFields, 'lines' | 'unitIds'> {
  return { lines, unitIds: [...new Set(lines.flatMap(({ ownedUnitId }) => ownedUnitId ?? []))] };
}

/** Moves a line. A new leader takes over from the regiment's old one, and a new general from the army's. */
export function reposted(lines: readonly ArmyLine[], lineId: string, posting: Posting): ArmyLine[] {
  const moved = { regiment: posting };
  return lines.map((line): ArmyLine => {
    const { id, regiment } = line;
    if (id === lineId) return { ...line, ...moved };
    if (!regiment || !isLeader(line) || !isLeader(moved)) return line;
    if (regiment.id === posting?.id) return { ...line, regiment: { ...regiment, place: 'follower' } };
    return isGeneral(moved) ? { ...line, regiment: { ...regiment, place: 'leader' } } : line;
  });
}

/** A hero leads a regiment that has no leader, as the general of an army that has none. Anyone else follows. */
export function joining(id: string, { role }: Pick<Entry, 'role'>, lines: readonly ArmyLine[]): Posting {
  const led = lines.some((line) => isLeader(line) && line.regiment?.id === id);
  if (led || role !== 'hero') return { id, place: 'follower' };
  return { id, place: lines.some(isGeneral) ? 'leader' : 'general' };
}

export function canLead(unit: CatalogUnit | undefined, rules: ArmyRules): boolean {
  return unit?.role === 'hero' && rules.patronOf(unit.id) === undefined;
}

function regimentsIn(lines: readonly ArmyLine[], rules: ArmyRules): Group[] {
  const entries = entriesOf(musterOf(lines, []).lines, stockOf([]), rules);
  return groupsOf(entries, { system: 'secondary', freeAuxiliaries: false }).filter(
    ({ kind }) => kind === 'regiment',
  );
}

function postingFor(
  unit: CatalogUnit,
  regiments: readonly Group[],
  rules: ArmyRules,
  newId: () => string,
): Posting {
  const open = regiments.filter(
    (regiment) =>
      (isAttendant(unit) || followersOf(regiment).length < slotsOf(regiment)) &&
      mayTake(regiment, rules)(unit),
  );
  const requiring = open.find((regiment) =>
    rules
      .optionsOf(leaderOf(regiment)?.unit?.id ?? '')
      .some(({ min, unitIds }) => min > 0 && unitIds.includes(unit.id)),
  );
  const leaderless = regiments.find((regiment) => !leaderOf(regiment));
  if (!requiring && canLead(unit, rules) && (leaderless || regiments.length < MOST_REGIMENTS)) {
    return joining(
      leaderless?.key ?? newId(),
      unit,
      regiments.flatMap(({ entries }) => entries),
    );
  }
  const joined = requiring ?? open.at(0);
  return joined ? { id: joined.key, place: 'follower' } : null;
}

/** Warmasters choose first, then other leaders, and last those who need another unit to be there. */
function precedence(unit: CatalogUnit | undefined, rules: ArmyRules): number {
  if (!unit || !canLead(unit, rules)) return isAttendant(unit) ? 4 : 3;
  if (unit.keywords.includes('WARMASTER')) return 0;
  return rules.optionsOf(unit.id).length > 0 ? 1 : 2;
}

/** Adds lines. In the second system heroes lead regiments, and others follow the first that may take them. */
export function enlisted(
  lines: readonly ArmyLine[],
  added: readonly NewLine[],
  rules: ArmyRules,
  newId: () => string,
): ArmyLine[] {
  const all = [...lines];
  let regiments = regimentsIn(all, rules);
  const recruits = added
    .map((line) => ({ line, unit: rules.unit(line.catalogUnitId) }))
    .sort((a, b) => precedence(a.unit, rules) - precedence(b.unit, rules));
  for (const { line, unit } of recruits) {
    const regiment = unit?.system === 'secondary' ? postingFor(unit, regiments, rules, newId) : null;
    all.push({ ...line, id: newId(), regiment });
    if (regiment) regiments = regimentsIn(all, rules);
  }
  return all;
}

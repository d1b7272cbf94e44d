import type { CatalogUnit, RegimentOption } from '@/data/types';

import type { Entry } from './entries';
import { type Group, isGeneral, isLeader, isScenery } from './groups';
import type { ArmyRules } from './rules';

const SLOTS = { general: 4, leader: 3 };

const COMMAND_CORPS = 's.cities-of-sigmar.freeguild-command-corps';
export const ADJUTANTS_ID = `${COMMAND_CORPS}-adjutants`;
const ATTENDANT_IDS = [`${COMMAND_CORPS}-auxiliaries`, `${COMMAND_CORPS}-whisperblade`];

/** These come with the Freeguild Command Corps Adjutants, and take no slot. */
export function isAttendant(unit: CatalogUnit | undefined): boolean {
  return unit !== undefined && ATTENDANT_IDS.includes(unit.id);
}

export function hasAdjutants({ entries }: Group): boolean {
  return entries.some(({ catalogUnitId }) => catalogUnitId === ADJUTANTS_ID);
}

export function leaderOf({ entries }: Group): Entry | undefined {
  return entries.find(isLeader);
}

/** The members of a regiment that take one of its slots. */
export function followersOf({ entries }: Group): Entry[] {
  return entries.filter((entry) => !isLeader(entry) && !isAttendant(entry.unit));
}

export function slotsOf({ entries }: Group): number {
  return entries.some(isGeneral) ? SLOTS.general : SLOTS.leader;
}

export function fitsOption(
  unit: CatalogUnit,
  { unitIds, keywords, excludedKeywords }: RegimentOption,
): boolean {
  if (unitIds.length > 0) return unitIds.includes(unit.id);
  const has = (keyword: string): boolean => unit.keywords.includes(keyword);
  return !isScenery(unit) && keywords.every(has) && !excludedKeywords.some(has);
}

/** Whether each unit, in order, finds an option with room. Options overlap, so earlier units move to make way. */
export function seatFollowers(units: readonly CatalogUnit[], options: readonly RegimentOption[]): boolean[] {
  const seats = options.flatMap((option) => Array.from({ length: option.max ?? 0 }, () => option));
  const seated = new Map<number, CatalogUnit>();

  function seat(unit: CatalogUnit, tried: Set<number>): boolean {
    return seats.some((option, index) => {
      if (tried.has(index) || !fitsOption(unit, option)) return false;
      const holder = seated.get(index);
      if (holder && !seat(holder, tried.add(index))) return false;
      seated.set(index, unit);
      return true;
    });
  }

  return units.map(
    (unit) =>
      options.some((option) => option.max === null && fitsOption(unit, option)) || seat(unit, new Set()),
  );
}

/** Whether a regiment's leader has an option left for a unit. It does not count slots. */
export function mayTake(regiment: Group, rules: ArmyRules): (unit: CatalogUnit) => boolean {
  const leader = leaderOf(regiment)?.unit;
  if (!leader) return () => false;
  const options = rules.optionsOf(leader.id);
  const held = followersOf(regiment).flatMap(({ unit }) => unit ?? []);
  return (unit) => {
    if (isAttendant(unit)) return hasAdjutants(regiment);
    if ((rules.patronOf(unit.id) ?? leader.id) !== leader.id) return false;
    return (
      options.some((option) => fitsOption(unit, option)) &&
      seatFollowers([...held, unit], options)[held.length]
    );
  };
}

/** "0–1 Stormcast Exemplar, any Warrior Chamber". */
export function describeOptions(options: readonly RegimentOption[]): string {
  return options
    .map(({ min, max, label }) =>
      max === null ? `any ${label}` : min === max ? label : `${min}–${max} ${label}`,
    )
    .join(', ');
}

import { keysOf } from '@contract/keys-of';
import {
  type GameSystem,
  type Role,
  ROLES,
  type Stage,
  STAGES,
  type Status,
  STATUSES,
  SYSTEMS,
  type Tag,
  TAGS,
} from '@contract/vocabulary';

import { isOwned, type OwnedUnit } from './shown-unit';

export const EFFORTS = [1, 2, 3, 4, 5] as const;

export interface FilterValues {
  system: GameSystem;
  faction: string;
  role: Role;
  /** The unit's own status, which is its least advanced stage. */
  status: Status;
  /** Has a model at this stage. */
  stage: Stage;
  tag: Tag;
  effort: number;
  location: string;
  /** Has a model finished in this YYYY-MM. */
  finishedIn: string;
  acquiredIn: string;
  needsRepair: boolean;
  withoutLegacy: boolean;
  /** Leaves out the wishlist. */
  owned: boolean;
  /** Owned, with a model that is not finished. */
  backlog: boolean;
}

export type FilterKey = keyof FilterValues;
/** A unit must meet every part. A part that is left out, or false, lets every unit through. */
export type UnitFilter = Partial<FilterValues>;
export type FilterParams = Partial<Record<FilterKey, string>>;

interface Rule<V> {
  /** From an address, which may say anything. */
  read(text: string): V | undefined;
  meets(unit: OwnedUnit, value: V, awaitingRepair: ReadonlySet<string>): boolean;
}

function oneOf<V>(values: readonly V[]): (text: string) => V | undefined {
  return (text) => values.find((value) => String(value) === text);
}

function month(text: string): string | undefined {
  return /^\d{4}-(0[1-9]|1[0-2])$/.test(text) ? text : undefined;
}

const flag = oneOf([true]);

const RULES: { [K in FilterKey]: Rule<FilterValues[K]> } = {
  system: { read: oneOf(SYSTEMS), meets: (unit, system) => unit.system === system },
  faction: { read: String, meets: (unit, id) => unit.factionId === id },
  role: { read: oneOf(ROLES), meets: (unit, role) => unit.role === role },
  status: { read: oneOf(STATUSES), meets: (unit, status) => unit.status === status },
  stage: { read: oneOf(STAGES), meets: (unit, stage) => unit.stages[stage] > 0 },
  tag: { read: oneOf(TAGS), meets: (unit, tag) => unit.tags.includes(tag) },
  effort: { read: oneOf(EFFORTS), meets: (unit, effort) => unit.effort === effort },
  location: { read: String, meets: (unit, location) => unit.location === location },
  finishedIn: {
    read: month,
    meets: (unit, when) => unit.finishes.some(({ date }) => date?.startsWith(when)),
  },
  acquiredIn: {
    read: month,
    meets: (unit, when) => isOwned(unit) && Boolean(unit.acquiredOn?.startsWith(when)),
  },
  needsRepair: { read: flag, meets: (unit, _, awaitingRepair) => awaitingRepair.has(unit.id) },
  withoutLegacy: { read: flag, meets: (unit) => !unit.legacy },
  owned: { read: flag, meets: isOwned },
  backlog: { read: flag, meets: (unit) => isOwned(unit) && unit.status !== 'finished' },
};

export const FILTER_KEYS = keysOf(RULES);

export function keysInForce(filter: UnitFilter): FilterKey[] {
  return FILTER_KEYS.filter((key) => filter[key]);
}

/** `awaitingRepair` holds the ids of the units with an open repair. */
export function filterUnits(
  units: readonly OwnedUnit[],
  filter: UnitFilter,
  awaitingRepair: ReadonlySet<string> = new Set(),
): OwnedUnit[] {
  function meets<K extends FilterKey>(unit: OwnedUnit, key: K): boolean {
    const value: FilterValues[K] | undefined = filter[key];
    return value === undefined || RULES[key].meets(unit, value, awaitingRepair);
  }
  const keys = keysInForce(filter);
  return units.filter((unit) => keys.every((key) => meets(unit, key)));
}

export function paramsOf(filter: UnitFilter): FilterParams {
  return Object.fromEntries(keysInForce(filter).map((key) => [key, String(filter[key])]));
}

/** Drops whatever in an address is not a filter. */
export function filterOf(params: Partial<Record<string, string | string[]>>): UnitFilter {
  const filter: UnitFilter = {};
  function read<K extends FilterKey>(key: K): void {
    const text = params[key];
    const value = typeof text === 'string' ? RULES[key].read(text) : undefined;
    if (value) filter[key] = value;
  }
  FILTER_KEYS.forEach(read);
  return filter;
}

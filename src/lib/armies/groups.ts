import type { ArmyFields, ArmyLine } from '@contract/records/army.schema';
import { type Role, ROLES } from '@contract/vocabulary';

import { ROLE_LABELS } from '@/constants/labels';
import { groupBy } from '@/lib/lists/group-by';
import { sumBy } from '@/lib/lists/sum-by';

import type { Entry } from './entries';
import { auxiliarySurcharge } from './points';

/** One card of an army: a role in the first system; a regiment, or what stands outside them, in the second. */
export interface Group {
  /** A regiment's is its id. */
  key: string;
  kind: 'role' | 'regiment' | 'renown' | 'auxiliaries' | 'scenery';
  title: string;
  entries: Entry[];
  /** With the surcharge. */
  points: number;
  surcharge: number;
}

type Placed = Pick<ArmyLine, 'regiment'>;

export function isGeneral({ regiment }: Placed): boolean {
  return regiment?.place === 'general';
}

export function isLeader(line: Placed): boolean {
  return isGeneral(line) || line.regiment?.place === 'leader';
}

export function isHired({ regiment }: Placed): boolean {
  return regiment?.place === 'renown';
}

/** Terrain and manifestations join no regiment and are not auxiliaries. */
export function isScenery({ role }: { role: Role | null }): boolean {
  return role === 'terrain' || role === 'manifestation';
}

function groupOf(
  key: string,
  kind: Group['kind'],
  title: string,
  entries: Entry[],
  surcharge: number = 0,
): Group {
  return {
    key,
    kind,
    title,
    entries,
    surcharge,
    points: surcharge + sumBy(entries, ({ cost }) => cost ?? 0),
  };
}

function byRole(entries: readonly Entry[]): Group[] {
  const roles = groupBy(entries, (entry) => entry.role);
  return [
    ...ROLES.map((role) => groupOf(role, 'role', ROLE_LABELS[role], roles.get(role) ?? [])),
    groupOf('other', 'role', 'Other units', roles.get(null) ?? []),
  ];
}

function rank(line: Placed): number {
  return Number(isGeneral(line)) + Number(isLeader(line));
}

/** Each with its leader first, and the general's before the others. */
function regimentsOf(entries: readonly Entry[]): [id: string, members: Entry[]][] {
  const members = entries.flatMap((entry) => (entry.regiment ? { id: entry.regiment.id, entry } : []));
  return [...groupBy(members, ({ id }) => id)]
    .map(([id, held]): [string, Entry[]] => [
      id,
      held.map(({ entry }) => entry).sort((a, b) => rank(b) - rank(a)),
    ])
    .sort(([, a], [, b]) => Number(isGeneral(b[0])) - Number(isGeneral(a[0])));
}

function byRegiment(entries: readonly Entry[], freeAuxiliaries: boolean): Group[] {
  const loose = groupBy(
    entries.filter(({ regiment }) => !regiment),
    isScenery,
  );
  const auxiliaries = loose.get(false) ?? [];
  const surcharge = freeAuxiliaries ? 0 : auxiliarySurcharge(auxiliaries.length);
  return [
    ...regimentsOf(entries.filter((entry) => !isHired(entry))).map(([id, members], index) =>
      groupOf(
        id,
        'regiment',
        isGeneral(members[0]) ? 'General’s regiment' : `Regiment ${index + 1}`,
        members,
      ),
    ),
    ...regimentsOf(entries.filter(isHired)).map(([id, members]) =>
      groupOf(`renown-${id}`, 'renown', 'Regiment of Renown', members),
    ),
    groupOf('auxiliaries', 'auxiliaries', 'Auxiliary units', auxiliaries, surcharge),
    groupOf('scenery', 'scenery', 'Terrain and manifestations', loose.get(true) ?? []),
  ];
}

export function groupsOf(
  entries: readonly Entry[],
  { system, freeAuxiliaries }: Pick<ArmyFields, 'system' | 'freeAuxiliaries'>,
): Group[] {
  return (system === 'primary' ? byRole(entries) : byRegiment(entries, freeAuxiliaries)).filter(
    (group) => group.entries.length > 0,
  );
}

import type { Fields } from '@contract/records/table';

import { counted, formatCount } from '@/lib/text/counted';

import type { Entry } from './entries';
import {
  ADJUTANTS_ID,
  describeOptions,
  fitsOption,
  followersOf,
  hasAdjutants,
  isAttendant,
  leaderOf,
  seatFollowers,
  slotsOf,
} from './followers';
import { type Group, isGeneral, isHired, isLeader } from './groups';
import type { ArmyRules } from './rules';

export const MOST_REGIMENTS = 5;

/** A broken rule. It is shown, and never stops a save. */
export interface Problem {
  /** The id of a line, the key of a group, or null for the whole army. */
  at: string | null;
  message: string;
}

type List = Pick<Fields<'army'>, 'system' | 'pointsLimit'> & {
  entries: Entry[];
  groups: Group[];
  points: number;
};

function problemsAt(at: Problem['at'], ...messages: (string | false | undefined)[]): Problem[] {
  return messages.flatMap((message) => (message ? { at, message } : []));
}

function checkCommand({ entries, groups }: List): Problem[] {
  const regiments = groups.filter(({ kind }) => kind === 'regiment').length;
  const generals = entries.filter(isGeneral);
  const warmasters = entries.filter((entry) => !isHired(entry) && entry.unit?.keywords.includes('WARMASTER'));
  const outranked = generals.length === 1 && warmasters.length > 0 && !warmasters.includes(generals[0]);
  return problemsAt(
    null,
    regiments === 0 && 'An army needs at least one regiment, led by a hero.',
    regiments > MOST_REGIMENTS &&
      `An army has at most ${MOST_REGIMENTS} regiments. This one has ${regiments}.`,
    regiments > 0 && generals.length === 0 && 'No general. Choose one of the regiments’ leaders.',
    generals.length > 1 && 'An army has only one general.',
    outranked && `${warmasters[0].name} is a Warmaster, so a Warmaster must be the general.`,
    entries.filter(({ role }) => role === 'terrain').length > 1 &&
      'An army has at most one faction terrain feature.',
  );
}

function checkOptions(regiment: Group, rules: ArmyRules): Problem[] {
  const leader = leaderOf(regiment)?.unit;
  if (!leader) return [];
  const options = rules.optionsOf(leader.id);
  // The owner's own units have no keywords to check, and another leader's companion has its own message.
  const followers = followersOf(regiment).flatMap(({ id, unit }) =>
    unit && (rules.patronOf(unit.id) ?? leader.id) === leader.id ? { id, unit } : [],
  );
  const units = followers.map(({ unit }) => unit);
  const seated = seatFollowers(units, options);
  const choices =
    options.length > 0 ? `Options: ${describeOptions(options)}.` : 'This hero takes no followers.';

  const unmet = options
    .filter((option) => units.filter((unit) => fitsOption(unit, option)).length < option.min)
    .map(({ label }) => `${leader.name} must take ${label}.`);
  const refused = followers
    .filter((_, index) => !seated[index])
    .map(({ id, unit }) => {
      const full = options.find((option) => fitsOption(unit, option));
      const reason = full ? `can take only ${full.max} ${full.label}.` : `cannot take this unit. ${choices}`;
      return { at: id, message: `${leader.name} ${reason}` };
    });
  return [...problemsAt(regiment.key, ...unmet), ...refused];
}

function checkRegiment(regiment: Group, rules: ArmyRules): Problem[] {
  const leaders = regiment.entries.filter(isLeader).length;
  const followers = followersOf(regiment).length;
  const slots = slotsOf(regiment);
  return [
    ...problemsAt(
      regiment.key,
      leaders === 0 && 'Missing leader. A hero must lead this regiment.',
      leaders > 1 && 'A regiment has only one leader.',
      followers > slots &&
        `Over the cap: ${followers} units besides the leader, and at most ${slots} are allowed.`,
    ),
    ...checkOptions(regiment, rules),
  ];
}

function checkEntry(entry: Entry, group: Group, { pointsLimit }: List, rules: ArmyRules): Problem[] {
  const { id, unit, role, cost, reinforced } = entry;
  const patron = unit && rules.unit(rules.patronOf(unit.id) ?? null);
  const needsRegiment = unit && rules.optionsOf(unit.id).some(({ min }) => min > 0);
  return problemsAt(
    id,
    isLeader(entry) && role !== null && role !== 'hero' && 'Only a hero can lead a regiment.',
    reinforced && unit?.canReinforce === false && 'This unit cannot be reinforced.',
    pointsLimit !== null &&
      2 * (cost ?? 0) > pointsLimit &&
      'No unit may cost more than half of the points limit.',
    group.kind === 'auxiliaries' && needsRegiment && 'This hero has companions, so cannot be an auxiliary.',
    patron && leaderOf(group)?.unit !== patron && `This unit joins only the regiment of ${patron.name}.`,
    isAttendant(unit) &&
      !(group.kind === 'regiment' && hasAdjutants(group)) &&
      `This unit needs the ${rules.unit(ADJUTANTS_ID)?.name} in its regiment.`,
  );
}

function checkComposition(list: List, rules: ArmyRules): Problem[] {
  // A Regiment of Renown is hired whole, at one price and by rules of its own.
  const groups = list.groups.filter(({ kind }) => kind !== 'renown');
  return [
    ...checkCommand(list),
    ...groups.flatMap((group) => [
      ...(group.kind === 'regiment' ? checkRegiment(group, rules) : []),
      ...group.entries.flatMap((entry) => checkEntry(entry, group, list, rules)),
    ]),
  ];
}

export function validateList(list: List, rules: ArmyRules): Problem[] {
  const { system, entries, points, pointsLimit } = list;
  const limit = pointsLimit ?? Infinity;
  return [
    ...problemsAt(
      null,
      points > limit && `${counted(points - limit, 'point')} over the limit of ${formatCount(limit)}.`,
    ),
    ...(system === 'secondary' && entries.length > 0 ? checkComposition(list, rules) : []),
    ...entries.flatMap(({ id, unit, copy }) =>
      problemsAt(id, unit?.unique && copy > 1 && 'This unit is unique, so an army takes it only once.'),
    ),
  ];
}

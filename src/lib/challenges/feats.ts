import type { Fields } from '@contract/records/table';

import { finishedByDay } from '@/lib/collection/by-day';
import { isOwned } from '@/lib/collection/shown-unit';
import { countCopies } from '@/lib/collection/tally';
import { sumBy } from '@/lib/lists/sum-by';
import { longestStreak, type MinutesBy, totalMinutes } from '@/lib/sessions/painting-time';

import { LARGE_ROLES, LEADER_ROLES } from './library';
import { challengeProgress } from './progress';
import { runOf } from './runs';

type Unit = Fields<'ownedUnit'>;

export interface HobbyRecords {
  units: readonly Unit[];
  sessions: readonly Fields<'session'>[];
  minutesByDay: MinutesBy;
  repairs: readonly Fields<'repairItem'>[];
  paints: readonly Fields<'paint'>[];
  challenges: readonly Fields<'challenge'>[];
}

/** The running totals that achievements are measured by. */
export type Feats = Record<
  | 'modelsBuilt'
  | 'modelsFinished'
  | 'unitsCompleted'
  | 'bestDay'
  | 'leadersFinished'
  | 'giantsFinished'
  | 'masterworks'
  | 'factionsPainted'
  | 'systemsPainted'
  | 'kitbashed'
  | 'magnetized'
  | 'sessions'
  | 'hours'
  | 'streak'
  | 'repairsFixed'
  | 'paintsOwned'
  | 'challengesWon',
  number
>;

function finishedModels(units: readonly Unit[]): number {
  return sumBy(units, ({ stages }) => stages.finished);
}

export function featsOf(records: HobbyRecords): Feats {
  const owned = records.units.filter(isOwned);
  const painted = owned.filter(({ stages }) => stages.finished > 0);
  const completed = painted.filter(({ status }) => status === 'finished');
  const joined = records.challenges.flatMap((challenge) => runOf(challenge) ?? []);
  return {
    modelsBuilt: sumBy(owned, ({ models, stages }) => models - stages.unbuilt),
    modelsFinished: finishedModels(painted),
    unitsCompleted: countCopies(completed),
    bestDay: Math.max(0, ...finishedByDay(painted).values()),
    leadersFinished: finishedModels(painted.filter(({ role }) => LEADER_ROLES.includes(role))),
    giantsFinished: finishedModels(painted.filter(({ role }) => LARGE_ROLES.includes(role))),
    masterworks: countCopies(completed.filter(({ effort }) => effort === 5)),
    factionsPainted: new Set(painted.map(({ factionId }) => factionId)).size,
    systemsPainted: new Set(painted.map(({ system }) => system)).size,
    kitbashed: countCopies(owned.filter(({ tags }) => tags.includes('kitbashed'))),
    magnetized: countCopies(owned.filter(({ tags }) => tags.includes('magnetized'))),
    sessions: records.sessions.filter(({ endedAt }) => endedAt).length,
    hours: Math.floor(totalMinutes(records.sessions) / 60),
    streak: longestStreak(records.minutesByDay),
    repairsFixed: records.repairs.filter(({ fixed }) => fixed).length,
    paintsOwned: records.paints.filter((paint) => paint.owned).length,
    challengesWon: joined.filter((run) => challengeProgress(run, records).wonOn).length,
  };
}

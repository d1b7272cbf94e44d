import { STAGES, type StageCounts } from '@contract/vocabulary';

import { STATUS_LABELS, SYSTEM_LABELS } from '@/constants/labels';
import type { BoxItem } from '@/lib/catalogue/box-contents';
import { factionName } from '@/lib/catalogue/factions';
import { counted, formatCount, joinFacts } from '@/lib/text/counted';

import type { Entry } from './entries';
import type { Gap, Shortfall } from './gap';
import { isGeneral, isLeader } from './groups';
import type { Muster } from './muster';
import type { ArmyList } from './sheet';

type Standing = Pick<Muster, 'models' | 'stages' | 'missing'>;

/** "1,985 pts", or "1,985/2,000 pts" against a limit. */
export function describePoints(points: number, limit: number | null = null): string {
  return `${formatCount(points)}${limit === null ? '' : `/${formatCount(limit)}`} pts`;
}

export function describeAllegiance({ factionId, system }: Pick<ArmyList, 'factionId' | 'system'>): string {
  return joinFacts(factionId && factionName(factionId), SYSTEM_LABELS[system]);
}

/** "249/250", which tells a rounded 100% from a finished army. */
export function describeFinished({ stages, models }: Standing): string {
  return `${formatCount(stages.finished)}/${formatCount(models)}`;
}

/** "5 to buy · 10 to paint". Blank when there is nothing to do. */
export function describeSteps(models: Gap['models']): string {
  return joinFacts(
    ...Object.entries(models).map(([step, count]) => count > 0 && `${formatCount(count)} to ${step}`),
  );
}

/** Of an army or of one line. */
export function describeNextSteps({ models, stages, missing }: Standing): string {
  if (models === 0) return 'No units yet';
  const paint = models - missing - stages.unbuilt - stages.finished;
  return describeSteps({ buy: missing, build: stages.unbuilt, paint }) || STATUS_LABELS.finished;
}

export function describeStages(stages: StageCounts): string {
  return joinFacts(
    ...STAGES.map((stage) => stages[stage] > 0 && `${formatCount(stages[stage])} ${STATUS_LABELS[stage]}`),
  );
}

/** "Own 1 of 2 units, 5 of 10 models". */
export function describeShortfall({ units, models }: Shortfall): string {
  return `Own ${formatCount(units.owned)} of ${counted(units.needed, 'unit')}, ${formatCount(models.owned)} of ${counted(models.needed, 'model')}`;
}

export function describeItems(items: readonly BoxItem[]): string {
  return items.map(({ unit, models }) => `${formatCount(models)} ${unit.name}`).join(', ');
}

/** What sets a line apart in its army. */
export function marksOf(entry: Entry): string[] {
  const rank = isGeneral(entry) ? ['General'] : isLeader(entry) ? ['Leader'] : [];
  return entry.reinforced ? [...rank, 'Reinforced'] : rank;
}

/** The answer to "can I field this?". */
export function describeReadiness({ models, unitsShort }: Gap): string {
  if (models.buy > 0) {
    return `You are ${counted(models.buy, 'model')} short${unitsShort > 0 ? ` (${counted(unitsShort, 'unit')})` : ''}.`;
  }
  if (models.build > 0)
    return `You own every model. Build ${formatCount(models.build)} more and you can play.`;
  return models.paint > 0 ? 'Ready to field. Only painting is left.' : 'Ready to field, and fully painted.';
}

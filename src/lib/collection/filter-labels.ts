import { ROLE_LABELS, STATUS_LABELS, SYSTEM_LABELS, TAG_LABELS } from '@/constants/labels';
import { factionName } from '@/lib/catalogue/factions';
import { monthLabel } from '@/lib/dates/labels';

import type { FilterKey, FilterValues, UnitFilter } from './unit-filter';

const LABELS: { [K in FilterKey]: (value: FilterValues[K]) => string } = {
  system: (system) => SYSTEM_LABELS[system],
  faction: factionName,
  role: (role) => ROLE_LABELS[role],
  status: (status) => STATUS_LABELS[status],
  stage: (stage) => `Stage: ${STATUS_LABELS[stage]}`,
  tag: (tag) => TAG_LABELS[tag],
  effort: (effort) => `Effort ${effort}`,
  location: (location) => location,
  finishedIn: (month) => `Finished in ${monthLabel(month)}`,
  acquiredIn: (month) => `Acquired in ${monthLabel(month)}`,
  needsRepair: () => 'Needs repair',
  withoutLegacy: () => 'Without legacy',
  owned: () => 'Owned',
  backlog: () => 'Backlog',
};

export function filterLabel<K extends FilterKey>(filter: UnitFilter, key: K): string {
  const value: FilterValues[K] | undefined = filter[key];
  return value === undefined ? '' : LABELS[key](value);
}

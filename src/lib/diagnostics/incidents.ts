import { millisecondsInDay } from 'date-fns/constants';

import { describeFaults, type Fault } from './fault';

export const EVENT_LABELS = {
  'app.crashed': 'Unexpected error',
  'screen.crashed': 'A screen could not be shown',
  'storage.open-failed': 'The collection could not be opened',
  'write.failed': 'A change was not saved',
  'action.failed': 'An action did not finish',
  'sync.failed': 'Sync did not finish',
  'upload.failed': 'A photo was not uploaded',
  'offline-copy.failed': 'The offline copy could not be set up',
} as const;

export type IncidentEvent = keyof typeof EVENT_LABELS;

export interface Incident {
  event: IncidentEvent;
  /** When it last happened. */
  at: string;
  times: number;
  /** The route's pattern, such as `/unit/[id]`. */
  screen: string;
  faults: Fault[];
}

export const MOST_INCIDENTS = 100;
export const DAYS_KEPT = 14;

export function incidentKey({ event, screen, faults }: Incident): string {
  return [event, screen, describeFaults(faults), faults[0]?.stack?.[0]].join('|');
}

/** Takes incidents oldest first. Repeats share an entry, so that a day offline cannot crowd out a crash. */
export function tidyLog(incidents: readonly Incident[], now: number): Incident[] {
  const byKey = new Map<string, Incident>();
  for (const incident of incidents) {
    if (Math.abs(now - Date.parse(incident.at)) > DAYS_KEPT * millisecondsInDay) continue;
    const key = incidentKey(incident);
    const times = incident.times + (byKey.get(key)?.times ?? 0);
    byKey.delete(key);
    byKey.set(key, { ...incident, times });
  }
  return [...byKey.values()].slice(-MOST_INCIDENTS);
}

/** A log that cannot be read starts afresh. */
export function parseLog(text: string | null, now: number): Incident[] {
  try {
    const incidents: Incident[] = JSON.parse(text ?? '[]');
    return tidyLog(
      incidents.filter(({ event, at }) => event in EVENT_LABELS && Date.parse(at) > 0),
      now,
    );
  } catch {
    return [];
  }
}

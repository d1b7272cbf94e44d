import { useShallow } from 'zustand/react/shallow';

import type { Saved } from '@contract/records/table';

import type { RecordStore } from '@/db/record-store';
import type { OwnedUnit } from '@/lib/collection/shown-unit';
import type { Subject } from '@/lib/sessions/session-form';

import { useRecord, useStoreQuery } from './use-records';
import { useUnitName, useUnits } from './use-units';

export function useSubjectName({ unitId, projectId }: Subject): string | undefined {
  const name = useUnitName(unitId);
  const project = useRecord('project', projectId);
  return name ?? (projectId ? (project?.name ?? 'Deleted project') : undefined);
}

/** A unit's sessions, or a project's with those of each of its units. A running one is among them. */
export function useSubjectSessions({ unitId, projectId }: Partial<Subject>): Saved<'session'>[] {
  return useStoreQuery(
    useShallow(({ records }: RecordStore) => {
      const ofUnit = (id: string): readonly Saved<'session'>[] => records.where('session', 'unitId', id);
      if (!projectId) return unitId ? [...ofUnit(unitId)] : [];
      const unitIds = records.get('project', projectId)?.unitIds ?? [];
      // A merge can leave a session linked to both.
      return [...new Set([...records.where('session', 'projectId', projectId), ...unitIds.flatMap(ofUnit)])];
    }),
  );
}

export function useSubjectUnits({ unitId, projectId }: Subject): OwnedUnit[] {
  const project = useRecord('project', projectId);
  return useUnits(unitId ? [unitId] : (project?.unitIds ?? []));
}

import type { OwnedUnit } from '@/lib/collection/shown-unit';
import type { Subject } from '@/lib/sessions/session-form';

import { useRecord } from './use-records';
import { useUnitName, useUnits } from './use-units';

export function useSubjectName({ unitId, projectId }: Subject): string | undefined {
  const name = useUnitName(unitId);
  const project = useRecord('project', projectId);
  return name ?? (projectId ? (project?.name ?? 'Deleted project') : undefined);
}

export function useSubjectUnits({ unitId, projectId }: Subject): OwnedUnit[] {
  const project = useRecord('project', projectId);
  return useUnits(unitId ? [unitId] : (project?.unitIds ?? []));
}

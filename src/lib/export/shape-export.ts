import type { Exported } from '@contract/api/export.schema';
import { photoUrl } from '@contract/api/photos';
import { RECORD_TABLE, type RecordType, type Saved } from '@contract/records/table';
import { finishedAt } from '@contract/records/unit-progress';

import { isGeneral, isHired, isLeader } from '@/lib/armies/groups';
import { challengeProgress } from '@/lib/challenges/progress';
import { runOf } from '@/lib/challenges/runs';
import { groupBy } from '@/lib/lists/group-by';
import { minutesByDay } from '@/lib/sessions/painting-time';

export interface ExportSource {
  /** Live records, oldest first. */
  all<T extends RecordType>(type: T): readonly Saved<T>[];
}

/** The other types that a type's derived fields are worked out from. */
export const EXPORT_READS: Partial<Record<RecordType, RecordType[]>> = {
  ownedUnit: ['repairItem'],
  challenge: ['ownedUnit', 'session', 'settings'],
};

/** Null in the first system, which has no regiments. */
function regimentOf({ system, lines }: Saved<'army'>): object | null {
  if (system === 'primary') return null;
  const placed = lines.filter(({ regiment }) => regiment);
  return {
    generalLineId: lines.find(isGeneral)?.id ?? null,
    regiments: [...groupBy(placed, ({ regiment }) => regiment?.id)].map(([id, members]) => ({
      id,
      renown: members.some(isHired),
      leaderLineId: members.find(isLeader)?.id ?? null,
      lineIds: members.map((line) => line.id),
    })),
  };
}

function shapeRecords(source: ExportSource, type: RecordType, userId: string | null): Exported[string] {
  switch (type) {
    case 'ownedUnit': {
      const broken = new Set(
        source.all('repairItem').flatMap((repair) => (repair.fixed ? [] : repair.unitId)),
      );
      return source
        .all(type)
        .map((unit) => ({ ...unit, userId, finishedAt: finishedAt(unit), needsRepair: broken.has(unit.id) }));
    }
    case 'challenge': {
      const timeZone = source.all('settings')[0]?.timeZone ?? null;
      const activity = {
        units: source.all('ownedUnit'),
        minutesByDay: minutesByDay(source.all('session'), timeZone),
      };
      return source.all(type).map((joined) => {
        const run = runOf(joined);
        return { ...joined, progress: run ? challengeProgress(run, activity).progress : 0 };
      });
    }
    case 'army':
      return source.all(type).map((army) => ({ ...army, userId, regiment: regimentOf(army) }));
    case 'photo':
      return source.all(type).map((photo) => ({
        ...photo,
        ownerId: userId,
        url: userId && photoUrl(photo.id),
      }));
    default:
      return source.all(type).map((record) => ({ ...record }));
  }
}

/** Plain records for other programs to read: one array for each of `types`, and nothing else. A guest has no id. */
export function shapeExport(
  source: ExportSource,
  types: readonly RecordType[],
  userId: string | null,
): Exported {
  return Object.fromEntries(
    types.map((type) => [RECORD_TABLE[type].plural, shapeRecords(source, type, userId)]),
  );
}

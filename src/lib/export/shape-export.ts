import type { Exported } from '@contract/api/export.schema';
import { RECORD_TABLE, type RecordType, type Saved } from '@contract/records/table';
import { finishedAt } from '@contract/records/unit-progress';

export interface ExportSource {
  /** Live records, oldest first. */
  all<T extends RecordType>(type: T): readonly Saved<T>[];
}

/** The other types that a type's derived fields are worked out from. */
export const EXPORT_READS: Partial<Record<RecordType, RecordType[]>> = { ownedUnit: ['repairItem'] };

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
    case 'army':
      return source.all(type).map((army) => ({ ...army, userId }));
    case 'photo':
      return source
        .all(type)
        .map((photo) => ({
          ...photo,
          ownerId: userId,
          url: userId && `/photos/${encodeURIComponent(photo.id)}`,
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

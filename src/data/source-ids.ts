import { definePart } from './part';
import type { SourceIdsRow } from './rows';

/** From a list builder's entry or link id to the catalogue unit's id. */
export const sourceIdsPart = definePart(async (): Promise<ReadonlyMap<string, string>> => {
  const { default: table } = await import('./generated/source-ids.json');
  return new Map(
    (table.rows as SourceIdsRow[]).flatMap(([unitId, sourceIds]) =>
      sourceIds.map((id) => [id, unitId] as const),
    ),
  );
});

import { and, eq } from 'drizzle-orm';

import { exportedSchema, exportRequestSchema } from '@contract/api/export.schema';
import { recordKey } from '@contract/envelope';
import { RECORD_TABLE, type RecordType, type Saved } from '@contract/records/table';

import { EXPORT_READS, type ExportSource, shapeExport } from '@/lib/export/shape-export';

import type { Resource } from '../context';
import type { Transaction } from '../db/database';
import { viewerOf } from '../http/access';
import { readRecords } from '../sync/read-records';
import { records } from '../sync/tables';

type ByType<Types extends RecordType = RecordType> = { [T in Types]?: Saved<T>[] };

/** The records as a device shows them, where those of a deleted parent are hidden. */
async function loadSource(tx: Transaction, userId: string, types: RecordType[]): Promise<ExportSource> {
  const deletedRows = await tx
    .select({ type: records.type, id: records.id })
    .from(records)
    .where(and(eq(records.userId, userId), records.deleted));
  const deleted = new Set(deletedRows.map(recordKey));

  async function load<T extends RecordType>(into: ByType<T>, type: T): Promise<void> {
    into[type] = (await readRecords(tx, userId, type))
      .filter((record) => {
        const parent = RECORD_TABLE[type].parent?.(record);
        return !parent || !deleted.has(recordKey(parent));
      })
      .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  }

  const loaded: ByType = {};
  for (const type of new Set(types.flatMap((chosen) => [chosen, ...(EXPORT_READS[chosen] ?? [])]))) {
    await load(loaded, type);
  }
  return { all: (type) => loaded[type] ?? [] };
}

export const customExport: Resource = {
  routes(app, context) {
    app.post(
      '/export',
      {
        schema: {
          summary: 'The chosen record types, as plain JSON',
          body: exportRequestSchema,
          response: { 200: exportedSchema },
        },
        // The schema would only copy every record.
        serializerCompiler: () => JSON.stringify,
      },
      async (request) => {
        const { userId } = viewerOf(request);
        const { types } = request.body;
        const source = await context.db.transaction((tx) => loadSource(tx, userId, types), {
          isolationLevel: 'repeatable read',
        });
        const exported = shapeExport(source, types, userId);
        for (const resource of context.resources) await resource.completeExport?.(exported, userId, context);
        return exported;
      },
    );
  },
};

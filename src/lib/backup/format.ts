import { z } from 'zod';

import { envelopeSchema } from '@contract/api/sync.schema';
import { type Envelope, recordKey } from '@contract/envelope';
import { readFields } from '@contract/records/codec';
import { momentSchema } from '@contract/records/field-schemas';
import { RECORD_SCHEMAS } from '@contract/records/schemas';
import { isRecordType } from '@contract/records/table';

import { orUnreadable, UnreadableFileError } from '@/lib/files/unreadable';

/** Raised only for a change that an older app would misread. New fields and record types need none. */
const BACKUP_FORMAT = 1;

/** Records as they are stored, so that fields and types from a newer app pass through untouched. */
export interface Backup {
  createdAt: string;
  records: Envelope[];
}

const MARKER = 'sprueborn-backup';
const markedSchema = z.object({ kind: z.literal(MARKER) });
const versionSchema = z.object({ format: z.int().min(1) });
const backupSchema = z.object({ createdAt: momentSchema, records: z.array(z.unknown()) });
const recordSchema = envelopeSchema
  .omit({ deletedAt: true })
  .refine(({ cells }) => Object.keys(cells).length > 0);

/** A record a line, which keeps the file small and still lets a person compare two. */
export function backupText({ createdAt, records }: Backup): string {
  const head = JSON.stringify({ kind: MARKER, format: BACKUP_FORMAT, createdAt }).slice(0, -1);
  const lines = records.map(({ type, id, cells }) => JSON.stringify({ type, id, cells }));
  return `${head},"records":[\n${lines.join(',\n')}\n]}\n`;
}

export function startsLikeBackup(head: string): boolean {
  return head.includes(`"${MARKER}"`);
}

export function isBackup(json: unknown): boolean {
  return markedSchema.safeParse(json).success;
}

function checkedRecord(record: unknown): Envelope {
  const envelope = recordSchema.parse(record);
  momentSchema.optional().parse(envelope.cells.createdAt?.[1]);
  if (isRecordType(envelope.type)) RECORD_SCHEMAS[envelope.type].parse(readFields(envelope.type, envelope));
  return envelope;
}

/** Refuses the whole backup if any of it is damaged. */
export function readBackup(json: unknown): Backup {
  const damaged = (where: string): string => `This backup is damaged ${where}. Try an earlier one.`;
  const { format } = orUnreadable(damaged('at its start'), () => versionSchema.parse(json));
  if (format > BACKUP_FORMAT) {
    throw new UnreadableFileError(
      'This backup was made by a newer version of Sprueborn. Update the app to restore it.',
    );
  }
  const { createdAt, records } = orUnreadable(damaged('at its start'), () => backupSchema.parse(json));
  const checked = records.map((record, index) =>
    orUnreadable(damaged(`at record ${index + 1}`), () => checkedRecord(record)),
  );
  if (new Set(checked.map(recordKey)).size < checked.length)
    throw new UnreadableFileError(damaged('and holds a record twice'));
  return { createdAt, records: checked };
}

import { INPUT_LIMITS } from '@contract/input-limits';

import { formatCount } from '@/lib/text/counted';

export const UNREADABLE = 'Could not read this file';
export const HAS_DTD = 'It has a DTD (document type definition), which is not allowed.';

export class UnreadableFileError extends Error {
  /** What is wrong and what to do about it, in whole sentences. */
  readonly reason: string;

  constructor(reason: string, cause?: unknown) {
    super(`${UNREADABLE}. ${reason}`, { cause });
    this.name = 'UnreadableFileError';
    this.reason = reason;
  }
}

/** Runs a library's parser, and turns its failure into a reason that a user can act on. */
export function orUnreadable<T>(reason: string, parse: () => T): T {
  try {
    return parse();
  } catch (error) {
    throw error instanceof UnreadableFileError ? error : new UnreadableFileError(reason, error);
  }
}

const SIZE_LIMITS = {
  importBytes: 'a roster or spreadsheet',
  unpackedBytes: 'an unpacked file',
  pastedBytes: 'pasted text',
  backupJsonBytes: 'a backup’s records',
  photoBytes: 'a photo',
} as const;

export function checkSize(bytes: number, limit: keyof typeof SIZE_LIMITS): void {
  if (bytes <= INPUT_LIMITS[limit]) return;
  throw new UnreadableFileError(
    `It is over the limit of ${INPUT_LIMITS[limit] / 2 ** 20} MB for ${SIZE_LIMITS[limit]}.`,
  );
}

export function checkRowCount(rows: number): void {
  if (rows <= INPUT_LIMITS.sheetRows) return;
  throw new UnreadableFileError(
    `It is over the limit of ${formatCount(INPUT_LIMITS.sheetRows)} rows. Split it and import each part.`,
  );
}

export function checkDepth(depth: number): void {
  if (depth <= INPUT_LIMITS.nestingDepth) return;
  throw new UnreadableFileError(`It is nested past the limit of ${INPUT_LIMITS.nestingDepth} levels deep.`);
}

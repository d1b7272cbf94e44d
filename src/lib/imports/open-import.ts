import { UnreadableFileError } from '@/lib/files/unreadable';
import { type UnitMatcher, unitMatcherPart } from '@/lib/matching/match-unit';
import { guessColumns } from '@/lib/sheets/guess-columns';
import type { Sheet } from '@/lib/sheets/sheet';

import type { Reading } from './read-import';

/** A reading, with the catalogue that its preview needs. */
export type OpenImport =
  Extract<Reading, { kind: 'backup' }> | (Exclude<Reading, { kind: 'backup' }> & { matcher: UnitMatcher });

/** Any text splits into cells. It is a sheet if it has a header or cells that we know, or is a regular grid. */
function isRealSheet(sheet: Sheet, matcher: UnitMatcher): boolean {
  const { hasHeader, headers, rows } = sheet;
  const isGrid =
    headers.length > 1 &&
    rows.length > 2 &&
    rows.slice(0, -1).every(({ cells }) => cells.length === rows[0].cells.length);
  return hasHeader || isGrid || guessColumns(sheet, 'units', matcher).includes('name');
}

export async function openImport(reading: Reading): Promise<OpenImport> {
  if (reading.kind === 'backup') return reading;
  const matcher = await unitMatcherPart.load();
  if (reading.kind === 'roster') return { ...reading, matcher };
  const sheets = reading.sheets.filter((sheet) => isRealSheet(sheet, matcher));
  if (sheets.length > 0) return { kind: 'sheet', sheets, matcher };
  throw new UnreadableFileError(
    'It is not a roster, a spreadsheet or a backup that Sprueborn knows. A spreadsheet needs a column of unit or paint names.',
  );
}

import type { CellObject } from '@e965/xlsx/dist/xlsx.mini.min.js';
import { type Unzipped, zipSync } from 'fflate';

import { decodeLeniently } from '@/lib/files/decode-text';
import { checkRowCount, HAS_DTD, orUnreadable, UnreadableFileError } from '@/lib/files/unreadable';

import { HEADER_SEARCH_ROWS, MOST_COLUMNS } from './columns';
import type { Table } from './table';

const MOST_CELLS = 1_000_000;
const DAMAGED_WORKBOOK =
  'The workbook is damaged or locked with a password. Save it again as .xlsx or “CSV UTF-8”.';

function cellText(cell: CellObject | undefined): string {
  const value = cell?.v;
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '' : value.toISOString().slice(0, 10);
  const shown = cell?.w ?? '';
  if (cell?.t === 'e' || shown.endsWith('%')) return shown;
  if (typeof value !== 'number') return String(value ?? '');
  // What a cell shows may be rounded, so only its currency sign is taken from there.
  return `${/[£€$¥]/.exec(shown)?.[0] ?? ''}${Math.round(value * 100) / 100}`;
}

function checkWorksheets(entries: Unzipped): void {
  let rows = 0;
  let cells = 0;
  for (const [name, bytes] of Object.entries(entries)) {
    if (!/\.(xml|rels)$/.test(name)) continue;
    const xml = decodeLeniently(bytes);
    if (xml.includes('<!DOCTYPE')) throw new UnreadableFileError(HAS_DTD);
    if (!/worksheets\/[^/]+\.xml$/.test(name)) continue;
    let inRow = false;
    for (const [, tag] of xml.matchAll(/<\/(?:\w{1,9}:)?(row|v|is)>/g)) {
      if (tag === 'row' && inRow) checkRowCount(++rows - HEADER_SEARCH_ROWS);
      inRow = tag !== 'row';
      if (inRow && ++cells > MOST_CELLS) {
        throw new UnreadableFileError(
          'It is over the limit of a million filled cells. Split it and import each part.',
        );
      }
    }
    if (!xml.trimEnd().endsWith('worksheet>')) throw new UnreadableFileError(DAMAGED_WORKBOOK);
  }
}

export function isWorkbook(entries: Unzipped): boolean {
  return 'xl/workbook.xml' in entries;
}

/** The visible tabs. The reader gets the entries that were checked, so that it inflates nothing itself. */
export async function readWorkbook(entries: Unzipped): Promise<Table[]> {
  checkWorksheets(entries);
  const { default: xlsx } = await import('@e965/xlsx/dist/xlsx.mini.min.js');
  return orUnreadable(DAMAGED_WORKBOOK, () => {
    const book = xlsx.read(zipSync(entries, { level: 0 }), {
      dense: true,
      cellDates: true,
      cellFormula: false,
      cellHTML: false,
    });
    return book.SheetNames.filter((_, index) => !book.Workbook?.Sheets?.[index]?.Hidden).map((name) => {
      const rows: (CellObject[] | undefined)[] = book.Sheets[name]['!data'] ?? [];
      checkRowCount(rows.length - HEADER_SEARCH_ROWS);
      return {
        name,
        rows: Array.from(rows, (cells) => Array.from(cells?.slice(0, MOST_COLUMNS) ?? [], cellText)),
      };
    });
  });
}

import { type Unzipped, zipSync } from 'fflate';
import { parse } from 'papaparse';
import type { CellObject } from '@e965/xlsx/dist/xlsx.mini.min.js';

import { INPUT_LIMITS } from '@contract/input-limits';

import { decodeLeniently } from '@/lib/files/decode-text';
import { checkRowCount, orUnreadable, UnreadableFileError } from '@/lib/files/unreadable';

import { HEADER_SEARCH_ROWS, headerScore, MOST_COLUMNS } from './columns';

/** A file's or a workbook tab's cells, as written. */
export interface Table {
  name: string;
  rows: string[][];
}

const SEPARATORS = ['\t', ',', ';', '|'];
const MOST_CELLS = 1_000_000;
const SAMPLE_LENGTH = 50_000;
const DAMAGED_WORKBOOK =
  'The workbook is damaged or locked with a password. Save it again as .xlsx or “CSV UTF-8”.';

/** Title rows and decimal commas mislead a count of separators, so the one that reveals a header wins. */
function bestSeparator(text: string): { delimiter: string; headers: number } {
  const fits = SEPARATORS.map((delimiter) => {
    const { data } = parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      preview: HEADER_SEARCH_ROWS,
    });
    return {
      delimiter,
      headers: Math.max(0, ...data.map(headerScore)),
      splits: data.filter((cells) => cells.length > 1).length,
    };
  });
  return fits.sort((a, b) => b.headers - a.headers || b.splits - a.splits)[0];
}

/** Such a sheet is no army list, even if its cells read "Warboss (75 pts)". */
export function hasClearHeader(text: string): boolean {
  return bestSeparator(text).headers >= 2;
}

/** Excel can pad a file with a million empty rows, which should not count against the limit. */
function withoutEmptyTail(text: string): string {
  let end = text.length;
  while (end > 0 && ' \t\r\n,;|\x1A'.includes(text[end - 1])) end--;
  const lineEnd = text.indexOf('\n', end);
  return lineEnd < 0 ? text : text.slice(0, lineEnd);
}

export function readDelimited(text: string): Table {
  const { data, errors } = parse<string[]>(withoutEmptyTail(text).replace(/\r\n?/g, '\n'), {
    delimiter: bestSeparator(text).delimiter,
    newline: '\n',
    fastMode: false,
    preview: INPUT_LIMITS.sheetRows + HEADER_SEARCH_ROWS + 1,
  });
  checkRowCount(data.length - HEADER_SEARCH_ROWS);
  const unbalanced = errors.find(({ type }) => type === 'Quotes');
  if (unbalanced) {
    throw new UnreadableFileError(
      `Row ${(unbalanced.row ?? 0) + 1} has a stray quotation mark, which would run cells together. Remove it, or save the file again from a spreadsheet.`,
    );
  }
  return { name: '', rows: data.map((cells) => cells.slice(0, MOST_COLUMNS)) };
}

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
    if (xml.includes('<!DOCTYPE'))
      throw new UnreadableFileError('It has a DTD (document type definition), which is not allowed.');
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

import { parse } from 'papaparse';

import { INPUT_LIMITS } from '@contract/input-limits';

import { checkRowCount, UnreadableFileError } from '@/lib/files/unreadable';

import { HEADER_SEARCH_ROWS, headerScore, MOST_COLUMNS } from './columns';

/** A file's or a workbook tab's cells, as written. */
export interface Table {
  name: string;
  rows: string[][];
}

const SEPARATORS = ['\t', ',', ';', '|'];
const SAMPLE_LENGTH = 50_000;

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

import { ROLE_LABELS } from '@/constants/labels';
import { checkRowCount, UnreadableFileError } from '@/lib/files/unreadable';
import { groupBy } from '@/lib/lists/group-by';
import { sumBy } from '@/lib/lists/sum-by';
import { findFaction, nameKey } from '@/lib/matching/find-faction';
import { fitName, tidy } from '@/lib/text/tidy';

import { columnsByHeader, HEADER_SEARCH_ROWS, headerScore } from './columns';
import { unguarded } from './formula-guard';
import type { Table } from './table';

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
  /** The cells before they were put on one line and cut to the length of a name. */
  uncut: readonly string[];
  /** The faction that its tab or the heading above it is named after. */
  heading: string | null;
}

/** A table's header and data, without its titles, totals and empty rows. */
export interface Sheet {
  name: string;
  hasHeader: boolean;
  headers: string[];
  rows: SheetRow[];
}

const LONGEST_CELL = 1000;
const TOTAL =
  /(^| )((grand|sub)[ -]?)?(totals?|totaux|sum|summe|gesamt|gesamtsumme)( models| points| général)?( ?:|$| )/i;
const OLD_ROLES = [
  'HQ',
  'Troops',
  'Elites',
  'Fast Attack',
  'Heavy Support',
  'Flyers',
  'Lords of War',
  'Transports',
  'Leaders',
  'Heroes',
  'Behemoths',
  'Artillery',
  'Other Datasheets',
];
const ROLE_HEADINGS = new Set([...Object.values(ROLE_LABELS), ...OLD_ROLES].map(nameKey));

function cleanCell(cell: string): string {
  return cell && fitName(tidy(unguarded(cell.slice(0, LONGEST_CELL).trim())));
}

/** "Total", or an army's: "Orks total". */
function isTotalsRow(filled: readonly string[]): boolean {
  if (!TOTAL.test(filled[0])) return false;
  const subject = filled[0].replace(TOTAL, '');
  return Boolean(!subject || findFaction(subject)) && filled.filter((cell) => !/\d/.test(cell)).length < 4;
}

/** The first of the rows that name the most columns. One known word is not enough where it could be a value. */
function findHeader(rows: readonly string[][]): number {
  const scores = rows.slice(0, HEADER_SEARCH_ROWS).map((cells) => {
    const score = headerScore(cells);
    return score === 1 &&
      cells.some(
        (cell) => /^\d+$/.test(cell) || /^(un)?built|^primed|^paint(ed|ing)|^finished|^done/i.test(cell),
      )
      ? 0
      : score;
  });
  const best = Math.max(0, ...scores);
  return best > 0 ? scores.indexOf(best) : -1;
}

function sheetOf(table: Table): Sheet {
  const cleaned = table.rows.map((cells) => cells.map(cleanCell));
  const headerAt = findHeader(cleaned);
  const header = cleaned[headerAt] ?? [];
  const headerText = header.filter(Boolean).join();
  const finishesAt = columnsByHeader(header, 'units').indexOf('finishes');
  const rows: SheetRow[] = [];
  let heading = findFaction(table.name) ? table.name : null;
  let width = header.findLastIndex(Boolean) + 1;

  cleaned.forEach((cells, index) => {
    const filled = cells.filter(Boolean);
    if (index <= headerAt || !filled.some((cell) => /[^-=:_ ]/.test(cell))) return;
    if (isTotalsRow(filled) || filled.join() === headerText) return;
    if (filled.length === 1 && (/^(#|\/\/)/.test(filled[0]) || ROLE_HEADINGS.has(nameKey(filled[0])))) return;
    // A list of days can rightly be longer than a name.
    if (cells[finishesAt]) cells[finishesAt] = tidy(table.rows[index][finishesAt]);
    if (filled.length === 1 && findFaction(filled[0])) heading = filled[0];
    else rows.push({ number: index + 1, cells, uncut: table.rows[index], heading });
    width = Math.max(width, cells.findLastIndex(Boolean) + 1);
  });
  const headers = Array.from({ length: width }, (_, index) => header[index] || `Column ${index + 1}`);
  return { name: table.name, hasHeader: headerAt >= 0, headers, rows };
}

/** Likeliest first. Tabs with the same header, such as one for each army, are read as one sheet. */
export function sheetsOf(tables: readonly Table[]): Sheet[] {
  const sheets = tables.map(sheetOf).filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw new UnreadableFileError('It has no rows to import.');
  checkRowCount(sumBy(sheets, ({ rows }) => rows.length));
  return [...groupBy(sheets, ({ headers }) => headers.join().toLowerCase()).values()]
    .map((alike) => ({
      ...alike[0],
      name: alike.map(({ name }) => name).join(', '),
      rows: alike.flatMap(({ rows }) => rows),
    }))
    .sort((a, b) => headerScore(b.headers) - headerScore(a.headers) || b.rows.length - a.rows.length);
}

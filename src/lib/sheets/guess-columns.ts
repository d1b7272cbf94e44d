import { STAGES } from '@contract/vocabulary';

import { findFaction } from '@/lib/matching/find-faction';
import type { UnitMatcher } from '@/lib/matching/match-unit';

import { isBlank, readCount } from './cell-values';
import { type Column, columnsByHeader, type SheetTarget } from './columns';
import type { Sheet, SheetRow } from './sheet';
import { guessStatus } from './stage-words';
import { splitCount } from './unit-size';

/** What each of a sheet's columns holds; null is not imported. */
export type ColumnChoice = readonly (Column | null)[];

export interface SheetLayout {
  sheet: Sheet;
  target: SheetTarget;
  columns: ColumnChoice;
}

const SAMPLE_ROWS = 40;
const DEAREST_ROUND_PRICE = 60;

export function hasNameColumn({ target, columns }: Omit<SheetLayout, 'sheet'>): boolean {
  return columns.includes(target === 'units' ? 'name' : 'paint');
}

export function samplesOf({ rows }: Sheet, index: number): string[] {
  return rows.slice(0, SAMPLE_ROWS).flatMap(({ cells }) => cells[index] || []);
}

export function cellReader(columns: ColumnChoice): (row: SheetRow, column: Column) => string {
  const indexes = new Map(columns.map((column, index) => [column, index]));
  return (row, column) => row.cells[indexes.get(column) ?? row.cells.length] ?? '';
}

/** A Notes column that mostly names stages is read as the status, and is still kept as notes. */
export function notesIndex({ headers }: Sheet, columns: ColumnChoice): number {
  const headed = columnsByHeader(headers, 'units').indexOf('notes');
  return !columns.includes('notes') && columns[headed] === 'status' ? headed : columns.indexOf('notes');
}

/** A header can mislead: "Models" may hold names, and "Cost" points. */
function isBelied(column: Column | null, header: string, samples: readonly string[]): boolean {
  if (column === 'models')
    return samples.length > 0 && samples.every((cell) => readCount(cell) === null && !isBlank(cell));
  const inPoints = samples.every((cell) => /^\d+[05]$|(pts|points)$/i.test(cell));
  return (
    column === 'pricePaid' &&
    /^cost$/i.test(header) &&
    samples.length > 1 &&
    inPoints &&
    samples.some((cell) => parseInt(cell, 10) > DEAREST_ROUND_PRICE)
  );
}

/** By header, and then by what the cells hold, for headers that we do not know and sheets that have none. */
export function guessColumns(sheet: Sheet, target: SheetTarget, matcher: UnitMatcher): ColumnChoice {
  const headed = columnsByHeader(sheet.headers, target);
  if (target === 'paints' || headed.includes('catalogUnitId')) return headed;
  let columns: ColumnChoice = headed.map((column, index) =>
    isBelied(column, sheet.headers[index], samplesOf(sheet, index)) ? null : column,
  );

  const signs: [Column, (cell: string) => unknown][] = [
    ['status', guessStatus],
    ['faction', findFaction],
    ['name', (cell) => matcher.match({ name: splitCount(cell).name, system: null, faction: undefined })],
  ];
  if (!sheet.hasHeader) signs.push(['quantity', readCount]);

  for (const [column, fits] of signs) {
    // Beside "Model" or "Type", the column headed "Name" may hold the owner's names for them.
    const heldAt = columns.indexOf(column);
    if (heldAt >= 0 && !/^name$/i.test(sheet.headers[heldAt])) continue;
    const shares = columns.map((taken, index) => {
      const isOpen =
        taken === null ||
        taken === column ||
        (column === 'status' && (taken === 'notes' || STAGES.some((stage) => stage === taken)));
      const samples = isOpen ? samplesOf(sheet, index) : [];
      return samples.filter((cell) => fits(cell)).length / Math.max(1, samples.length);
    });
    const best = Math.max(...shares);
    if (best >= 0.5 + (shares[heldAt] ?? 0)) columns = withColumn(columns, shares.indexOf(best), column);
  }
  return columns;
}

/** Gives one column a meaning, which any other column that had it loses. */
export function withColumn(columns: ColumnChoice, index: number, column: Column | null): ColumnChoice {
  return columns.map((held, at) => (at === index ? column : held === column ? null : held));
}

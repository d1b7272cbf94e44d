import { STAGES } from '@contract/vocabulary';

import { findFaction } from '@/lib/matching/find-faction';
import type { UnitMatcher } from '@/lib/matching/match-unit';

import { readCount } from './cell-values';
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

/** By header, and then by what the cells hold, for headers that we do not know and sheets that have none. */
export function guessColumns(sheet: Sheet, target: SheetTarget, matcher: UnitMatcher): ColumnChoice {
  const columns = columnsByHeader(sheet.headers, target);
  if (target === 'paints') return columns;

  const signs: [Column, (cell: string) => unknown][] = [
    ['status', guessStatus],
    ['faction', findFaction],
    ['name', (cell) => matcher.match({ name: splitCount(cell).name, system: null, faction: undefined })],
  ];
  if (!sheet.hasHeader) signs.push(['quantity', readCount]);

  for (const [column, fits] of signs) {
    if (columns.includes(column)) continue;
    const shares = columns.map((taken, index) => {
      const isOpen = taken === null || (column === 'status' && STAGES.some((stage) => stage === taken));
      const samples = isOpen ? samplesOf(sheet, index) : [];
      return samples.filter((cell) => fits(cell)).length / Math.max(1, samples.length);
    });
    const best = Math.max(...shares);
    if (best >= 0.5) columns[shares.indexOf(best)] = column;
  }
  return columns;
}

/** Gives one column a meaning, which any other column that had it loses. */
export function withColumn(columns: ColumnChoice, index: number, column: Column | null): ColumnChoice {
  return columns.map((held, at) => (at === index ? column : held === column ? null : held));
}

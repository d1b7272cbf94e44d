import { NO_MODELS } from '@contract/records/unit-progress';
import { type GameSystem, type Role, ROLES, STAGES } from '@contract/vocabulary';

import { ROLE_LABELS } from '@/constants/labels';
import type { Faction } from '@/data/types';
import { memoise } from '@/lib/lists/memoise';
import { findFactionIn, findSystem, nameKey } from '@/lib/matching/find-faction';
import type { UnitMatch, UnitMatcher, UnitQuery } from '@/lib/matching/match-unit';

import { isBlank, readCount, readShare, readTick } from './cell-values';
import { type Column, columnLabel } from './columns';
import { unguarded } from './formula-guard';
import { cellReader, type ColumnChoice, notesIndex } from './guess-columns';
import type { Sheet } from './sheet';
import { type RowCounts, splitCount } from './unit-size';

/** A row with its unit found and its numbers read. What the numbers mean may still be a question. */
export interface UnitRow {
  number: number;
  /** As the sheet spells it. */
  written: string;
  /** Without a count. */
  name: string;
  system: GameSystem | null;
  faction: Faction | undefined;
  role: Role | undefined;
  match: UnitMatch | undefined;
  /** Our own CSV marks a unit of the owner's own by leaving its catalogue id empty. */
  isOwn: boolean;
  counts: RowCounts;
  /** Whole, with their line breaks. */
  notes: string;
  /** Why the row cannot be imported. */
  fault: string | null;
  /** Empty where the cell has no value. */
  cell(column: Column): string;
}

const ROLE_BY_LABEL = new Map(ROLES.map((role) => [nameKey(ROLE_LABELS[role]), role]));

function readCounts(cell: UnitRow['cell'], inName: number | null): Pick<UnitRow, 'counts' | 'fault'> {
  let fault: string | null = null;
  const count = (column: Column, whenTicked: number | null): number | null => {
    const text = cell(column);
    if (!text) return null;
    const tick = readTick(text);
    if (tick !== null) return tick ? whenTicked : 0;
    const value = readCount(text);
    if (value === null) fault ??= `${columnLabel(column)} “${text}” is not a whole number`;
    return value;
  };
  const stages = { ...NO_MODELS };
  for (const stage of STAGES) {
    const share = readShare(cell(stage));
    // A stage that is only begun is not reached, but begun painting has a stage of its own.
    if (share === 'some' && stage === 'finished') stages.painting ||= Infinity;
    if (share !== 'some') stages[stage] = share === 'all' ? Infinity : (share ?? count(stage, Infinity) ?? 0);
  }
  const counts = {
    inName,
    quantity: count('quantity', null),
    copies: count('copies', null),
    models: count('models', null),
    stages: STAGES.some((stage) => stages[stage] > 0) ? stages : null,
  };
  return { counts, fault };
}

/** Merged cells name an army once, beside its first unit. A sheet that repeats a name means its blanks. */
function filledDown(cells: readonly string[]): readonly string[] {
  if (cells.some((cell, index) => cell && cell === cells[index - 1])) return cells;
  let last = '';
  return cells.map((cell) => (last = cell || last));
}

export function readUnitRows(sheet: Sheet, columns: ColumnChoice, matcher: UnitMatcher): UnitRow[] {
  if (!columns.includes('name')) return [];
  const read = cellReader(columns);
  const notesAt = notesIndex(sheet, columns);
  const hasIds = columns.includes('catalogUnitId');
  const factionOf = memoise(findFactionIn, String);
  const roleOf = memoise((label: string) => ROLE_BY_LABEL.get(nameKey(label)), String);
  const matchOf = memoise(
    matcher.match,
    ({ name, system, faction }: UnitQuery) => `${system} ${faction?.id} ${name}`,
  );

  const armies = filledDown(sheet.rows.map((row) => read(row, 'faction')));

  return sheet.rows.flatMap((row, index): UnitRow | [] => {
    const cell = (column: Column): string => {
      const text = read(row, column);
      return hasIds || !isBlank(text) ? text : '';
    };
    const written = read(row, 'name');
    // A footnote, or a row of sums with no label.
    if (!written && row.cells.filter((text) => /\p{L}/u.test(text)).length < 2) return [];

    const { name, count } = hasIds ? { name: written, count: null } : splitCount(written);
    const army = factionOf(cell('faction') || row.heading || armies[index]);
    const chapter = factionOf(cell('subFaction'));
    const faction = chapter && (!army || chapter.parentId === army.id) ? chapter : army;
    const system = faction?.system ?? findSystem(cell('system'));
    const role = roleOf(cell('role'));
    const listed = matcher.unit(cell('catalogUnitId'));
    const isOwn = hasIds && !cell('catalogUnitId') && Boolean(faction && role);
    const named = listed || isOwn || !name ? undefined : matchOf({ name, system, faction });
    const isOtherGame = Boolean(cell('system')) && !findSystem(cell('system'));
    const match = listed
      ? { unit: listed, guessed: false }
      : named && { ...named, guessed: named.guessed || isOtherGame };
    const { counts, fault } = readCounts(cell, count);
    const notes = unguarded(row.uncut[notesAt]?.trim() ?? '').replace(/\r\n?/g, '\n');
    return {
      number: row.number,
      written,
      name,
      system,
      faction,
      role,
      match,
      isOwn,
      counts,
      notes: hasIds || !isBlank(notes) ? notes : '',
      cell,
      fault: written ? fault : 'It has no unit name',
    };
  });
}

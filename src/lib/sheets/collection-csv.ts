import { unparse } from 'papaparse';

import type { Fields } from '@contract/records/table';
import { STAGES } from '@contract/vocabulary';

import { ROLE_LABELS, STATUS_LABELS, SYSTEM_LABELS } from '@/constants/labels';
import { factionById, factionName } from '@/lib/catalogue/factions';
import { tagFacts } from '@/lib/collection/shown-unit';
import { amountText } from '@/lib/money/format-money';

import { columnLabel, type UnitColumn } from './columns';
import { writeFinishes } from './finish-list';
import { FORMULA_START } from './formula-guard';

type CsvColumn = [UnitColumn, (unit: Fields<'ownedUnit'>) => string | number | null | undefined];

const CSV_COLUMNS: CsvColumn[] = [
  ['system', ({ system }) => SYSTEM_LABELS[system]],
  ['faction', ({ factionId }) => factionName(factionId)],
  ['subFaction', ({ subFactionId }) => factionById(subFactionId)?.name],
  ['name', ({ name }) => name],
  ['customName', ({ customName }) => customName],
  ['role', ({ role }) => ROLE_LABELS[role]],
  ['copies', ({ quantity }) => quantity],
  ['models', ({ models }) => models],
  ['status', ({ status }) => STATUS_LABELS[status]],
  ...STAGES.map((stage): CsvColumn => [stage, ({ stages }) => stages[stage]]),
  ['finishes', ({ finishes }) => writeFinishes(finishes)],
  ['tags', tagFacts],
  ['effort', ({ effort }) => effort],
  ['location', ({ location }) => location],
  ['pricePaid', ({ pricePaid, currency }) => amountText(pricePaid, currency)],
  ['listPrice', ({ listPrice, currency }) => amountText(listPrice, currency)],
  ['currency', ({ currency }) => currency],
  ['acquiredOn', ({ acquiredOn }) => acquiredOn],
  ['legacy', ({ legacy }) => (legacy ? 'Yes' : 'No')],
  ['notes', ({ notes }) => notes],
  ['catalogUnitId', ({ catalogUnitId }) => catalogUnitId],
  ['boxId', ({ boxId }) => boxId],
];

/** It starts with a byte-order mark, without which Excel misreads UTF-8. */
export function collectionCsv(units: readonly Fields<'ownedUnit'>[]): string {
  const fields = CSV_COLUMNS.map(([column]) => columnLabel(column));
  const data = units.map((unit) => CSV_COLUMNS.map(([, write]) => write(unit)));
  // Some spreadsheets split at semicolons too, which could start a new cell with a formula.
  const quotes = (cell: unknown): boolean => String(cell).includes(';');
  return `\uFEFF${unparse({ fields, data }, { quotes, escapeFormulae: FORMULA_START })}\r\n`;
}

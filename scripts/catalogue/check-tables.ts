import { CURRENCIES, type GameSystem } from '@contract/vocabulary';

import { groupBy } from '@/lib/lists/group-by';

import type { Findings } from './read-tables';
import type { Located, Tables } from './schemas';

/** The checks that look at more than one cell. */
class Checker {
  readonly tables: Tables;
  private readonly findings: Findings;
  private readonly known: Record<'source' | 'faction' | 'unit' | 'box', Map<string, GameSystem | undefined>>;

  constructor(tables: Tables, findings: Findings) {
    const systems = (rows: { id: string; system: GameSystem }[]): Map<string, GameSystem> =>
      new Map(rows.map(({ id, system }) => [id, system]));
    this.tables = tables;
    this.findings = findings;
    this.known = {
      source: new Map(tables.sources.map(({ key }) => [key, undefined])),
      faction: systems(tables.factions),
      unit: systems(tables.units),
      box: systems(tables.boxes),
    };
  }

  require({ at }: Located, holds: boolean, fault: string): void {
    if (!holds) this.findings.faults.push(`${at}: ${fault}`);
  }

  wasRefused(id: string): boolean {
    return this.findings.refusedIds.has(id);
  }

  unique<R extends Located>(rows: R[], what: string, keysOf: (row: R) => string | string[]): void {
    const first = new Map<string, string>();
    for (const row of rows) {
      for (const key of [keysOf(row)].flat()) {
        this.require(row, !first.has(key), `${what} "${key}" is already at ${first.get(key)}`);
        if (!first.has(key)) first.set(key, row.at);
      }
    }
  }

  refers(row: Located, kind: keyof Checker['known'], ids: (string | null)[], system?: GameSystem): void {
    for (const id of ids) {
      if (id === null || this.wasRefused(id)) continue;
      const found = this.known[kind].get(id);
      this.require(row, this.known[kind].has(id), `there is no ${kind} "${id}"`);
      this.require(row, !system || !found || found === system, `the ${kind} "${id}" is of the other system`);
    }
  }
}

function checkRates(check: Checker): void {
  const rates = check.tables['currency-rates'];
  check.unique(rates, 'the currency', ({ code }) => code);
  for (const code of CURRENCIES) {
    const listed = check.wasRefused(code) || rates.some((rate) => rate.code === code);
    check.require({ at: 'currency-rates.csv:1' }, listed, `${code} has no rate`);
  }
  for (const rate of rates) {
    check.refers(rate, 'source', [rate.source]);
    check.require(rate, rate.date === rates[0].date, 'all rates must have one date');
  }
}

function checkFactions(check: Checker): void {
  const { factions } = check.tables;
  check.unique(factions, 'the id', ({ id }) => id);
  for (const faction of factions) {
    check.refers(faction, 'faction', [faction.parent_id, ...faction.also_fields], faction.system);
  }
}

function checkUnits(check: Checker): void {
  const { units, factions } = check.tables;
  check.unique(units, 'the id', ({ id }) => id);
  check.unique(units, 'the source id', (unit) => unit.source_ids);
  for (const unit of units) {
    const { sizes } = unit;
    const subFaction = factions.find(({ id }) => id === unit.sub_faction_id);
    check.refers(unit, 'faction', [unit.faction_id, unit.sub_faction_id], unit.system);
    check.require(
      unit,
      !subFaction || subFaction.parent_id === unit.faction_id,
      'the sub-faction belongs to another faction',
    );
    check.require(
      unit,
      sizes.every(([models], index) => index === 0 || models > sizes[index - 1][0]),
      'sizes must run from smallest to largest',
    );
    check.require(
      unit,
      unit.min_models === sizes[0][0] && unit.points === sizes[0][1] && unit.max_models === sizes.at(-1)?.[0],
      'points, min_models and max_models must agree with sizes',
    );
    check.require(
      unit,
      (unit.repeat_from === null) === (unit.repeat_sizes.length === 0),
      'repeat_from and repeat_sizes go together',
    );
  }
}

function checkBoxes(check: Checker): void {
  const { boxes, 'box-contents': contents } = check.tables;
  const linesByBox = groupBy(contents, (line) => line.box_id);
  check.unique(boxes, 'the id', ({ id }) => id);
  check.unique(boxes, 'the barcode', ({ barcodes, system }) => barcodes.map((code) => `${code} (${system})`));
  check.unique(contents, 'the line', (line) => `${line.unit_id} in ${line.box_id}`);
  for (const line of contents) check.refers(line, 'box', [line.box_id]);
  for (const box of boxes) {
    const lines = linesByBox.get(box.id) ?? [];
    const halves = new Set(lines.map(({ half }) => half));
    const isPriced = (box.list_price_usd ?? box.list_price_gbp ?? box.list_price_eur) !== null;
    check.refers(box, 'source', [...box.barcode_source, ...box.price_source, ...box.contents_source]);
    check.require(
      box,
      !isPriced || (box.price_date !== null && box.price_source.length > 0),
      'a price needs its date and source',
    );
    for (const line of lines) check.refers(line, 'unit', [line.unit_id, ...line.alt_unit_ids], box.system);
    if (check.wasRefused(box.id)) continue;
    check.require(box, lines.length > 0, 'the box has no line in box-contents.csv');
    check.require(
      box,
      lines.length === 0 || halves.size === (halves.has(null) ? 1 : 2),
      'a split box has two halves, and every line names one',
    );
  }
}

function checkRegimentOptions(check: Checker): void {
  const options = check.tables['regiment-options'];
  check.unique(options, 'the option', (row) => `${row.option} of ${row.leader_id}`);
  for (const option of options) {
    check.refers(option, 'unit', [option.leader_id, ...option.unit_ids], 'secondary');
    check.require(option, option.min <= (option.max ?? Infinity), 'min is above max');
  }
}

export function checkTables(tables: Tables, findings: Findings): void {
  const check = new Checker(tables, findings);
  check.unique(tables.sources, 'the key', ({ key }) => key);
  check.unique(tables.paints, 'the id', ({ id }) => id);
  checkRates(check);
  checkFactions(check);
  checkUnits(check);
  checkBoxes(check);
  checkRegimentOptions(check);
}

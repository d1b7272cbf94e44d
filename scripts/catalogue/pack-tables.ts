import { ROLES } from '@contract/vocabulary';

import type {
  BoxLineRow,
  BoxRow,
  FactionRow,
  PaintRow,
  RegimentOptionRow,
  SourceIdsRow,
  UnitRow,
} from '@/data/rows';
import { groupBy } from '@/lib/lists/group-by';
import { sortBy } from '@/lib/lists/sort-by';
import { foldName } from '@/lib/search/fold-name';

import type { Row, Tables } from './schemas';

/** One row a line, so that a change to the catalogue reads as a small diff. */
function tableJson(rows: unknown[]): string {
  return `{"rows":[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]}\n`;
}

/** Sorted here, so that no phone has to. It uses no collator, whose order varies between machines. */
function byName<R extends { id: string; name: string }>(rows: R[]): R[] {
  return sortBy(rows, ({ id, name }) => `${foldName(name)}\t${id}`);
}

function packFaction(row: Row<'factions'>, units: Row<'units'>[]): FactionRow {
  const own = units.filter((unit) => unit.faction_id === row.id || unit.sub_faction_id === row.id);
  const roles = ROLES.filter((role) => own.some((unit) => unit.role === role));
  return [row.id, row.system, row.name, row.alliance, row.parent_id, row.aliases, row.also_fields, roles];
}

function packUnit(row: Row<'units'>): UnitRow {
  return [
    row.id,
    row.system,
    row.faction_id,
    row.sub_faction_id,
    row.name,
    row.role,
    row.sizes,
    row.legacy,
    row.unique,
    row.can_reinforce ?? 0,
    row.keywords,
    row.aliases,
    row.repeat_from ? [row.repeat_from, row.repeat_sizes] : null,
  ];
}

/** The publisher prices in bands: boxes that share a GBP price nearly always share a USD price. */
function usualUsdPrice(band: Row<'boxes'>[]): number | null {
  const prices = groupBy(
    band.flatMap((box) => box.list_price_usd ?? []),
    (price) => price,
  );
  return [...prices.values()].sort((a, b) => b.length - a.length || a[0] - b[0])[0]?.[0] ?? null;
}

function packBoxes({ boxes, 'box-contents': contents }: Tables): BoxRow[] {
  const lines = groupBy(contents, (line) => line.box_id);
  const bands = groupBy(boxes, (box) => box.list_price_gbp);
  return byName(boxes).map((box) => {
    const { list_price_usd: usd, list_price_gbp: gbp, list_price_eur: eur } = box;
    return [
      box.id,
      box.system,
      box.name,
      box.kind,
      box.year,
      box.barcodes,
      (lines.get(box.id) ?? []).map((line): BoxLineRow => [
        line.unit_id,
        line.models,
        line.half,
        line.alt_unit_ids,
      ]),
      [usd, gbp, eur, gbp && !usd ? usualUsdPrice(bands.get(gbp) ?? []) : null],
      box.price_date,
      box.contents_source.includes('model-labelled') ? 1 : 0,
    ];
  });
}

function packOption(row: Row<'regiment-options'>): RegimentOptionRow {
  return [row.leader_id, row.label, row.min, row.max, row.keywords, row.excluded_keywords, row.unit_ids];
}

function packPaint(row: Row<'paints'>): PaintRow {
  return [row.id, row.brand, row.range, row.name, row.code, row.hex, row.discontinued];
}

function ratesJson({ 'currency-rates': rates, boxes }: Tables): string {
  const priceDates = boxes.flatMap((box) => box.price_date ?? []).sort();
  const packed = {
    date: rates[0].date,
    perUsd: Object.fromEntries(rates.map((rate) => [rate.code, rate.per_usd])),
    priceDates: { from: priceDates[0], to: priceDates.at(-1) },
  };
  return `${JSON.stringify(packed, null, 2)}\n`;
}

export function tablePath(name: string): string {
  return `src/data/generated/${name}.json`;
}

/** The text of each generated file, by its path. */
export function packTables(tables: Tables): Record<string, string> {
  return {
    [tablePath('factions')]: tableJson(byName(tables.factions).map((row) => packFaction(row, tables.units))),
    // Reading a merged record can need the rates, on the server too.
    'contract/generated/rates.json': ratesJson(tables),
    [tablePath('units')]: tableJson(byName(tables.units).map(packUnit)),
    [tablePath('boxes')]: tableJson(packBoxes(tables)),
    [tablePath('source-ids')]: tableJson(
      tables.units.map((unit): SourceIdsRow => [unit.id, unit.source_ids]),
    ),
    [tablePath('regiment-options')]: tableJson(tables['regiment-options'].map(packOption)),
    [tablePath('paints')]: tableJson(tables.paints.map(packPaint)),
  };
}

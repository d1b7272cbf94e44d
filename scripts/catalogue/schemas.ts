import { z } from 'zod';

import { CURRENCIES, ROLES, SYSTEMS } from '@contract/vocabulary';

import type { Flag, SizeRow } from '@/data/rows';
import { BOX_KINDS } from '@/data/types';
import { isEan13 } from '@/lib/catalogue/barcodes';

// One schema for each CSV file. Its keys, in order, are the file's header.

function orBlank<T>(cell: z.ZodType<T, string>): z.ZodType<T | null, string> {
  return z
    .string()
    .transform((value) => value || null)
    .pipe(cell.nullable());
}

function listOf<T>(item: z.ZodType<T, string>): z.ZodType<T[], string> {
  return z
    .string()
    .transform((value) => (value ? value.split('|') : []))
    .pipe(z.array(item));
}

const text = z.string().regex(/^\S(.*\S)?$/, 'must be text with no space at either end');
const slug = z.string().regex(/^[a-z0-9]+([.-][a-z0-9]+)*$/, 'must be a lower-case slug');
const count = z.string().regex(/^\d+$/, 'must be a whole number').transform(Number);
const positiveCount = count.refine((value) => value > 0, 'must be at least 1');
const decimal = z
  .string()
  .regex(/^\d+(\.\d+)?$/, 'must be a number such as 47.50')
  .transform(Number)
  .refine((value) => value > 0, 'must be above zero; leave an unknown price blank');
const flag = z.enum(['true', 'false']).transform((value): Flag => (value === 'true' ? 1 : 0));
const day = z.iso.date('must be a date such as 2026-04-15');
const size = z
  .string()
  .regex(/^[1-9]\d*:\d+$/, 'must be models:points pairs')
  .transform((pair): SizeRow => {
    const [models, points] = pair.split(':');
    return [Number(models), Number(points)];
  });

export const TABLE_SCHEMAS = {
  sources: z.object({
    key: slug,
    what: text,
    address: orBlank(z.url()),
    commit: orBlank(text),
    date: orBlank(text),
    licence: orBlank(text),
  }),
  'currency-rates': z.object({ code: z.enum(CURRENCIES), per_usd: decimal, date: day, source: slug }),
  factions: z.object({
    id: slug,
    system: z.enum(SYSTEMS),
    name: text,
    alliance: text,
    parent_id: orBlank(slug),
    aliases: listOf(text),
    also_fields: listOf(slug),
  }),
  units: z.object({
    id: slug,
    system: z.enum(SYSTEMS),
    faction_id: slug,
    sub_faction_id: orBlank(slug),
    name: text,
    role: z.enum(ROLES),
    points: count,
    min_models: positiveCount,
    max_models: positiveCount,
    sizes: listOf(size).refine((sizes) => sizes.length > 0, 'must hold a size'),
    legacy: flag,
    unique: flag,
    keywords: listOf(text),
    can_reinforce: orBlank(z.string().pipe(flag)),
    aliases: listOf(text),
    source_ids: listOf(text),
    source: slug,
    repeat_from: orBlank(positiveCount),
    repeat_sizes: listOf(size),
  }),
  boxes: z.object({
    id: slug,
    system: z.enum(SYSTEMS),
    name: text,
    kind: z.enum(BOX_KINDS),
    year: orBlank(count),
    product_code: orBlank(text),
    barcodes: listOf(z.string().refine(isEan13, 'must be EAN-13 codes with the right check digit')),
    list_price_usd: orBlank(decimal),
    list_price_gbp: orBlank(decimal),
    list_price_eur: orBlank(decimal),
    price_date: orBlank(day),
    barcode_source: listOf(slug),
    price_source: listOf(slug),
    contents_source: listOf(slug),
  }),
  'box-contents': z.object({
    box_id: slug,
    half: orBlank(text),
    unit_id: slug,
    models: positiveCount,
    alt_unit_ids: listOf(slug),
  }),
  'regiment-options': z.object({
    leader_id: slug,
    option: positiveCount,
    min: count,
    max: orBlank(positiveCount),
    keywords: listOf(text),
    excluded_keywords: listOf(text),
    unit_ids: listOf(slug),
    label: text,
    source: slug,
  }),
  paints: z.object({
    id: slug,
    brand: text,
    range: text,
    name: text,
    code: orBlank(text),
    hex: z.string().regex(/^#[0-9A-F]{6}$/, 'must be a colour such as #7B1E24'),
    discontinued: flag,
  }),
};

type TableName = keyof typeof TABLE_SCHEMAS;

/** Where a row is, as in `units.csv:12`. */
export interface Located {
  at: string;
}

export type Row<N extends TableName> = z.output<(typeof TABLE_SCHEMAS)[N]> & Located;
export type Tables = { [N in TableName]: Row<N>[] };

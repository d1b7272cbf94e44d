import type { Finish } from '@contract/records/collection.schema';
import { daySchema } from '@contract/records/field-schemas';

// A unit's finishes in one cell, "2 × long ago, 3 × 2026-05-01", which no spreadsheet takes for a date and rewrites.

const UNDATED = 'long ago';

export function writeFinishes(finishes: readonly Finish[]): string {
  return finishes.map(({ models, date }) => `${models} × ${date ?? UNDATED}`).join(', ');
}

export function readFinishes(cell: string): Finish[] | null {
  const parts = cell.split(', ');
  const finishes = parts.flatMap((part): Finish | [] => {
    const [, models, when] = /^([1-9]\d{0,3}) [×x] (.+)$/.exec(part) ?? [];
    if (when === UNDATED) return { date: null, models: Number(models) };
    return daySchema.safeParse(when).success ? { date: when, models: Number(models) } : [];
  });
  return finishes.length === parts.length ? finishes : null;
}

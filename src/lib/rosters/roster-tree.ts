import { z } from 'zod';

import { checkRowCount, UnreadableFileError } from '@/lib/files/unreadable';
import { tidy } from '@/lib/text/tidy';

// The tree that .ros, .rosz and New Recruit's .json share. JSON has arrays; XML wraps each in an element.

function listOf<S extends z.ZodType>(element: string, schema: S): z.ZodType<z.output<S>[]> {
  const unwrap = (value: unknown): unknown => {
    if (Array.isArray(value)) return value;
    return typeof value === 'object' && value !== null ? [Reflect.get(value, element) ?? []].flat() : [];
  };
  return z.preprocess(unwrap, z.array(schema)).default([]);
}

const text = z.coerce
  .string()
  .nullish()
  .transform((value) => tidy(value ?? ''));
const costSchema = z.object({ name: text, value: z.coerce.number().default(0) });
export type Cost = z.output<typeof costSchema>;

export interface Selection {
  name: string;
  type: string;
  entryId: string;
  number: number;
  costs: Cost[];
  profiles: { typeName: string }[];
  categories: { name: string }[];
  selections: Selection[];
}

export interface Force {
  name: string;
  catalogueName: string;
  costs: Cost[];
  selections: Selection[];
  forces: Force[];
}

const selectionSchema: z.ZodType<Selection> = z.object({
  name: text,
  type: text,
  entryId: text,
  number: z.coerce.number().min(0).default(1),
  costs: listOf('cost', costSchema),
  profiles: listOf('profile', z.object({ typeName: text })),
  categories: listOf('category', z.object({ name: text })),
  selections: listOf(
    'selection',
    z.lazy(() => selectionSchema),
  ),
});

const forceSchema: z.ZodType<Force> = z.object({
  name: text,
  catalogueName: text,
  costs: listOf('cost', costSchema),
  selections: listOf('selection', selectionSchema),
  forces: listOf(
    'force',
    z.lazy(() => forceSchema),
  ),
});

const treeSchema = z.object({
  name: text,
  gameSystemName: text,
  costs: listOf('cost', costSchema),
  costLimits: listOf('costLimit', costSchema),
  forces: listOf('force', forceSchema),
});
export type RosterTree = z.output<typeof treeSchema>;

/** Costs, profiles and the like count a fifth of a row each, which is about their share of a real roster. */
export const ENTRIES_A_ROW = 5;

function countEntries(value: unknown, counted: number = 0): number {
  if (typeof value !== 'object' || value === null) return counted;
  const entries = counted + (Array.isArray(value) ? value.length : 0);
  checkRowCount(Array.isArray(value) ? Math.max(value.length, entries / ENTRIES_A_ROW) : 0);
  return Object.values(value).reduce<number>((sum, part) => countEntries(part, sum), entries);
}

export function readTree(roster: unknown): RosterTree {
  countEntries(roster);
  const { data, error } = treeSchema.safeParse(roster);
  if (data) return data;
  throw new UnreadableFileError(
    `The roster is damaged at “${['roster', ...error.issues[0].path].join('.')}”. Export it again.`,
  );
}

import { z } from 'zod';

import { NOTE_KINDS, STASH_KINDS } from '@contract/vocabulary';

import {
  amountSchema,
  currencySchema,
  daySchema,
  idSchema,
  longTextSchema,
  momentSchema,
  nameSchema,
  shortTextSchema,
  wholeNumberSchema,
} from './field-schemas';
import { LONGEST_SESSION_MINUTES, MOST_OF_A_STASH_ITEM } from './workbench';

export const stashItemSchema = z.object({
  name: nameSchema,
  kind: z.enum(STASH_KINDS),
  qty: wholeNumberSchema(0, MOST_OF_A_STASH_ITEM),
});
export type StashItemFields = z.infer<typeof stashItemSchema>;

export const projectSchema = z.object({
  name: nameSchema,
  unitIds: z.array(idSchema),
  status: z.enum(['active', 'done']),
});
export type ProjectFields = z.infer<typeof projectSchema>;

export const sessionSchema = z.object({
  startedAt: momentSchema,
  /** Null while the timer runs. */
  endedAt: momentSchema.nullable(),
  minutes: wholeNumberSchema(0, LONGEST_SESSION_MINUTES),
  unitId: idSchema.nullable(),
  projectId: idSchema.nullable(),
  note: longTextSchema,
});
export type SessionFields = z.infer<typeof sessionSchema>;

export const repairItemSchema = z.object({ unitId: idSchema, note: longTextSchema, fixed: z.boolean() });
export type RepairItemFields = z.infer<typeof repairItemSchema>;

const checklistItemSchema = z.object({ id: idSchema, text: longTextSchema, done: z.boolean() });
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const noteSchema = z.object({
  kind: z.enum(NOTE_KINDS),
  title: nameSchema,
  body: longTextSchema,
  checklist: z.array(checklistItemSchema),
  client: shortTextSchema,
  price: amountSchema.nullable(),
  currency: currencySchema,
  dueOn: daySchema.nullable(),
  unitId: idSchema.nullable(),
  armyId: idSchema.nullable(),
  /** Delivered, played or otherwise finished with. */
  done: z.boolean(),
});
export type NoteFields = z.infer<typeof noteSchema>;

/** One joined run of a library challenge. Its progress is worked out from finishes and sessions. */
export const challengeSchema = z.object({
  libraryId: idSchema,
  title: nameSchema,
  /** With its year, such as "2027-spring". */
  season: nameSchema,
  deadline: momentSchema,
  target: z.int().min(1),
  free: z.boolean(),
});
export type ChallengeFields = z.infer<typeof challengeSchema>;

import { z } from 'zod';

import { daySchema, momentSchema, monthSchema } from '@contract/records/field-schemas';

import { nextPageSchema, pageQuerySchema } from './params.schema';
import { personSchema } from './shown.schema';

const feedTypeSchema = z.enum(['finish', 'army', 'challenge']);
export type FeedType = z.infer<typeof feedTypeSchema>;

export const monthParamsSchema = z.object({ month: monthSchema });

/** `GET /feed`. */
export const feedQuerySchema = pageQuerySchema.extend({
  month: monthSchema.optional().describe("The user's current month, if left out."),
});

const feedEventSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    displayName: z.string(),
    type: feedTypeSchema,
    refId: z.string().describe('The day of a finish, or the id of an army or a challenge.'),
    at: momentSchema,
    day: daySchema.describe("In the painter's time zone."),
    amount: z.int().describe("The models finished, the army's models, or the challenge's target."),
    names: z.array(z.string()).describe("The day's largest units, the army, or the challenge."),
    unnamed: z.int().describe('How many more units there were.'),
  })
  .meta({ id: 'FeedEvent' });
export type FeedEvent = z.infer<typeof feedEventSchema>;

export const feedPageSchema = z.object({
  events: z.array(feedEventSchema),
  totals: z.record(feedTypeSchema, z.int()).describe("The month's models, armies and challenges."),
  next: nextPageSchema,
});
export type FeedPage = z.infer<typeof feedPageSchema>;

/** Best first. Equal scores share a rank. */
export const leaderboardSchema = z.array(personSchema.extend({ rank: z.int(), score: z.int() }));
export type Leaderboard = z.infer<typeof leaderboardSchema>;

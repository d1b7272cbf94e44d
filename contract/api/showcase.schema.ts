import { z } from 'zod';

import { momentSchema, shortTextSchema } from '@contract/records/field-schemas';

import { nextPageSchema, pageQuerySchema, recordIdSchema, uuidParamsSchema } from './params.schema';
import { uploadedPhotoSchema } from './photos.schema';
import { friendUnitSchema, personSchema } from './shown.schema';

export const AUDIENCES = ['friends', 'community'] as const;
export type Audience = (typeof AUDIENCES)[number];

export const REPORT_REASONS = ['offensive', 'stolen', 'spam', 'personal'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** `GET /friends/:id/showcase`. */
export const postsQuerySchema = pageQuerySchema.extend({
  posts: z
    .enum(['shown', 'hidden'])
    .default('shown')
    .describe('`hidden` lists those that the user hid and did not report.'),
});
export type PostsQuery = z.infer<typeof postsQuerySchema>;

/** `GET /showcase`. */
export const wallQuerySchema = postsQuerySchema.extend({ wall: z.enum(AUDIENCES).default('friends') });

export const postPhotoParamsSchema = uuidParamsSchema.extend({ photoId: recordIdSchema });

/** `PUT /units/:id/showcase`. */
export const postChoiceSchema = z.object({ audience: z.enum(AUDIENCES), caption: shortTextSchema });
export type PostChoice = z.infer<typeof postChoiceSchema>;

/** How one of the user's own units stands. */
export const ownPostSchema = z.object({
  audience: z.enum(AUDIENCES).nullable().describe('Null while it is not shown.'),
  caption: z.string(),
  removed: z.boolean().describe('The operator took it down.'),
});
export type OwnPost = z.infer<typeof ownPostSchema>;

/** `POST /showcase/:id/report`. */
export const reportSchema = z.object({ reason: z.enum(REPORT_REASONS) });

const postSchema = z
  .object({
    id: z.uuid(),
    owner: personSchema,
    unit: friendUnitSchema.pick({
      id: true,
      name: true,
      customName: true,
      factionId: true,
      subFactionId: true,
    }),
    caption: z.string(),
    at: momentSchema,
    photos: z.array(uploadedPhotoSchema),
  })
  .meta({ id: 'ShowcasePost' });
export type ShowcasePost = z.infer<typeof postSchema>;

export const wallPageSchema = z.object({ posts: z.array(postSchema), next: nextPageSchema });
export type WallPage = z.infer<typeof wallPageSchema>;

import { z } from 'zod';

import { currencySchema, momentSchema } from '@contract/records/field-schemas';
import { TIERS } from '@contract/tiers';

import { FRIEND_CODE_LENGTH } from './codes';
import { TIER_SOURCES } from './offers';
import { VENDORS } from './vendors';

const DISPLAY_NAME_LENGTH = 40;
/** Not a space, a zero-width character or a filler. */
const VISIBLE_CHARACTER = /[^\s\u00ad\u115f\u1160\u200b-\u200f\u2060-\u2064\u2800\u3164\uffa0]/;
/** Others read the name inside sentences, which a line break or a change of direction would garble. */
const ONE_PLAIN_LINE = /^[^\u0000-\u001f\u007f-\u009f\u2028-\u202e\u2066-\u2069]*$/;

const displayNameSchema = z
  .string()
  .trim()
  .regex(VISIBLE_CHARACTER, 'Enter a name')
  .max(DISPLAY_NAME_LENGTH, `Use at most ${DISPLAY_NAME_LENGTH} characters`)
  .regex(ONE_PLAIN_LINE, 'Keep the name to one line of text');

/** The answer to `GET /account`, `PATCH /account` and `POST /receipts`. */
export const userSchema = z
  .object({
    id: z.uuid(),
    authProvider: z.enum(VENDORS),
    tier: z.enum(TIERS),
    tierSource: z.enum(TIER_SOURCES).nullable(),
    tierExpiresAt: momentSchema.nullable().describe('When a subscription ends unless it renews.'),
    friendCode: z.string().length(FRIEND_CODE_LENGTH),
    displayName: z.string(),
    currency: currencySchema,
    includeLegacyInStats: z.boolean(),
    createdAt: momentSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const accountPatchSchema = z.object({ displayName: displayNameSchema });
export type AccountPatch = z.infer<typeof accountPatchSchema>;

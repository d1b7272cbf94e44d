import { z } from 'zod';

import { keysOf } from '@contract/keys-of';
import { FEATURES, LIMITS } from '@contract/tiers';

import { ERROR_STATUS } from './errors';

export const refusalSchema = z.union([
  z.object({ limit: z.enum(keysOf(LIMITS)) }),
  z.object({ feature: z.enum(keysOf(FEATURES)) }),
]);

export const errorBodySchema = z
  .object({
    code: z.enum(keysOf(ERROR_STATUS)),
    message: z.string().describe('Fit to show to the user.'),
    refusal: refusalSchema.optional(),
  })
  .meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorBodySchema>;

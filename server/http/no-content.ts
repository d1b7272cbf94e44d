import { z } from 'zod';

/** The `response` of a route that answers with `reply.status(204).send(null)`. */
export const NO_CONTENT = { 204: z.null().describe('Done.') };

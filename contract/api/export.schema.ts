import { z } from 'zod';

import { RECORD_TYPES } from '@contract/records/table';

/** `POST /export`. */
export const exportRequestSchema = z.object({
  types: z.array(z.enum(RECORD_TYPES)).min(1, 'Choose at least one record type').max(RECORD_TYPES.length),
});
export type ExportRequest = z.infer<typeof exportRequestSchema>;

/** One array for each chosen type, under its plural, and nothing else. */
export const exportedSchema = z.record(z.string(), z.array(z.looseObject({ id: z.string() })));
export type Exported = z.infer<typeof exportedSchema>;

import { z } from 'zod';

import { colourSchema, currencySchema, idSchema, shortTextSchema } from './field-schemas';

/** The preferences that follow a user from device to device. */
export const settingsSchema = z.object({
  currency: currencySchema,
  includeLegacyInStats: z.boolean(),
  showLegacyInCatalogue: z.boolean(),
  /** An IANA name, so that a month ends at the same moment in the app and on the server. */
  timeZone: shortTextSchema.refine(isTimeZone, 'Unknown time zone').nullable(),
  /** Each id is a faction's. */
  factionColours: z.array(z.object({ id: idSchema, colourHex: colourSchema })),
});
export type SettingsFields = z.infer<typeof settingsSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

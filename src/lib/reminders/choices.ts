import { z } from 'zod';

export const REMINDER_KINDS = ['budget', 'deadline', 'nudge'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const reminderChoicesSchema = z.object({
  kinds: z.array(z.enum(REMINDER_KINDS)),
  /** HH:mm. */
  time: z.iso.time({ precision: -1 }),
  /** The nudge's day, from 0 for Sunday. */
  weekday: z.int().min(0).max(6),
  /** Nothing is owed from before this moment. */
  changedAt: z.number(),
});
export type ReminderChoices = z.infer<typeof reminderChoicesSchema>;

export const NO_REMINDERS: ReminderChoices = { kinds: [], time: '18:00', weekday: 0, changedAt: 0 };

import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { daySchema } from '@contract/records/field-schemas';
import type { Fields } from '@contract/records/table';
import { LONGEST_SESSION_MINUTES } from '@contract/records/workbench';
import { sessionSchema } from '@contract/records/workbench.schema';
import { type StageCounts, STAGES } from '@contract/vocabulary';

import { dayOf } from '@/lib/dates/days';
import { momentAt, timeOf } from '@/lib/dates/wall-clock';
import { optionalWholeNumberField } from '@/lib/forms/whole-number-field';

import { formatMinutes } from './durations';

/** What a session was spent on: a unit, a project or neither. */
export type Subject = Pick<Fields<'session'>, 'unitId' | 'projectId'>;
export const NO_SUBJECT: Subject = { unitId: null, projectId: null };

export type SessionDraft = Omit<Fields<'session'>, 'endedAt'>;

export interface SessionLog extends SessionDraft {
  /** How many of the subject's models go on from each stage. */
  advances: Partial<StageCounts>;
}

// A number pad has no colon, so 19.30 and 1930 are read too.
const TIME = /^([01]?\d|2[0-3])[:.,]?([0-5]\d)$/;

const fieldsSchema = z.object({
  day: daySchema,
  time: z
    .string()
    .trim()
    .regex(TIME, 'Enter a time such as 19:30')
    .overwrite((text) => text.replace(TIME, '$1:$2').padStart(5, '0')),
  hours: optionalWholeNumberField(0, LONGEST_SESSION_MINUTES / 60),
  minutes: optionalWholeNumberField(0, LONGEST_SESSION_MINUTES),
  subject: sessionSchema.pick({ unitId: true, projectId: true }),
  note: sessionSchema.shape.note,
  advances: z.partialRecord(z.enum(STAGES), z.int().min(0)),
});
export type SessionValues = z.input<typeof fieldsSchema>;

export function sessionValues(
  { startedAt, minutes, unitId, projectId, note }: SessionDraft,
  timeZone: string | null,
): SessionValues {
  return {
    day: dayOf(startedAt, timeZone),
    time: timeOf(startedAt, timeZone),
    hours: String(Math.floor(minutes / 60)),
    minutes: String(minutes % 60),
    subject: { unitId, projectId },
    note,
    advances: {},
  };
}

/** A timer's length is rounded, so it may end within the next minute. */
function endsAfter(start: number, minutes: number, now: number): boolean {
  return start + (minutes - 1) * millisecondsInMinute > now;
}

/** It keeps its seconds and its side of an hour that the clocks repeat, or moves back to fit a longer session. */
function untouchedStart(start: number, minutes: number, now: number): number {
  return endsAfter(start, minutes, now) ? now - minutes * millisecondsInMinute : start;
}

function faultOf(start: number, minutes: number, now: number): { field: string; message: string } | null {
  if (minutes < 1) return { field: 'minutes', message: 'Enter at least a minute' };
  if (minutes > LONGEST_SESSION_MINUTES) {
    return { field: 'hours', message: `A session lasts at most ${formatMinutes(LONGEST_SESSION_MINUTES)}` };
  }
  return endsAfter(start, minutes, now)
    ? { field: 'time', message: 'It would end in the future. Start it earlier' }
    : null;
}

/** Reads the form that was opened on `held`. */
export function sessionFormSchema(
  held: SessionDraft,
  timeZone: string | null,
  clock: () => number,
): z.ZodType<SessionLog, SessionValues> {
  const opened = sessionValues(held, timeZone);
  const heldStart = Date.parse(held.startedAt);
  return fieldsSchema.transform(({ day, time, subject, note, advances, ...length }, context) => {
    const now = Math.max(clock(), heldStart);
    const minutes = (length.hours ?? 0) * 60 + (length.minutes ?? 0);
    const sameStart = day === opened.day && time === opened.time;
    const start = sameStart ? untouchedStart(heldStart, minutes, now) : momentAt(day, time, timeZone);
    const fault = faultOf(start, minutes, now);
    if (fault) context.addIssue({ code: 'custom', path: [fault.field], message: fault.message });
    return { startedAt: new Date(start).toISOString(), minutes, ...subject, note, advances };
  });
}

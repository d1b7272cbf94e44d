import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { dayOf } from '@/lib/dates/days';
import { wallClock } from '@/lib/dates/wall-clock';
import { sumBy } from '@/lib/lists/sum-by';
import { byMonth } from '@/lib/stats/pace';

import { formatElapsed, formatHours, formatMinutes } from './durations';
import { currentStreak, longestStreak, minutesByDay } from './painting-time';
import { NO_SUBJECT, sessionFormSchema, sessionValues } from './session-form';

const LONDON = 'Europe/London';
const days = (startedAt: string, minutes: number, zone: string) =>
  Object.fromEntries(minutesByDay([{ startedAt, minutes }], zone));

describe('painting time', () => {
  test("splits at the user's own midnight and month's end", () => {
    const session = { startedAt: '2027-01-31T23:20:00Z', minutes: 100 };
    expect([...byMonth(minutesByDay([session], LONDON))]).toEqual([
      ['2027-01', 40],
      ['2027-02', 60],
    ]);
    expect(days(session.startedAt, 100, 'America/New_York')).toEqual({ '2027-01-31': 100 });
    expect(days('2027-01-31T23:00:00Z', 60, LONDON)).toEqual({ '2027-01-31': 60 });
  });

  test('gives a day 23 or 25 hours when the clocks change', () => {
    expect(days('2027-03-27T23:00:00Z', 25 * 60, LONDON)).toEqual({
      '2027-03-27': 60,
      '2027-03-28': 23 * 60,
      '2027-03-29': 60,
    });
    expect(days('2027-10-30T23:00:00Z', 26 * 60, LONDON)).toEqual({
      '2027-10-31': 25 * 60,
      '2027-11-01': 60,
    });
  });

  test('loses no minute, and agrees with the calendar, in any time zone', () => {
    const moments = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) });
    const zones = fc.constantFrom(LONDON, 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu', null);
    fc.assert(
      fc.property(moments, fc.integer({ min: 1, max: 2880 }), zones, (start, minutes, zone) => {
        const byDay = minutesByDay([{ startedAt: new Date(start).toISOString(), minutes }], zone);
        expect(sumBy(byDay.values(), Number)).toBe(minutes);
        expect(wallClock(zone)(start).slice(0, 10)).toBe(dayOf(start, zone));
      }),
      { seed: 5, numRuns: 500 },
    );
  });

  test('keeps a streak until a whole day has been missed', () => {
    const byDay = new Map(['02-27', '02-28', '03-01', '03-04', '03-05'].map((day) => [`2027-${day}`, 30]));
    expect(['05', '06', '07'].map((day) => currentStreak(byDay, `2027-03-${day}`))).toEqual([2, 2, 0]);
    expect(longestStreak(byDay)).toBe(3);
  });

  test('reads as people say it', () => {
    expect([45, 120, 65].map(formatMinutes)).toEqual(['45 min', '2 h', '1 h 5 min']);
    expect([45, 750].map(formatHours)).toEqual(['45 min', '12.5 h']);
    expect([-5000, 247_900, 3_847_000].map(formatElapsed)).toEqual(['00:00', '04:07', '1:04:07']);
  });
});

describe('the session form', () => {
  // The second 01:30 of the night on which the clocks go back.
  const held = { ...NO_SUBJECT, startedAt: '2027-10-31T01:30:20.000Z', minutes: 75, note: '' };
  const read = (typed: object) =>
    sessionFormSchema(held, LONDON, () => Date.parse('2027-10-31T12:00:00Z')).safeParse({
      ...sessionValues(held, LONDON),
      ...typed,
    });

  test('keeps a start that was not touched', () => {
    expect(read({ hours: '', minutes: '90' }).data).toEqual({ ...held, minutes: 90, advances: {} });
  });

  test('moves that start back when a longer session would end in the future', () => {
    expect(read({ hours: '11', minutes: '0' }).data?.startedAt).toBe('2027-10-31T01:00:00.000Z');
  });

  test.each(['9:05', '09.05', '905', ' 0905 '])('reads %j as a local time', (time) => {
    expect(read({ day: '2027-07-01', time }).data?.startedAt).toBe('2027-07-01T08:05:00.000Z');
  });

  test.each([
    [{ time: '24:00' }, 'time', 'Enter a time such as 19:30'],
    [{ time: '11:30' }, 'time', 'It would end in the future. Start it earlier'],
    [{ hours: '0', minutes: '' }, 'minutes', 'Enter at least a minute'],
    [{ hours: '48', minutes: '1' }, 'hours', 'A session lasts at most 48 h'],
  ])('refuses %j', (typed, field, message) => {
    expect(read(typed).error?.issues).toMatchObject([{ path: [field], message }]);
  });
});

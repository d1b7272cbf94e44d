import { expect, it } from 'vitest';

import { galleryOf, projectPhotos, timelineOf } from './albums';
import { exifMoment } from './picked';
import { fitWithin } from './picture';

const photo = (id, parentType, parentId, takenAt = '2026-05-01T12:00:00Z') => ({
  id,
  parentType,
  parentId,
  takenAt,
});
const ids = (photos) => photos.map(({ id }) => id);

it.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [800, 600, 800, 600],
  [9000, 1, 1600, 1],
])('fits %i × %i into %i × %i', (width, height, ...fitted) => {
  expect(Object.values(fitWithin({ width, height }, 1600))).toEqual(fitted);
});

it("reads a camera's date, and ignores a blank one", () => {
  expect(exifMoment('2026:05:01 14:30:00')).toBe(new Date(2026, 4, 1, 14, 30).getTime());
  expect(['0000:00:00 00:00:00', '', undefined].map(exifMoment)).toEqual([undefined, undefined, undefined]);
});

it("dates a project's photos and its sessions' in the user's time zone", () => {
  const photos = projectPhotos(
    [
      photo('varnished', 'session', 'sitting', '2026-06-03T10:00:00Z'),
      photo('primed', 'project', 'batch', '2026-05-31T10:00:00Z'),
      photo('based', 'project', 'batch', '2026-05-31T20:00:00Z'),
      photo('unrelated', 'session', 'other'),
    ],
    'batch',
    [{ id: 'sitting' }],
  );
  const days = (zone) =>
    timelineOf(photos, zone).map((day) => `${day.day} day ${day.dayNumber}: ${ids(day.photos)}`);
  expect(days('Europe/London')).toEqual(['2026-06-03 day 4: varnished', '2026-05-31 day 1: primed,based']);
  expect(days('Asia/Tokyo')).toEqual([
    '2026-06-03 day 4: varnished',
    '2026-06-01 day 2: based',
    '2026-05-31 day 1: primed',
  ]);
});

it('hangs finished units in the gallery, the latest first, each behind its newest unit photo', () => {
  const unit = (id, status, date) => ({ id, status, finishes: [{ date, models: 1 }] });
  const gallery = galleryOf(
    [
      unit('new', 'finished', '2026-06-01'),
      unit('undated', 'finished', null),
      unit('half', 'painting', '2026-07-01'),
    ],
    [
      photo('first', 'unit', 'new'),
      photo('second', 'unit', 'new', '2026-05-02T12:00:00Z'),
      photo('receipt', 'documentation', 'new', '2026-09-01T12:00:00Z'),
      photo('proof', 'documentation', 'undated'),
      photo('wip', 'unit', 'half'),
    ],
  );
  expect(gallery.map(({ unit, photos }) => [unit.id, ...ids(photos)])).toEqual([
    ['new', 'second', 'first'],
    ['undated', 'proof'],
  ]);
});

import type { Saved } from '@contract/records/table';
import { finishedAt } from '@contract/records/unit-progress';
import type { PhotoParent } from '@contract/vocabulary';

import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { dayOf } from '@/lib/dates/days';
import { daysBetween } from '@/lib/dates/wall-clock';
import { groupBy } from '@/lib/lists/group-by';
import { sortBy } from '@/lib/lists/sort-by';

export type Photo = Saved<'photo'>;

/** All that the screens read of a photo. */
export interface ShownPhoto
  extends Pick<Photo, 'id' | 'width' | 'height'>, Partial<Pick<Photo, 'takenAt' | 'caption'>> {
  /** Where the API serves someone else's photo. The user's own have none. */
  url?: string;
}

export interface TimelineDay {
  day: string;
  /** 1 on the day of the first photo. */
  dayNumber: number;
  photos: Photo[];
}

export interface Exhibit {
  unit: OwnedUnit;
  /** The cover first. */
  photos: Photo[];
}

/** A photo taken to be looked at beats one taken for the insurer. */
const COVER_KINDS = ['unit', 'showcase', 'documentation'] as const;

function oldestFirst(photos: readonly Photo[]): Photo[] {
  return sortBy(photos, ({ takenAt }) => Date.parse(takenAt));
}

export function albumOf(photos: readonly Photo[], kind: PhotoParent): Photo[] {
  return oldestFirst(photos.filter(({ parentType }) => parentType === kind));
}

/** One unit's photos, the best to show it by first. */
export function coverFirst(photos: readonly Photo[]): Photo[] {
  return COVER_KINDS.flatMap((kind) => albumOf(photos, kind).reverse());
}

/** A project's own photos and those of its sessions, oldest first. */
export function projectPhotos(
  photos: readonly Photo[],
  projectId: string,
  sessions: readonly { id: string }[],
): Photo[] {
  const sessionIds = new Set(sessions.map(({ id }) => id));
  return oldestFirst(
    photos.filter(({ parentType, parentId }) =>
      parentType === 'project'
        ? parentId === projectId
        : parentType === 'session' && sessionIds.has(parentId),
    ),
  );
}

/** The latest day first. */
export function timelineOf(photos: readonly Photo[], timeZone: string | null): TimelineDay[] {
  const days = [...groupBy(oldestFirst(photos), ({ takenAt }) => dayOf(takenAt, timeZone))];
  return days
    .map(([day, taken]) => ({ day, dayNumber: daysBetween(days[0][0], day) + 1, photos: taken }))
    .reverse();
}

/** Documentation may be a receipt, so it hangs only where there is nothing else. */
function onShow(photos: readonly Photo[]): Photo[] {
  const shown = photos.filter(({ parentType }) => parentType !== 'documentation');
  return coverFirst(shown.length > 0 ? shown : photos);
}

/** Every finished unit with its photos, the latest finish first. */
export function galleryOf(units: readonly OwnedUnit[], photos: readonly Photo[]): Exhibit[] {
  const byParent = groupBy(photos, ({ parentId }) => parentId);
  const finished = units.filter(({ status }) => status === 'finished');
  return sortBy(finished, (unit) => finishedAt(unit) ?? '')
    .reverse()
    .map((unit) => ({ unit, photos: onShow(byParent.get(unit.id) ?? []) }));
}

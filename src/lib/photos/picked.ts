import { checkSize, UnreadableFileError } from '@/lib/files/unreadable';

import { type Dimensions, hasTooManyPixels, TOO_MANY_PIXELS } from './picture';

/** A file from the camera or the photo library, before anything has decoded it. A size that is unknown is 0. */
export interface PickedPhoto extends Dimensions {
  uri: string;
  bytes: number;
  /** In epoch milliseconds, where the file says. */
  takenAt: number | undefined;
}

export function checkPicked(picked: PickedPhoto): void {
  checkSize(picked.bytes, 'photoBytes');
  if (hasTooManyPixels(picked)) throw new UnreadableFileError(TOO_MANY_PIXELS);
}

/** EXIF writes "2027:01:09 14:30:00" with no zone, so it is read in the device's. */
export function exifMoment(written: unknown): number | undefined {
  const [, year, month, day, time] = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(String(written)) ?? [];
  const moment = time ? Date.parse(`${year}-${month}-${day}T${time}`) : NaN;
  return moment > 0 ? moment : undefined;
}

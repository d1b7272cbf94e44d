import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { decodeText } from '@/lib/files/decode-text';
import type { Pieces, ReadableFile } from '@/lib/files/file';
import { parseJson } from '@/lib/files/parse-json';
import { checkSize } from '@/lib/files/unreadable';
import { readZipDirectory } from '@/lib/files/zip-directory';

import { type Backup, readBackup } from './format';

export const RECORDS_ENTRY = 'sprueborn-backup.json';

// What a zip holds without its 64-bit extensions, less room for the directory.
const LARGEST_ARCHIVE = 4_200_000_000;

/** Each picture by its photo's id, to be read when it is needed. */
export type Pictures = ReadonlyMap<string, () => Promise<Uint8Array>>;

function entryOf(photoId: string): string {
  return `photos/${encodeURIComponent(photoId)}.jpg`;
}

export function photoIdsOf({ records }: Backup): string[] {
  return records.filter(({ type }) => type === 'photo').map(({ id }) => id);
}

/** One picture is in memory at a time. A photo whose picture cannot be had keeps its record. */
export function photoArchive(
  records: Uint8Array,
  photoIds: readonly string[],
  readPicture: (photoId: string) => Promise<Uint8Array | null>,
): Pieces {
  return async (write) => {
    // fflate swallows what its callback throws, so pieces are written from here.
    const ready: (Uint8Array | Error)[] = [];
    const zip = new Zip((error, piece) => ready.push(error ?? piece));
    let size = 0;
    const flush = (): void => {
      for (const piece of ready.splice(0)) {
        if (piece instanceof Error) throw piece;
        size += piece.length;
        if (size > LARGEST_ARCHIVE)
          throw new Error('These photos come to more than the 4 GB that one backup holds.');
        write(piece);
      }
    };
    const add = (entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array): void => {
      zip.add(entry);
      entry.push(bytes, true);
      flush();
    };

    add(new ZipDeflate(RECORDS_ENTRY, { level: 3 }), records);
    for (const id of photoIds) {
      const picture = await readPicture(id);
      if (picture) add(new ZipPassThrough(entryOf(id)), picture);
    }
    zip.end();
    flush();
  };
}

/** Null if the zip is not a backup. One that was unpacked and zipped again, inside a folder, is read too. */
export async function readPhotoArchive(
  file: ReadableFile,
): Promise<{ backup: Backup; pictures: Pictures } | null> {
  const entries = await readZipDirectory(file);
  const records = entries.find(({ name }) => `/${name}`.endsWith(`/${RECORDS_ENTRY}`));
  if (!records) return null;
  checkSize(records.size, 'backupJsonBytes');
  const backup = readBackup(parseJson(decodeText(await records.read())));

  const folder = records.name.slice(0, -RECORDS_ENTRY.length);
  const byName = new Map(entries.map((entry) => [entry.name, entry]));
  const pictures = new Map<string, () => Promise<Uint8Array>>();
  for (const id of photoIdsOf(backup)) {
    const entry = byName.get(folder + entryOf(id));
    if (!entry) continue;
    checkSize(entry.size, 'photoBytes');
    pictures.set(id, entry.read);
  }
  return { backup, pictures };
}

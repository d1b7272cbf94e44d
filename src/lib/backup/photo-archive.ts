import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { PictureSize } from '@contract/api/photos';

import { decodeText } from '@/lib/files/decode-text';
import type { Pieces, ReadableFile } from '@/lib/files/file';
import { parseJson } from '@/lib/files/parse-json';
import { checkSize } from '@/lib/files/unreadable';
import { readZipDirectory } from '@/lib/files/zip-directory';

import { type Backup, readBackup } from './format';

export const RECORDS_ENTRY = 'sprueborn-backup.json';

// What a zip holds without its 64-bit extensions, less room for the directory.
const LARGEST_ARCHIVE = 4_200_000_000;

const FOLDERS: Record<PictureSize, string> = { full: 'photos', thumbnail: 'thumbnails' };

type ReadBytes = () => Promise<Uint8Array>;

/** Each photo's pictures by its id, to be read when they are needed. */
export type Pictures = ReadonlyMap<string, { full: ReadBytes; thumbnail?: ReadBytes }>;

/** Both give null where the bytes cannot be had. */
export interface PictureSource {
  read(photoId: string): Promise<Uint8Array | null>;
  /** A thumbnail that travels with its photo spares the next device making it again. */
  readHeldThumbnail?(photoId: string): Promise<Uint8Array | null>;
}

function entryOf(photoId: string, size: PictureSize): string {
  return `${FOLDERS[size]}/${encodeURIComponent(photoId)}.jpg`;
}

export function photoIdsOf({ records }: Backup): string[] {
  return records.filter(({ type }) => type === 'photo').map(({ id }) => id);
}

/** One picture is in memory at a time. A photo whose picture cannot be had keeps its record. */
export function photoArchive(
  records: Uint8Array,
  photoIds: readonly string[],
  source: PictureSource,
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
      const picture = await source.read(id);
      if (!picture) continue;
      add(new ZipPassThrough(entryOf(id, 'full')), picture);
      const thumbnail = await source.readHeldThumbnail?.(id);
      if (thumbnail) add(new ZipPassThrough(entryOf(id, 'thumbnail')), thumbnail);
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
  const readerOf = (id: string, size: PictureSize): ReadBytes | undefined => {
    const entry = byName.get(folder + entryOf(id, size));
    checkSize(entry?.size ?? 0, 'photoBytes');
    return entry?.read;
  };
  const pictures: Pictures = new Map(
    photoIdsOf(backup).flatMap((id) => {
      const full = readerOf(id, 'full');
      return full ? [[id, { full, thumbnail: readerOf(id, 'thumbnail') }]] : [];
    }),
  );
  return { backup, pictures };
}

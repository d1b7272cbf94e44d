import { inflateSync, ZipPassThrough } from 'fflate';

import { INPUT_LIMITS } from '@contract/input-limits';

import { decodeLeniently } from './decode-text';
import type { ReadableFile } from './file';
import { orUnreadable, UnreadableFileError } from './unreadable';
import { DAMAGED_ZIP } from './unzip';

// fflate reads an archive whole, or as a stream that ends an entry at any four bytes that look like a header,
// which a gigabyte of photos is likely to hold. So photos are found through the directory, and read singly.

export interface ZipEntry {
  name: string;
  /** Unpacked. */
  size: number;
  read(): Promise<Uint8Array>;
}

const END_SIGNATURE = 0x06054b50;
const END_LENGTH = 22;
const LONGEST_COMMENT = 0xffff;
const DIRECTORY_ENTRY_LENGTH = 46;
const LOCAL_HEADER_LENGTH = 30;

function fieldsOf(
  bytes: Uint8Array,
  start: number = 0,
): { short(at: number): number; long(at: number): number } {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    short: (at) => orUnreadable(DAMAGED_ZIP, () => view.getUint16(start + at, true)),
    long: (at) => orUnreadable(DAMAGED_ZIP, () => view.getUint32(start + at, true)),
  };
}

function checksumOf(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

function entryAt(file: ReadableFile, directory: Uint8Array, start: number): ZipEntry {
  const { short, long } = fieldsOf(directory, start);
  const [isStored, checksum, packedSize, size, offset] = [
    short(10) === 0,
    long(16),
    long(20),
    long(24),
    long(42),
  ];
  const nameAt = start + DIRECTORY_ENTRY_LENGTH;
  return {
    name: decodeLeniently(directory.subarray(nameAt, nameAt + short(28))),
    size,
    async read() {
      // Deflate barely grows anything, so this bounds the read by the size that the caller has checked.
      if (packedSize > 2 * size + 64) throw new UnreadableFileError(DAMAGED_ZIP);
      const local = fieldsOf(await file.read(offset, offset + LOCAL_HEADER_LENGTH));
      const dataAt = offset + LOCAL_HEADER_LENGTH + local.short(26) + local.short(28);
      const packed = await file.read(dataAt, dataAt + packedSize);
      const bytes = isStored
        ? packed
        : orUnreadable(DAMAGED_ZIP, () => inflateSync(packed, { out: new Uint8Array(size) }));
      if (checksumOf(bytes) !== checksum) throw new UnreadableFileError(DAMAGED_ZIP);
      return bytes;
    },
  };
}

/** Reads only the end of the file. */
export async function readZipDirectory(file: ReadableFile): Promise<ZipEntry[]> {
  const tail = await file.read(Math.max(0, file.size - END_LENGTH - LONGEST_COMMENT), file.size);
  const { long } = fieldsOf(tail);
  let endAt = tail.length - END_LENGTH;
  while (endAt >= 0 && long(endAt) !== END_SIGNATURE) endAt--;
  if (endAt < 0) throw new UnreadableFileError(DAMAGED_ZIP);

  const offset = long(endAt + 16);
  const directory = await file.read(offset, offset + Math.min(long(endAt + 12), INPUT_LIMITS.importBytes));
  const entries: ZipEntry[] = [];
  for (let at = 0; at < directory.length;) {
    entries.push(entryAt(file, directory, at));
    const { short } = fieldsOf(directory, at);
    at += DIRECTORY_ENTRY_LENGTH + short(28) + short(30) + short(32);
  }
  return entries;
}

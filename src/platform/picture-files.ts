import { Directory, File, Paths } from 'expo-file-system';

import { PICTURE_SIZES, type PictureSize } from '@contract/api/photos';

import type { PictureFiles, PictureKey } from './picture-store';

const EXTENSION = '.jpg';
/** An id can come from a backup, and must not name a path. */
const PLAIN_ID = /^[\w-]+$/;

function folderOf(space: string, ...size: PictureSize[]): Directory {
  return new Directory(Paths.document, 'photos', space, ...size);
}

function fileOf({ space, id, size }: PictureKey): File {
  if (!PLAIN_ID.test(id)) throw new Error('This photo has an id that cannot name a file.');
  return new File(folderOf(space, size), id + EXTENSION);
}

function held(key: PictureKey): File | null {
  const file = PLAIN_ID.test(key.id) ? fileOf(key) : null;
  return file?.exists ? file : null;
}

/** Fills a file beside the picture's and renames it, so that a kill cannot leave half a picture. */
async function place(key: PictureKey, fill: (partial: File) => void | Promise<void>): Promise<void> {
  const file = fileOf(key);
  const partial = new File(`${file.uri}.partial`);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await fill(partial);
  partial.moveSync(file, { overwrite: true });
}

export const pictureFiles: PictureFiles = {
  write: (key, bytes) => place(key, (partial) => partial.write(bytes)),
  read: async (key) => held(key)?.bytes() ?? null,
  uriOf: async (key) => held(key)?.uri ?? null,
  remove: async (key) => held(key)?.delete(),

  async formPart(key) {
    const file = held(key);
    // React Native streams a part like this from its file, though the DOM's types know only Blob.
    return file && ({ uri: file.uri, name: file.name, type: 'image/jpeg' } as unknown as Blob);
  },

  async list(space, size) {
    const folder = folderOf(space, size);
    const names = folder.exists ? folder.list().map(({ name }) => name) : [];
    return names.filter((name) => name.endsWith(EXTENSION)).map((name) => name.slice(0, -EXTENSION.length));
  },

  async copy(from, to) {
    for (const size of PICTURE_SIZES) {
      for (const id of await pictureFiles.list(from, size)) {
        const source = fileOf({ space: from, id, size });
        await place({ space: to, id, size }, (partial) => source.copy(partial, { overwrite: true }));
      }
    }
  },

  async erase(space) {
    const folder = folderOf(space);
    if (folder.exists) folder.delete();
  },
};

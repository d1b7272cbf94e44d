import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

import { PICTURE_SIZES, type PictureSize } from '@contract/api/photos';

import type { Context } from '../context';
import { sha256 } from '../secrets';

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/** A device chooses the id, so only its hash goes into a path. */
function nameOf(id: string, size: PictureSize): string {
  return `${sha256(id)}.${size}.jpg`;
}

/** One user's part of the media folder. The files are the only record of which pictures have arrived. */
export class Album {
  private readonly folder: string;

  constructor({ settings }: Pick<Context, 'settings'>, userId: string) {
    this.folder = path.join(settings.mediaDir, userId);
  }

  pathOf(id: string, size: PictureSize): string {
    return path.join(this.folder, nameOf(id, size));
  }

  /** Those of `ids` that have both their pictures. */
  async stored(ids: string[]): Promise<string[]> {
    const names = new Set(await readdir(this.folder).catch(nullIfMissing));
    return ids.filter((id) => PICTURE_SIZES.every((size) => names.has(nameOf(id, size))));
  }

  async read(id: string, size: PictureSize): Promise<Readable | undefined> {
    return (await open(this.pathOf(id, size)).catch(nullIfMissing))?.createReadStream();
  }

  /** Call it with the user locked. No reader sees half a file. */
  async write(id: string, pictures: Record<PictureSize, Buffer>): Promise<void> {
    await mkdir(this.folder, { recursive: true });
    const partial = path.join(this.folder, 'partial');
    for (const size of PICTURE_SIZES) {
      await writeFile(partial, pictures[size], { flush: true });
      await rename(partial, this.pathOf(id, size));
    }
  }

  async remove(ids: string[]): Promise<void> {
    for (const id of ids) for (const size of PICTURE_SIZES) await rm(this.pathOf(id, size), { force: true });
  }

  erase(): Promise<void> {
    return rm(this.folder, { recursive: true, force: true });
  }
}

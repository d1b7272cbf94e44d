import { createStore } from 'zustand/vanilla';

import { fullEdgeOf, photoUrl, PICTURE_SIZES, type PictureSize, THUMBNAIL_EDGE } from '@contract/api/photos';
import { isTombstone } from '@contract/envelope';
import type { Fields } from '@contract/records/table';

import { type RecordStore, StorageWriteError } from '@/db/record-store';
import { createLanes, createSerialQueue } from '@/lib/async/serial-queue';
import type { Pictures } from '@/lib/backup/photo-archive';
import { checkSize } from '@/lib/files/unreadable';
import { checkPicked, type PickedPhoto } from '@/lib/photos/picked';
import type { Picture } from '@/lib/photos/picture';
import type { PictureFiles, PictureKey } from '@/platform/picture-store';
import { commit, type Committed, type Workspace } from '@/repositories/commit';

import { hasCode } from '../api/api-error';
import type { Api } from '../api/client';
import { downloadPicture } from '../api/photo-calls';
import { type QueuedUpload, queuedUploads, requeue } from './upload-queue';

export interface LibraryOptions {
  store: RecordStore;
  files: PictureFiles;
  shrink(uri: string, edge: number): Promise<Picture>;
  newId(): string;
  /** Null for a guest. */
  api: Api | null;
}

/** A kept picture takes about 8 MB once it is decoded. */
const THUMBNAILS_AT_ONCE = 4;

/** The pictures of one space's photos: those on this device, and those that its account can fetch. */
export class PhotoLibrary {
  /** The photo whose picture was written last, for screens that were showing it as missing. */
  readonly arrivals = createStore<{ id?: string }>(() => ({}));
  private readonly options: LibraryOptions;
  /** A picture at a camera's resolution can take hundreds of megabytes, so those are decoded one at a time. */
  private readonly decodingLarge = createSerialQueue();
  private readonly decodingSmall = createLanes(THUMBNAILS_AT_ONCE);
  private readonly writing = createSerialQueue();

  constructor(options: LibraryOptions) {
    this.options = options;
  }

  /** Saves a picked photo. Its picture is on the disk before its record, so no record is left without one. */
  async add(
    workspace: Workspace,
    parent: Pick<Fields<'photo'>, 'parentType' | 'parentId'>,
    picked: PickedPhoto,
  ): Promise<Committed> {
    checkPicked(picked);
    const { bytes, width, height } = await this.decodingLarge(() =>
      this.options.shrink(picked.uri, fullEdgeOf(parent.parentType)),
    );
    checkSize(bytes.length, 'photoBytes');
    const id = this.options.newId();
    try {
      await this.write(new Map([[id, { full: async () => bytes }]]));
      return await commit(workspace, (draft) => {
        const takenAt = new Date(Math.min(picked.takenAt ?? Infinity, draft.now)).toISOString();
        draft.put('photo', id, { ...parent, width, height, takenAt });
      });
    } catch (error) {
      await Promise.allSettled([this.forget([id])]);
      throw error;
    }
  }

  /**
   * Keeps photos' pictures on this device, and queues their uploads. One that is already here stays as it is.
   * If the app is killed before they are queued, the uploader's audit finds them.
   */
  readonly write = async (pictures: Pictures): Promise<void> => {
    const { store, files } = this.options;
    const queued: QueuedUpload[] = [];
    try {
      for (const [id, { full, thumbnail }] of pictures) {
        const key = this.keyOf(id, 'full');
        if (await files.uriOf(key)) continue;
        // A thumbnail that cannot be read or kept is made again when it is needed.
        const small = thumbnail?.()
          .then((bytes) => this.keep(this.keyOf(id, 'thumbnail'), bytes))
          .catch(() => undefined);
        await Promise.all([full().then((bytes) => this.keep(key, bytes)), small]);
        queued.push({ id });
        this.arrivals.setState({ id });
      }
    } finally {
      await requeue(store, { queued });
    }
  };

  /** Null when neither this device nor the server has the picture. Rejects when the server cannot be asked. */
  readonly read = async (id: string, size: PictureSize = 'full'): Promise<Uint8Array | null> => {
    const key = this.keyOf(id, size);
    return (await this.options.files.read(key)) ?? this.obtain(key);
  };

  /** Null unless it has already been made or fetched. */
  readonly readHeldThumbnail = (id: string): Promise<Uint8Array | null> =>
    this.options.files.read(this.keyOf(id, 'thumbnail'));

  /** As `read`, for an image view. */
  async uriOf(id: string, size: PictureSize): Promise<string | null> {
    const { files } = this.options;
    const key = this.keyOf(id, size);
    return (await files.uriOf(key)) ?? ((await this.obtain(key)) && files.uriOf(key));
  }

  /** Removes the pictures of photos that are gone for good. One with no record stays: its record may yet arrive. */
  async sweep(): Promise<void> {
    const { store, files } = this.options;
    const held = await Promise.all(PICTURE_SIZES.map((size) => files.list(store.space, size)));
    const gone = [...new Set([...held.flat(), ...queuedUploads(store).map(({ id }) => id)])].filter((id) => {
      const record = store.records.stored('photo', id);
      return record && isTombstone(record.envelope);
    });
    await this.forget(gone);
  }

  private async obtain(key: PictureKey): Promise<Uint8Array | null> {
    const full = key.size === 'thumbnail' && (await this.options.files.uriOf({ ...key, size: 'full' }));
    const bytes = full ? (await this.makeThumbnail(key.id, full)).bytes : await this.download(key);
    if (bytes) await this.keep(key, bytes);
    return bytes;
  }

  private async download({ id, size }: PictureKey): Promise<Uint8Array | null> {
    const { api } = this.options;
    try {
      return api && (await downloadPicture(api, photoUrl(id), size));
    } catch (error) {
      if (hasCode(error, 'not-found')) return null;
      throw error;
    }
  }

  private async keep(key: PictureKey, bytes: Uint8Array): Promise<void> {
    try {
      await this.writing(() => this.options.files.write(key, bytes));
    } catch (error) {
      throw new StorageWriteError(error);
    }
  }

  private async forget(ids: string[]): Promise<void> {
    const { store, files } = this.options;
    for (const id of ids) for (const size of PICTURE_SIZES) await files.remove(this.keyOf(id, size));
    await requeue(store, { dropped: ids });
  }

  private makeThumbnail(id: string, fullUri: string): Promise<Picture> {
    const photo = this.options.store.records.get('photo', id);
    const wasShrunk = photo && fullEdgeOf(photo.parentType) < Infinity;
    const decoding = wasShrunk ? this.decodingSmall : this.decodingLarge;
    return decoding(() => this.options.shrink(fullUri, THUMBNAIL_EDGE));
  }

  private keyOf(id: string, size: PictureSize): PictureKey {
    return { space: this.options.store.space, id, size };
  }
}

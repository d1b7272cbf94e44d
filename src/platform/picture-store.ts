import type { PictureSize } from '@contract/api/photos';

export interface PictureKey {
  space: string;
  /** The photo's. */
  id: string;
  size: PictureSize;
}

/** The bytes of photos on this device. A picture that is not here gives null. */
export interface PictureFiles {
  /** Whole or not at all. */
  write(key: PictureKey, bytes: Uint8Array): Promise<void>;
  read(key: PictureKey): Promise<Uint8Array | null>;
  /** An address that an image view can show, until the app closes. */
  uriOf(key: PictureKey): Promise<string | null>;
  /** The picture as this platform's `FormData` takes it. */
  formPart(key: PictureKey): Promise<Blob | null>;
  /** The photos that have a picture of this size. */
  list(space: string, size: PictureSize): Promise<string[]>;
  remove(key: PictureKey): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  erase(space: string): Promise<void>;
}

import type { PictureSize } from '@contract/api/photos';
import type { StoredPhotos, UploadedPhoto } from '@contract/api/photos.schema';

import type { Api } from './client';

/** Long enough for the largest photo on a poor connection. */
const TRANSFER_TIMEOUT_MS = 5 * 60_000;

export async function fetchStoredPhotoIds(api: Api): Promise<string[]> {
  return (await api.get<StoredPhotos>('/photos')).data.ids;
}

export async function uploadPicture(api: Api, id: string, file: Blob): Promise<UploadedPhoto> {
  const form = new FormData();
  form.append('id', id);
  form.append('file', file);
  return (await api.postForm<UploadedPhoto>('/photos', form, { timeout: TRANSFER_TIMEOUT_MS })).data;
}

export async function downloadPicture(api: Api, url: string, size: PictureSize): Promise<Uint8Array> {
  const { data } = await api.get<ArrayBuffer>(url, {
    params: { size },
    responseType: 'arraybuffer',
    timeout: size === 'full' ? TRANSFER_TIMEOUT_MS : undefined,
  });
  return new Uint8Array(data);
}

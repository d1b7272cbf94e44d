import {
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { exifMoment, type PickedPhoto } from '@/lib/photos/picked';
import { refuseAsNoPicture } from '@/lib/photos/picture';

/** The date is all that is read of the EXIF data. */
const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], exif: true };

function photosOf({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, width, height, fileSize, exif, file }) => ({
    uri,
    width,
    height,
    bytes: fileSize ?? 0,
    takenAt: exifMoment(exif?.DateTimeOriginal) ?? file?.lastModified,
  }));
}

/** The system's picker needs no permission. A browser, or an old Android, may return more than `most`. */
export function choosePhotos(most: number): Promise<PickedPhoto[]> {
  return launchImageLibraryAsync({
    ...OPTIONS,
    allowsMultipleSelection: most > 1,
    selectionLimit: Number.isFinite(most) ? most : 0,
  }).then(photosOf, refuseAsNoPicture);
}

export async function takePhoto(): Promise<PickedPhoto[] | 'refused'> {
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? photosOf(await launchCameraAsync(OPTIONS)) : 'refused';
}

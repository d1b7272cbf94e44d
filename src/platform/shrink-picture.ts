import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { JPEG_QUALITY } from '@contract/api/photos';

import { type Dimensions, fitWithin, type Picture, refuseAsNoPicture } from '@/lib/photos/picture';

/** A decoded photo takes tens of megabytes that the garbage collector cannot see, so each is released by hand. */
function render(source: string | ImageRef, size?: Dimensions): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  if (size) context.resize(size);
  return context.renderAsync().finally(() => context.release());
}

/** An upright JPEG no longer than `edge` pixels. Only a decoded image knows which way up it is. */
export async function shrinkPicture(uri: string, edge: number): Promise<Picture> {
  const upright = await render(uri).catch(refuseAsNoPicture);
  const fitted = await render(upright, fitWithin(upright, edge)).finally(() => upright.release());
  const saved = await fitted
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY / 100 })
    .finally(() => fitted.release());
  const cached = new File(saved.uri);
  const bytes = await cached.bytes();
  cached.delete();
  return { bytes, width: saved.width, height: saved.height };
}

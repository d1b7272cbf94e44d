import sharp from 'sharp';

import { JPEG_QUALITY, type PictureSize, THUMBNAIL_EDGE } from '@contract/api/photos';

import { createSerialQueue } from '@/lib/async/serial-queue';
import {
  type Dimensions,
  fitWithin,
  hasTooManyPixels,
  NOT_A_PICTURE,
  TOO_MANY_PIXELS,
} from '@/lib/photos/picture';

import { ApiError } from '../http/api-error';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

// Each upload is read once, and the cache would hold its deleted file open.
sharp.cache(false);

/** The largest photo decodes to 330 MB, so a process works on one at a time. */
const inTurn = createSerialQueue();

function refuse(cause?: unknown): never {
  throw new ApiError('unsupported-type', NOT_A_PICTURE, { cause });
}

/** A photo's upright size, from its header alone. */
export async function measure(file: string): Promise<Dimensions> {
  const { format, autoOrient } = await sharp(file, { limitInputPixels: false }).metadata().catch(refuse);
  if (!PHOTO_FORMATS.includes(format)) refuse();
  if (hasTooManyPixels(autoOrient)) throw new ApiError('too-large', TOO_MANY_PIXELS);
  return autoOrient;
}

/** sharp writes no metadata unless asked, so only the pixels come through. */
function redraw(source: string | Buffer, size: Dimensions): Promise<Buffer> {
  return sharp(source, { autoOrient: true })
    .resize({ ...size, fit: 'fill' })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(refuse);
}

/** Decodes an upload and draws it again as upright JPEGs, with no GPS tag or any other. */
export async function develop(file: string, edge: number): Promise<Record<PictureSize, Buffer>> {
  const size = await measure(file);
  return inTurn(async () => {
    const full = await redraw(file, fitWithin(size, edge));
    return { full, thumbnail: await redraw(full, fitWithin(size, THUMBNAIL_EDGE)) };
  });
}

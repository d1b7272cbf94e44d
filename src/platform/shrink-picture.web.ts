import { JPEG_QUALITY } from '@contract/api/photos';

import { fitWithin, type Picture, refuseAsNoPicture } from '@/lib/photos/picture';

/** On the web, expo-image-manipulator resamples pixel by pixel in JavaScript, which freezes the page. */
export async function shrinkPicture(uri: string, edge: number): Promise<Picture> {
  const upright = await createImageBitmap(await (await fetch(uri)).blob()).catch(refuseAsNoPicture);
  const { width, height } = fitWithin(upright, edge);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser has too little memory for a photo of this size.');
  // JPEG has no transparency.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, 0, 0, width, height);
  upright.close();
  // `toBlob` waits for the page to be idle, up to a second for each picture while a progress bar moves.
  const jpeg = await fetch(canvas.toDataURL('image/jpeg', JPEG_QUALITY / 100));
  // Its pixels would otherwise wait for the garbage collector.
  canvas.width = canvas.height = 0;
  return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height };
}

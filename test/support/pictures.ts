import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { fitWithin, refuseAsNoPicture } from '@/lib/photos/picture';
import type { PictureFiles } from '@/platform/picture-store';
import { PhotoLibrary } from '@/services/photos/photo-library';

/** Red on the left and blue on the right, so that a test can tell which way up it is. */
export function twoTone(width = 64, height = 48) {
  return sharp(Buffer.from([255, 0, 0, 0, 0, 255]), { raw: { width: 2, height: 1, channels: 3 } })
    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
    .jpeg();
}

const uriOfBytes = (bytes) => `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`;

export function picked(bytes, facts = {}) {
  return { uri: uriOfBytes(bytes), bytes: bytes.length, width: 0, height: 0, takenAt: undefined, ...facts };
}

function memoryPictureFiles(): PictureFiles {
  const held = new Map();
  const pathOf = ({ space, size, id }) => `${space}/${size}/${id}`;
  const under = (prefix) =>
    [...held.keys()].filter((path) => path.startsWith(prefix)).map((path) => path.slice(prefix.length));
  const readAs = (convert) => async (key) => (held.has(pathOf(key)) ? convert(held.get(pathOf(key))) : null);
  return {
    write: async (key, bytes) => void held.set(pathOf(key), bytes),
    read: readAs((bytes) => bytes),
    uriOf: readAs(uriOfBytes),
    formPart: readAs((bytes) => new Blob([bytes])),
    list: async (space, size) => under(`${space}/${size}/`),
    remove: async (key) => void held.delete(pathOf(key)),
    copy: async (from, to) =>
      under(`${from}/`).forEach((rest) => held.set(`${to}/${rest}`, held.get(`${from}/${rest}`))),
    erase: async (space) => under(`${space}/`).forEach((rest) => held.delete(`${space}/${rest}`)),
  };
}

async function shrink(uri, edge) {
  const image = sharp(Buffer.from(uri.split(',')[1], 'base64'), { autoOrient: true });
  const size = fitWithin((await image.metadata().catch(refuseAsNoPicture)).autoOrient, edge);
  return { ...size, bytes: await image.resize(size).jpeg().toBuffer() };
}

/** The app's own library, with its pictures in memory and sharp in place of the device's resizer. */
export function openLibrary(store, api = null, files = memoryPictureFiles()) {
  return { files, library: new PhotoLibrary({ store, api, files, shrink, newId: randomUUID }) };
}

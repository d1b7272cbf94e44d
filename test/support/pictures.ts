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

export function memoryPictureFiles(): PictureFiles {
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

/** A squad on a table, with enough grain to compress about as badly as a camera's picture. */
export function drawnPhoto(hue = 210, width = 1600, height = 1200) {
  const [armour, shade] = [45, 28].map((light) => `hsl(${hue},55%,${light}%)`);
  const model = (x, y, scale) => `<g transform="translate(${x} ${y}) scale(${scale})">
    <ellipse cy="3" rx="23" ry="8" fill="#16130f"/><ellipse rx="22" ry="7" fill="#7a6444"/>
    <path d="M-13 0l4-30h18l4 30h-9l-4-19-4 19z" fill="${shade}"/><rect x="-12" y="-55" width="24" height="28" rx="7" fill="${armour}"/>
    <g fill="${armour}" stroke="#d9b24c" stroke-width="1.5"><circle cx="-15" cy="-50" r="8"/><circle cx="15" cy="-50" r="8"/></g>
    <circle cy="-61" r="7.5" fill="${shade}"/><path d="M-5-62h10" stroke="#ff5a3c" stroke-width="2"/>
    <path d="M-14-34l40-9" stroke="#22262b" stroke-width="6"/></g>`;
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 160 120" preserveAspectRatio="xMidYMid slice">
    <radialGradient id="lamp"><stop stop-color="#d8d5cf"/><stop offset="1" stop-color="#565b63"/></radialGradient>
    <rect x="-40" y="-50" width="240" height="200" fill="url(#lamp)"/><rect y="82" width="160" height="38" fill="#3f5540"/>
    ${model(35, 93, 0.8)}${model(125, 93, 0.8)}${model(80, 104, 1.15)}</svg>`;
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  return sharp({ create: { width: 500, height: 375, channels: 3, noise } })
    .resize(width, height)
    .composite([{ input: Buffer.from(scene), blend: 'hard-light' }])
    .jpeg({ quality: 85 })
    .toBuffer();
}

import { type IDBPDatabase, openDB } from 'idb';

import type { PictureFiles, PictureKey } from './picture-store';

const STORE = 'pictures';

type Database = IDBPDatabase<{ [STORE]: { key: string; value: Blob } }>;

let opened: Promise<Database> | undefined;
/** A stored Blob stays on the disk, so an address for it costs no memory worth freeing early. */
const addresses = new Map<string, string>();

function database(): Promise<Database> {
  opened ??= openDB('sprueborn-photos', 1, { upgrade: (created) => void created.createObjectStore(STORE) });
  return opened;
}

function pathOf({ space, size, id }: PictureKey): string {
  return `${space}/${size}/${id}`;
}

/** The rest of each path that begins with `prefix`. */
async function pathsUnder(prefix: string): Promise<string[]> {
  const paths = await (await database()).getAllKeys(STORE, IDBKeyRange.bound(prefix, `${prefix}\uffff`));
  return paths.map((path) => path.slice(prefix.length));
}

async function blobAt(path: string): Promise<Blob | null> {
  return (await (await database()).get(STORE, path)) ?? null;
}

async function removeAt(path: string): Promise<void> {
  await (await database()).delete(STORE, path);
  URL.revokeObjectURL(addresses.get(path) ?? '');
  addresses.delete(path);
}

export const pictureFiles: PictureFiles = {
  formPart: (key) => blobAt(pathOf(key)),
  list: (space, size) => pathsUnder(`${space}/${size}/`),
  remove: (key) => removeAt(pathOf(key)),

  async write(key, bytes) {
    await (await database()).put(STORE, new Blob([bytes.slice()], { type: 'image/jpeg' }), pathOf(key));
  },

  async read(key) {
    const blob = await blobAt(pathOf(key));
    return blob && new Uint8Array(await blob.arrayBuffer());
  },

  async uriOf(key) {
    const path = pathOf(key);
    const blob = await blobAt(path);
    if (!blob) return null;
    const address = addresses.get(path) ?? URL.createObjectURL(blob);
    addresses.set(path, address);
    return address;
  },

  async copy(from, to) {
    for (const rest of await pathsUnder(`${from}/`)) {
      const blob = await blobAt(`${from}/${rest}`);
      if (blob) await (await database()).put(STORE, blob, `${to}/${rest}`);
    }
  },

  async erase(space) {
    await Promise.all((await pathsUnder(`${space}/`)).map((rest) => removeAt(`${space}/${rest}`)));
  },
};

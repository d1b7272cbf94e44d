import { type Unzipped, unzipSync } from 'fflate';

import { checkSize, orUnreadable } from './unreadable';

export const DAMAGED_ZIP = 'It is a zip archive that is cut off or damaged. Export or download it again.';

export function isZip(head: Uint8Array): boolean {
  return head[0] === 0x50 && head[1] === 0x4b && head[2] < 9;
}

function isContent(name: string): boolean {
  return !name.endsWith('/') && !name.startsWith('__MACOSX/') && !name.endsWith('.DS_Store');
}

/** Declared sizes are added up before anything is inflated, and fflate inflates no more than is declared. */
export function unzipWithinLimit(bytes: Uint8Array): Unzipped {
  return orUnreadable(DAMAGED_ZIP, () => {
    let unpacked = 0;
    unzipSync(bytes, {
      filter({ size, originalSize }) {
        checkSize((unpacked += Math.max(size, originalSize)), 'unpackedBytes');
        return false;
      },
    });
    return unzipSync(bytes, { filter: ({ name }) => isContent(name) });
  });
}

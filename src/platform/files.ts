import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { ReadableFile } from '@/lib/files/file';

/** Null when the user cancels. Any type is offered, because a roster file often has none. */
export async function pickFile(): Promise<ReadableFile | null> {
  const { assets } = await getDocumentAsync();
  if (!assets) return null;
  const file = new File(assets[0].uri);
  const { size } = file;
  return {
    name: assets[0].name,
    size,
    async read(start, end) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(Math.max(0, Math.min(end, size) - start));
      } finally {
        handle.close();
      }
    },
  };
}

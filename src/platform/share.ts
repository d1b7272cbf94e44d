import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_KINDS, fileNameOf, type OutgoingFile, piecesOf } from '@/lib/files/file';

/** Opens the share sheet. The file stays in the cache, as the app that takes it may read it later. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, fileNameOf(outgoing));
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    await piecesOf(outgoing)((piece) => handle.writeBytes(piece)).finally(() => handle.close());
  } catch (error) {
    file.delete();
    throw error;
  }
  await shareAsync(file.uri, { ...FILE_KINDS[outgoing.kind], dialogTitle: outgoing.title });
}

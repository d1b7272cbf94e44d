import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { FILE_KINDS, fileNameOf, type OutgoingFile, piecesOf } from '@/lib/files/file';

/** The file stays in the cache, as the app that takes it may read it later. */
async function writeToCache(outgoing: OutgoingFile): Promise<string> {
  const file = new File(Paths.cache, fileNameOf(outgoing));
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    await piecesOf(outgoing)((piece) => handle.writeBytes(piece)).finally(() => handle.close());
  } catch (error) {
    file.delete();
    throw error;
  }
  return file.uri;
}

export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  await shareAsync(await writeToCache(outgoing), {
    ...FILE_KINDS[outgoing.kind],
    dialogTitle: outgoing.title,
  });
}

/** Shares a file and says whether anything took it. expo-sharing hides that, and Android never tells: it gives null. */
export async function handOverFile(outgoing: OutgoingFile): Promise<boolean | null> {
  if (Platform.OS !== 'ios') return shareFile(outgoing).then(() => null);
  const { action } = await Share.share({ url: await writeToCache(outgoing) }, { subject: outgoing.title });
  return action === Share.sharedAction;
}

import { getDocumentAsync } from 'expo-document-picker';

import { fileOfBlob, type ReadableFile } from '@/lib/files/file';

export async function pickFile(): Promise<ReadableFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return file ? fileOfBlob(file.name, file) : null;
}

import { FILE_KINDS, fileNameOf, type OutgoingFile, piecesOf } from '@/lib/files/file';

const DOWNLOAD_START_MS = 60_000;

/** Downloads the file. Each piece becomes a Blob at once, which the browser may keep on disk. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  const parts: Blob[] = [];
  await piecesOf(outgoing)((piece) => parts.push(new Blob([piece.slice()])));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: FILE_KINDS[outgoing.kind].mimeType }));
  link.download = fileNameOf(outgoing);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export async function handOverFile(outgoing: OutgoingFile): Promise<boolean | null> {
  await shareFile(outgoing);
  return true;
}

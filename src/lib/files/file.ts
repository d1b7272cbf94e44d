/** A file whose size is known before any of it is read. */
export interface ReadableFile {
  name: string;
  size: number;
  /** The bytes from `start` up to `end`, or up to the end of the file if that comes first. */
  read(start: number, end: number): Promise<Uint8Array>;
}

/** Hands over a file's bytes a piece at a time, so that a large one is never in memory whole. */
export type Pieces = (write: (piece: Uint8Array) => void) => Promise<void>;

export const FILE_KINDS = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  jpg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
} as const;

export interface OutgoingFile {
  /** Any text; `fileNameOf` makes it safe and adds the extension. */
  title: string;
  kind: keyof typeof FILE_KINDS;
  content: string | Uint8Array | Pieces;
}

// At four bytes a letter, this stays under the 255 bytes that file systems allow.
const LONGEST_TITLE = 60;

export function fileNameOf({ title, kind }: Pick<OutgoingFile, 'title' | 'kind'>): string {
  const words = title.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Sprueborn'];
  return `${[...words.join('-')].slice(0, LONGEST_TITLE).join('')}.${kind}`;
}

export function piecesOf({ content }: OutgoingFile): Pieces {
  if (typeof content === 'function') return content;
  return async (write) => write(typeof content === 'string' ? new TextEncoder().encode(content) : content);
}

export function fileOfBlob(name: string, blob: Blob): ReadableFile {
  return {
    name,
    size: blob.size,
    read: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
  };
}

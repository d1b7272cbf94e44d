import { utils, write } from '@e965/xlsx';

import type { ReadableFile } from '@/lib/files/file';
import { readImport } from '@/lib/imports/read-import';
import { summarise } from '@/lib/imports/summarise';

export function fileOf(content: string | Uint8Array): ReadableFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name: 'file', size: bytes.length, read: async (start, end) => bytes.subarray(start, end) };
}

export async function inspect(content: string | Uint8Array) {
  return summarise(await readImport(fileOf(content)));
}

export function workbook(tabs: Record<string, unknown[][]>) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(tabs))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows, { UTC: true, dense: true }), name);
  return new Uint8Array(write(book, { type: 'array', bookType: 'xlsx', compression: true }));
}

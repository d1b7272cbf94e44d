import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { UnreadableFileError } from './unreadable';

/** UTF-8, or UTF-16 with a byte-order mark. What is neither comes out as U+FFFD. */
export function decodeLeniently(bytes: Uint8Array): string {
  return legacyHookDecode(bytes);
}

export function decodeText(bytes: Uint8Array): string {
  const text = decodeLeniently(bytes);
  if (text.includes('\0')) {
    throw new UnreadableFileError(
      'It is not UTF-8 text, a .rosz roster or an .xlsx workbook. Save a spreadsheet as .xlsx or “CSV UTF-8”.',
    );
  }
  if (text.includes('\uFFFD')) {
    throw new UnreadableFileError(
      'It uses an older text encoding, which would garble names. Save it again as UTF-8 (in Excel, “CSV UTF-8”) or as .xlsx.',
    );
  }
  return text;
}

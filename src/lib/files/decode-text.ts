import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { orUnreadable } from './unreadable';

const OLDER_ENCODING =
  'It uses an older text encoding, which would garble names. Save it again as UTF-8 (in Excel, “CSV UTF-8”) or as .xlsx.';

/** For a look at bytes that may not be text. */
export function decodeLeniently(bytes: Uint8Array): string {
  return legacyHookDecode(bytes);
}

/** UTF-8, or UTF-16 with a byte-order mark. Anything else is refused. */
export function decodeText(bytes: Uint8Array): string {
  return orUnreadable(OLDER_ENCODING, () =>
    new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes),
  );
}

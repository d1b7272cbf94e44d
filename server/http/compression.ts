import compress from '@fastify/compress';
import { constants } from 'node:zlib';

import type { Api } from '../context';

/** Records repeat their field names, so the quickest levels already remove most of an answer. */
export async function compressAnswers(app: Api): Promise<void> {
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 2 },
    globalDecompression: false,
  });
}

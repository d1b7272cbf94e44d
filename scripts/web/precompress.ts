import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(css|html|js|json|ttf|wasm)$/;
const LEVELS = {
  smallest: { gzip: constants.Z_BEST_COMPRESSION, brotli: constants.BROTLI_MAX_QUALITY },
  quickest: { gzip: constants.Z_BEST_SPEED, brotli: constants.BROTLI_MIN_QUALITY },
};

export type Compression = keyof typeof LEVELS;

async function compress(file: string, compression: Compression): Promise<void> {
  const bytes = await readFile(file);
  const levels = LEVELS[compression];
  const params = { [constants.BROTLI_PARAM_QUALITY]: levels.brotli };
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: levels.gzip }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
}

/** Puts a gzip and a Brotli copy beside each file, for the API to serve. */
export async function precompress(webDir: string, compression: Compression): Promise<void> {
  const files = (await readdir(webDir, { recursive: true })).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map((file) => compress(join(webDir, file), compression)));
}

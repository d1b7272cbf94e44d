import { openAsBlob } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';

import { fileOfBlob } from '@/lib/files/file';
import { UnreadableFileError } from '@/lib/files/unreadable';
import { readImport } from '@/lib/imports/read-import';
import { summarise, type Summary } from '@/lib/imports/summarise';

async function inspect(file: string): Promise<Summary> {
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw new UnreadableFileError(`There is no file at ${file}.`);
  return summarise(await readImport(fileOfBlob(file, await openAsBlob(file))));
}

async function main(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error('Usage: npm run -s inspect -- FILE...');
    process.exitCode = 2;
  }
  for (const file of files) {
    try {
      // npm runs scripts from the project's root, and records where it was called from.
      console.log(JSON.stringify(await inspect(path.resolve(process.env.INIT_CWD ?? '', file))));
    } catch (error) {
      if (!(error instanceof UnreadableFileError)) throw error;
      console.log(JSON.stringify({ error: error.message }));
      process.exitCode = 1;
    }
  }
}

void main(process.argv.slice(2));

import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { counted } from '@/lib/text/counted';

import { compileCatalogue, OUTPUT_FOLDER, readSource } from './catalogue/compile';

const { faults, files } = compileCatalogue(readSource);

if (faults.length > 0) {
  for (const fault of faults) console.error(`data-src/${fault}`);
  console.error(`${counted(faults.length, 'fault')}; nothing was written.`);
  process.exitCode = 1;
}

for (const [file, text] of Object.entries(files)) {
  writeFileSync(join(OUTPUT_FOLDER, file), text);
  console.log(`${join(OUTPUT_FOLDER, file)}: ${counted(Buffer.byteLength(text), 'byte')}`);
}

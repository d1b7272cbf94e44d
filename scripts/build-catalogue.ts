import { writeFileSync } from 'node:fs';

import { counted } from '@/lib/text/counted';

import { compileCatalogue, readSource } from './catalogue/compile';

const { faults, files } = compileCatalogue(readSource);

if (faults.length > 0) {
  for (const fault of faults) console.error(`data-src/${fault}`);
  console.error(`${counted(faults.length, 'fault')}; nothing was written.`);
  process.exitCode = 1;
}

for (const [path, text] of Object.entries(files)) {
  writeFileSync(path, text);
  console.log(`${path}: ${counted(Buffer.byteLength(text), 'byte')}`);
}

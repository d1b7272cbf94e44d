import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expoExport, ROOT } from './expo-export';
import { describeFirstScreen } from './first-screen-size';
import { finishWebExport } from './web/finish-export';

const OUTPUT = 'dist/web';

// Metro's cache would keep an earlier build's EXPO_PUBLIC_API_URL, and `--clear` would empty it for every project.
const cache = mkdtempSync(join(tmpdir(), 'sprueborn-metro-'));
try {
  expoExport(['--platform', 'web', '--output-dir', OUTPUT], { TMPDIR: cache, TEMP: cache });
} finally {
  rmSync(cache, { recursive: true, force: true });
}

const webDir = join(ROOT, OUTPUT);
void finishWebExport(webDir, 'smallest').then(() => console.log(describeFirstScreen(webDir)));

import { addCompileHints } from './compile-hints';
import { finishPage } from './page';
import { type Compression, precompress } from './precompress';
import { writeServiceWorker } from './service-worker';

/** Turns a fresh web export into the installable, offline app. */
export async function finishWebExport(webDir: string, compression: Compression): Promise<void> {
  await finishPage(webDir);
  await addCompileHints(webDir);
  await writeServiceWorker(webDir);
  await precompress(webDir, compression);
}

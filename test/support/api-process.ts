import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { bundleApi } from '../../scripts/bundle-api';

export interface ApiProcess {
  url: string;
  pid: number;
  /** Every line that it has logged. */
  log: string[];
  /** Resolves with its exit code. */
  stop(): Promise<number | null>;
}

/** Bundles the production API under `dist/`, and returns the function that starts one process of it. */
export async function productionApi(
  name: string,
): Promise<(settings: Record<string, string>) => Promise<ApiProcess>> {
  const folder = path.join(__dirname, '../../dist', name);
  await bundleApi(folder);

  return (settings) =>
    new Promise((resolve, reject) => {
      const child = spawn(process.execPath, [path.join(folder, 'main.mjs')], {
        cwd: folder,
        env: { NODE_ENV: 'production', PORT: '0', ...settings },
      });
      const closed = once(child, 'close').then(([code]) => code);
      const stop = (): Promise<number | null> => (child.kill(), closed);
      const log: string[] = [];
      createInterface(child.stderr).on('line', (line) => log.push(line));
      createInterface(child.stdout).on('line', (line) => {
        log.push(line);
        const url = /listening at (http[^"]+)/.exec(line)?.[1];
        if (url) resolve({ url, pid: Number(child.pid), log, stop });
      });
      void closed.then(() => reject(new Error(log.join('\n'))));
    });
}

import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

export const ROOT = join(__dirname, '..');

/** Runs `expo export` with no network. Its progress goes to stderr, which leaves stdout to the caller. */
export function expoExport(args: string[], env: Record<string, string> = {}): void {
  // Metro would leave a core idle, which on two cores doubles a cold export.
  const workers = ['--max-workers', String(Math.min(availableParallelism(), 8))];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...workers, ...args], {
    cwd: ROOT,
    stdio: ['ignore', process.stderr.fd, 'inherit'],
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

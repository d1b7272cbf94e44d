import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '..');

/** Runs `expo export` with no network. Its progress goes to stderr, which leaves stdout to the caller. */
export function expoExport(args: string[], env: Record<string, string> = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...args], {
    cwd: ROOT,
    stdio: ['ignore', process.stderr.fd, 'inherit'],
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';

export const WEB_BUILD = path.resolve(process.env.WEB_BUILD_DIR ?? 'build/web');

/** Builds the dev entry in production mode. `minify` doubles the time of a cold build. */
export default function buildForBrowser({ minify = false } = {}): void {
  const args = [
    'export',
    'dev',
    '--platform=web',
    `--output-dir=${WEB_BUILD}`,
    `--max-workers=${availableParallelism()}`,
  ];
  if (!minify) args.push('--no-minify');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI without the network and returns what it printed. Throws if it fails. */
export function runExpo(...args: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
}

import { execFileSync } from 'node:child_process';

/** Runs Expo CLI without network access, and returns its stdout. Throws its stderr on failure. */
export function runExpo(args: string[], env: Record<string, string> = {}): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

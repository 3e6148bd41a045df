import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs `expo export`, which has no need to call Expo's servers. */
export function expoExport(...options) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [EXPO, 'export', ...options], { env, stdio: 'inherit' });
}

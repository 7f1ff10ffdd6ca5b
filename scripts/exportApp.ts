import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const APP_DIRECTORY = fileURLToPath(new URL('../app', import.meta.url));

/** Runs `expo export`, which needs neither a network nor a phone SDK. */
export function exportApp(commandArguments: readonly string[]): void {
  execFileSync(
    process.execPath,
    [fileURLToPath(import.meta.resolve('expo/bin/cli')), 'export', ...commandArguments],
    {
      cwd: APP_DIRECTORY,
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI without a network or prompts. A failure throws with the command's stderr. */
export function runExpo(projectDirectory: string, args: string[], variables = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
    stdio: 'pipe',
  });
}

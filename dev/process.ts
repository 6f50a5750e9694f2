import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_ROOT } from '@/dev/paths';

/**
 * Runs a Node.js script in the foreground and returns its exit code. SIGINT and SIGTERM end the
 * script instead of this process, so that the caller can clean up.
 */
export async function runNodeScript(scriptPath: string, args: string[]): Promise<number> {
  const child = spawn(process.execPath, [scriptPath, ...args], {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => child.kill(signal));
  }
  await once(child, 'exit');
  return child.exitCode ?? 1;
}

/** Exits with the code that `main` returns, or prints its error message and exits with 1. */
export function runMain(main: () => Promise<number>): void {
  main().then(process.exit, (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}

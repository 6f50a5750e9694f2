import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { open, readFile } from 'node:fs/promises';
import path from 'node:path';

import { DEV_PROJECT_ID } from '@/dev/ports';
import { waitUntil } from '@/test/support/wait-until';

const START_TIMEOUT_MS = 10 * 60_000;
const READY_MESSAGE = 'Running script:';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

// The CLI stops the emulators when its script exits, and this script exits when stdin closes.
// So no emulator outlives this process, even if it is killed.
const EMULATOR_COMMAND =
  `firebase emulators:exec --only auth,firestore,functions --project ${DEV_PROJECT_ID} ` +
  '"node --input-type=module"';

const CLI_ENVIRONMENT = {
  // Discovers functions through a file, instead of a server that listens on every interface.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  NO_UPDATE_NOTIFIER: '1',
};

/** Starts the emulators of the Firebase project in `projectDirectory` and waits until they serve. */
export async function startEmulators(projectDirectory: string) {
  const logPath = path.join(projectDirectory, 'emulators.log');
  const logFile = await open(logPath, 'w');
  const cliProcess = spawn(EMULATOR_COMMAND, {
    cwd: projectDirectory,
    env: { ...process.env, ...CLI_ENVIRONMENT },
    stdio: ['pipe', logFile.fd, logFile.fd],
    shell: true,
    // Keeps Ctrl-C from the CLI, which exits on a second SIGINT without stopping Java.
    detached: true,
  });
  const exitPromise = once(cliProcess, 'exit');
  await logFile.close();

  const readLog = () => readFile(logPath, 'utf8');
  const hasExited = () => cliProcess.exitCode !== null || cliProcess.signalCode !== null;

  async function close() {
    cliProcess.stdin?.end();
    await exitPromise;
  }

  await waitUntil(
    async () => hasExited() || (await readLog()).includes(READY_MESSAGE),
    START_TIMEOUT_MS,
  );
  const log = await readLog();
  if (hasExited() || log.includes(LOAD_FAILURE_MESSAGE)) {
    await close();
    throw new Error(`The emulators failed to start. ${logPath} contains:\n\n${log}`);
  }
  return { logPath, close };
}

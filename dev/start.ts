import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { startBackend } from './backend/start-backend';
import { TEST_LOGINS, TEST_PASSWORD } from './demo/test-logins';
import { getPorts } from './ports';
import { runMain, runNodeScript } from './process';
import { getUrls } from './urls';

function getLanAddress(): string {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('--lan requires a network interface with an IPv4 address');
  return address;
}

function printSummary(logPath: string, lanAddress?: string) {
  const urls = getUrls(getPorts(), lanAddress);
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(22)}${description}`,
  );
  console.log(`
Takewell is running. Ctrl-C stops it.

  App                   ${urls.app}  (enter ZIP 97201)
  Dev console           ${urls.console}
  Functions             ${urls.functions}
  Payment gateway       ${urls.gateway}
  Emulator log          ${path.relative(process.cwd(), logPath)}

Test logins, with the password ${TEST_PASSWORD}:

${loginLines.join('\n')}
`);
}

function runExpo(lanAddress?: string): Promise<number> {
  process.env.EXPO_NO_TELEMETRY = '1';
  process.env.EXPO_OFFLINE ??= '1';
  // Expo must advertise the address that the photo URLs use.
  if (lanAddress) process.env.REACT_NATIVE_PACKAGER_HOSTNAME = lanAddress;
  return runNodeScript(require.resolve('expo/bin/cli'), [
    'start',
    'dev',
    '--dev-client',
    lanAddress ? '--lan' : '--localhost',
    `--port=${getPorts().expo}`,
  ]);
}

async function waitForStopSignal(): Promise<number> {
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  return 0;
}

runMain(async () => {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'boolean' }, 'backend-only': { type: 'boolean' } },
  });
  const lanAddress = flags.lan ? getLanAddress() : undefined;

  console.log('Starting the emulators and loading the demo data...');
  const backend = await startBackend({ lanAddress });
  printSummary(backend.logPath, lanAddress);
  const exitCode = await (flags['backend-only'] ? waitForStopSignal() : runExpo(lanAddress));

  console.log('Stopping the emulators...');
  await backend.close();
  return exitCode;
});

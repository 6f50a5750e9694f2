import { startBackend } from '@/dev/backend/start-backend';
import { runMain, runNodeScript } from '@/dev/process';

/** Differs from the default of `npm run dev`, so that both can run at once. */
const DEFAULT_PORT_OFFSET = '1100';

runMain(async () => {
  process.env.PORT_OFFSET ??= DEFAULT_PORT_OFFSET;

  console.log(`Starting the backend at PORT_OFFSET=${process.env.PORT_OFFSET}...`);
  const backend = await startBackend();
  const exitCode = await runNodeScript(require.resolve('jest/bin/jest'), process.argv.slice(2));

  await backend.close();
  if (exitCode !== 0) console.log(`Emulator log: ${backend.logPath}`);
  return exitCode;
});

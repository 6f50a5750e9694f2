import { parseArgs } from 'node:util';

import { startBackend } from '@/dev/backend/start-backend';
import { runMain } from '@/dev/process';
import { serveWebBuild } from '@/test/e2e/support/web-build';

import { selectVariants } from './support/variants';

/** Differs from the defaults of `npm run dev` and `npm test`, so that all three can run at once. */
const DEFAULT_PORT_OFFSET = '2200';

// Usage: npm run screenshots -- [--reuse-backend] [--variant NAME]... [SCENARIO_NAME_PART]...
runMain(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'reuse-backend': { type: 'boolean' }, variant: { type: 'string', multiple: true } },
  });
  if (!values['reuse-backend']) process.env.PORT_OFFSET ??= DEFAULT_PORT_OFFSET;

  // These modules read PORT_OFFSET when they load.
  const { selectScenarios } = await import('./scenarios');
  const { captureScenarios } = await import('./capture-scenarios');
  const scenarios = selectScenarios(positionals);
  const variants = selectVariants(values.variant);

  const backend = values['reuse-backend'] ? undefined : await startBackend();
  process.env.APP_URL ??= await serveWebBuild();
  const failureCount = await captureScenarios(scenarios, variants);
  await backend?.close();
  return failureCount === 0 ? 0 : 1;
});

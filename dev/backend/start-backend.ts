import { createConsoleApp } from '@/dev/console/console-app';
import { buildDemoRestaurants } from '@/dev/demo/demo-catalog';
import { loadAccounts } from '@/dev/demo/load-accounts';
import { loadCatalog, updateHours } from '@/dev/demo/load-catalog';
import { createDevFunctionDependencies } from '@/dev/functions/dependencies';
import { startKitchen } from '@/dev/kitchen/kitchen';
import { getPorts } from '@/dev/ports';
import { getUrls, LOOPBACK_HOST } from '@/dev/urls';
import { startFakeGateway } from '@/test/fakes/fake-gateway';
import { startServer } from '@/test/fakes/start-server';

import { selectEmulators } from './emulator-environment';
import { watchFunctions, writeEmulatorProject } from './emulator-project';
import { startEmulators } from './emulators';
import { assertPortsFree, assertProgramsInstalled } from './prerequisites';
import { runScheduledFunctions, scheduleEveryMinute } from './scheduled-tasks';
import { startSmtpServer } from './smtp-server';

interface BackendOptions {
  /** This computer's address on the local network. Without it, every server binds to loopback. */
  lanAddress?: string;
  /** Absolute, or relative to the project root. */
  functionsEntryPath?: string;
}

/**
 * Starts the emulators and the stand-ins on the ports that `PORT_OFFSET` selects, and loads the
 * demo data. If it rejects, the caller must exit, which stops whatever had started.
 */
export async function startBackend(options: BackendOptions = {}) {
  const { lanAddress, functionsEntryPath = 'dev/functions/index.ts' } = options;
  const host = lanAddress ? '0.0.0.0' : LOOPBACK_HOST;
  const ports = getPorts();
  const urls = getUrls(ports);
  await assertPortsFree(host, ports);
  await assertProgramsInstalled();
  selectEmulators(ports);

  const projectDirectory = await writeEmulatorProject(host, ports);
  const functionsWatcher = await watchFunctions(functionsEntryPath, projectDirectory);
  const emulators = await startEmulators(projectDirectory);

  const dependencies = createDevFunctionDependencies(ports);
  const { firestore } = dependencies;
  const gateway = await startFakeGateway({ host, port: ports.gateway });
  const smtpServer = await startSmtpServer(ports.smtp);
  const kitchen = await startKitchen(firestore, urls.functions);

  const buildRestaurants = () =>
    buildDemoRestaurants(getUrls(ports, lanAddress).console, new Date());
  const restaurants = buildRestaurants();
  await loadCatalog(firestore, kitchen, restaurants);
  await loadAccounts(dependencies, gateway, restaurants);

  const consoleApp = createConsoleApp({ firestore, gateway, kitchen, smtpServer });
  const consoleServer = await startServer(consoleApp, { host, port: ports.console });
  const timers = [
    scheduleEveryMinute(() => runScheduledFunctions(urls.functions)),
    scheduleEveryMinute(() => updateHours(firestore, buildRestaurants())),
  ];

  async function close() {
    timers.forEach(clearInterval);
    await Promise.all([functionsWatcher.close(), kitchen.close(), consoleServer.close()]);
    await firestore.terminate();
    await Promise.all([emulators.close(), gateway.close(), smtpServer.close()]);
  }

  return { logPath: emulators.logPath, close };
}

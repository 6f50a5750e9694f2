import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { context } from 'esbuild';

import { PROJECT_ROOT } from '@/dev/paths';
import type { Ports } from '@/dev/ports';
import firebaseConfig from '@/firebase.json';
import { FUNCTIONS_BUILD_OPTIONS } from '@/functions/build-options';
import functionsPackage from '@/functions/package.json';

const FUNCTIONS_SOURCE = 'functions';

function buildEmulatorConfig(host: string, ports: Ports) {
  return {
    firestore: { rules: path.join(PROJECT_ROOT, firebaseConfig.firestore.rules) },
    functions: { source: FUNCTIONS_SOURCE },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { port: ports.emulatorHub },
      logging: { port: ports.emulatorLogging },
      eventarc: { port: ports.eventarc },
      tasks: { port: ports.tasks },
      ui: { enabled: false },
      // Tests isolate their data under their own project ids.
      singleProjectMode: false,
    },
  };
}

function writeJsonFile(filePath: string, value: object) {
  return writeFile(filePath, JSON.stringify(value, null, 2));
}

/** Generates the Firebase project of the backend on `ports`, and returns its directory. */
export async function writeEmulatorProject(host: string, ports: Ports): Promise<string> {
  // Not under .cache/, because the Functions emulator does not watch dot directories.
  const projectDirectory = path.join(PROJECT_ROOT, 'dev/lib', `backend-${ports.functions}`);
  const functionsDirectory = path.join(projectDirectory, FUNCTIONS_SOURCE);
  // Jest rejects two packages with the same name.
  const { name, ...unnamedPackage } = functionsPackage;

  await mkdir(functionsDirectory, { recursive: true });
  await writeJsonFile(path.join(functionsDirectory, 'package.json'), unnamedPackage);
  await writeJsonFile(
    path.join(projectDirectory, 'firebase.json'),
    buildEmulatorConfig(host, ports),
  );
  return projectDirectory;
}

/** Bundles `entryPath` into `projectDirectory`, and again on every source change. */
export async function watchFunctions(entryPath: string, projectDirectory: string) {
  const buildContext = await context({
    ...FUNCTIONS_BUILD_OPTIONS,
    entryPoints: [path.resolve(PROJECT_ROOT, entryPath)],
    outfile: path.join(projectDirectory, FUNCTIONS_SOURCE, functionsPackage.main),
  });
  await buildContext.rebuild();
  await buildContext.watch();
  return { close: () => buildContext.dispose() };
}

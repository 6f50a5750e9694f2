import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import functionsPackage from './package.json';

/**
 * Bundles the functions with `domain/` and every library except the Firebase SDKs, which the
 * Cloud Functions runtime loads from `functions/package.json`.
 */
export const FUNCTIONS_BUILD_OPTIONS = {
  entryPoints: [path.join(__dirname, 'src/index.ts')],
  outfile: path.join(__dirname, functionsPackage.main),
  external: Object.keys(functionsPackage.dependencies),
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
} satisfies BuildOptions;

import { execFile } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import express from 'express';

const DEV_DIRECTORY = path.resolve(__dirname, '../../../dev');

/**
 * Exports the dev entry for the browser, serves it until the process exits, and returns its URL.
 * Only in `development` mode does React report its warnings to the console.
 */
export async function serveWebBuild(
  mode: 'development' | 'production' = 'development',
): Promise<string> {
  const outputDirectory = path.join(
    DEV_DIRECTORY,
    'dist',
    `web-${mode}-${process.env.PORT_OFFSET ?? 0}`,
  );
  const modeFlags = mode === 'development' ? ['--dev'] : [];
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', ...modeFlags, '--output-dir', outputDirectory],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, NODE_ENV: mode, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );

  const server = express()
    .use(express.static(outputDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }))
    .listen(0, '127.0.0.1')
    .unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

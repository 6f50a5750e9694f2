import { DEV_PROJECT_ID } from './ports';
import type { Ports } from './ports';

export const LOOPBACK_HOST = '127.0.0.1';

/** Returns the base URLs of the dev servers, as a client that reaches them at `host` sees them. */
export function getUrls(ports: Ports, host = LOOPBACK_HOST) {
  return {
    app: `http://${host}:${ports.expo}`,
    console: `http://${host}:${ports.console}`,
    gateway: `http://${host}:${ports.gateway}`,
    functions: `http://${host}:${ports.functions}/${DEV_PROJECT_ID}/us-central1`,
  };
}

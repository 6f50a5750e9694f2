import { once } from 'node:events';
import { createServer } from 'node:http';
import type { RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface ServerAddress {
  /** Defaults to loopback. */
  host?: string;
  /** Defaults to 0, which selects a free port. */
  port?: number;
}

/** Starts an HTTP server. The returned `url` is its loopback address. */
export async function startServer(
  listener: RequestListener,
  { host = '127.0.0.1', port = 0 }: ServerAddress = {},
) {
  const server = createServer(listener);
  // Closing an idle connection can race with the client's next request on it.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

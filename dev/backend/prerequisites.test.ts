import { LOOPBACK_HOST } from '@/dev/urls';
import { startServer } from '@/test/fakes/start-server';

import { assertPortsFree } from './prerequisites';

test('names a busy port and its service', async () => {
  const server = await startServer((_request, response) => response.end());
  const port = Number(new URL(server.url).port);

  const result = assertPortsFree(LOOPBACK_HOST, { gateway: port }).finally(server.close);

  await expect(result).rejects.toThrow(`Port ${port} (gateway) is unavailable`);
});

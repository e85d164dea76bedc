import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { expect, it, onTestFinished } from 'vitest';

import { assertPortIsFree } from './readiness.ts';

it('names the variable of a port that is in use', async () => {
  const server = createServer().listen(0);
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  await expect(assertPortIsFree(port, 'PREVIEW_PORT')).rejects.toThrow(
    `Port ${port} is in use. Stop the program that uses it, or set PREVIEW_PORT`,
  );
});

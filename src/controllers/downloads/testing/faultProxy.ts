import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { createRandom } from './random';

const MEDIA_FAULTS = ['cut', 'stall', 'corrupt', 'ignoreRange', 'loginPage', 'expiredToken'];
/** JSON has no checksum of its own: TLS protects it from corruption. */
const JSON_FAULTS = ['cut', 'loginPage'];

/** Forwards a loopback port to `upstreamUrl`, damaging a share `faultRate` of the responses. */
export async function startFaultProxy(upstreamUrl, seed) {
  const proxy = { url: '', faultRate: 0, faultCount: 0 };
  const randomByPath = new Map();

  /** Each path has its own sequence, so the order of concurrent requests does not matter. */
  function drawFault(path) {
    if (!randomByPath.has(path)) randomByPath.set(path, createRandom(`${seed}${path}`));
    const random = randomByPath.get(path);
    if (random() >= proxy.faultRate) return { fault: null, fraction: 1 };
    proxy.faultCount += 1;
    const faults = path.startsWith('/media/') ? MEDIA_FAULTS : JSON_FAULTS;
    return { fault: faults[Math.floor(random() * faults.length)], fraction: random() };
  }

  async function forwardRequest(request, response) {
    const [path] = request.url.split('?');
    const { fault, fraction } = drawFault(path);
    if (fault === 'loginPage') {
      return response.writeHead(200, { 'Content-Type': 'text/html' }).end('<html>'.padEnd(4096));
    }
    const { range } = request.headers;
    const upstream = await fetch(upstreamUrl + (fault === 'expiredToken' ? path : request.url), {
      method: request.method,
      headers: {
        'Content-Type': 'application/json',
        ...(range && fault !== 'ignoreRange' && { range }),
      },
      body: request.method === 'POST' ? await buffer(request) : undefined,
    });
    const body = Buffer.from(await upstream.arrayBuffer());
    const faultIndex = Math.floor(fraction * body.length);
    if (fault === 'corrupt') body[faultIndex] ^= 0xff;
    response.writeHead(upstream.status, { 'Content-Length': body.length });
    if (fault === 'cut') response.write(body.subarray(0, faultIndex), () => response.destroy());
    else if (fault === 'stall') response.write(body.subarray(0, faultIndex));
    else response.end(body);
  }

  const server = createServer((request, response) => {
    forwardRequest(request, response).catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  proxy.url = `http://127.0.0.1:${server.address().port}`;
  return proxy;
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { expect, it, onTestFinished } from 'vitest';

import { MAX_CACHED_FILE_BYTES } from '../http/fileReader.ts';
import { createTemporaryDirectory } from '../testing/temporaryDirectory.ts';
import { googleSigner, readRefusal, TOKEN_SECRET, writeMediaFile } from '../testing/testServer.ts';
import { useTestDatabase } from '../testing/useTestDatabase.ts';

const { databaseUrl } = await useTestDatabase();

function spawnServer(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/commands/startServer.ts'], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      TOKEN_SECRET,
      GOOGLE_PLAY_PUBLIC_KEY: googleSigner.publicKey,
      APPLE_ROOT_CERTIFICATE_PATH: '',
      ...environment,
    },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, exit: once(child, 'exit') };
}

async function startListeningServer() {
  const mediaDirectory = await createTemporaryDirectory();
  const server = spawnServer({ MEDIA_DIRECTORY: mediaDirectory });
  const [line] = await once(createInterface(server.child.stdout), 'line');
  return { ...server, mediaDirectory, url: /http:[^"]+/.exec(line)![0] };
}

it.each(['TOKEN_SECRET', 'GOOGLE_PLAY_PUBLIC_KEY', 'DATABASE_URL'])(
  'refuses to start without %s',
  async (variable) => {
    const { child, exit } = spawnServer({ [variable]: '' });

    expect(await text(child.stderr)).toContain(variable);
    expect(await exit).toEqual([1, null]);
  },
);

it('accepts no fake receipt', async () => {
  const { url } = await startListeningServer();

  const response = await fetch(`${url}/entitlements/verify`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ ...googleSigner.signReceipt(), signature: 'fake' }),
  });

  expect(await readRefusal(response)).toEqual([403, 'invalid_receipt']);
});

it.each([
  ['cached', MAX_CACHED_FILE_BYTES],
  ['streamed', MAX_CACHED_FILE_BYTES * 8],
])('finishes sending a %s file on SIGTERM', async (_name, sizeBytes) => {
  const { child, exit, url, mediaDirectory } = await startListeningServer();
  const fileUrl = await writeMediaFile(mediaDirectory, Buffer.alloc(sizeBytes), 'zip');
  const unreadResponse = await fetch(url + fileUrl);

  child.kill('SIGTERM');
  await expect
    .poll(
      () =>
        fetch(`${url}/health`).then(
          (response) => response.ok,
          () => false,
        ),
      {
        timeout: 20_000,
      },
    )
    .toBe(false);

  expect((await unreadResponse.arrayBuffer()).byteLength).toBe(sizeBytes);
  expect(await exit).toEqual([0, null]);
});

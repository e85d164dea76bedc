import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';

import { commitPublication } from '../database/commitPublication.ts';
import { startDatabaseProxy } from '../testing/databaseProxy.ts';
import { createDraft } from '../testing/drafts.ts';
import { createTestDatabase } from '../testing/postgres.ts';
import { readRefusal, startTestServer, writeMediaFile } from '../testing/testServer.ts';
import { useTestDatabase } from '../testing/useTestDatabase.ts';

const { database, databaseUrl } = await useTestDatabase();

describe('PostgreSQL restart', () => {
  async function startProxiedServer() {
    await commitPublication(database, createDraft());
    const proxy = await startDatabaseProxy(databaseUrl);
    const server = await startTestServer(proxy.databaseUrl);
    await server.getCatalogue();
    return { proxy, server };
  }

  it('answers 503 while it is down, then serves the newest publication', async () => {
    const { proxy, server } = await startProxiedServer();

    proxy.stop();
    expect(await readRefusal(await server.get('/health'))).toEqual([503, 'database_unavailable']);
    const { cursor } = await commitPublication(database, createDraft({ tips: [] }));
    await proxy.restart();

    expect((await server.get('/health')).status).toBe(200);
    expect((await server.getCatalogue()).cursor).toBe(cursor);
  });

  it('serves photos but no audio while it is down', async () => {
    const { proxy, server } = await startProxiedServer();
    const photoUrl = await writeMediaFile(server.mediaDirectory, 'photo', 'webp');
    const audioUrl = await writeMediaFile(server.mediaDirectory, 'narikala narration', 'mp3');

    proxy.stop();

    expect((await server.get(photoUrl)).status).toBe(200);
    expect((await server.get(audioUrl)).status).toBe(503);
  });
});

describe('two instances', () => {
  async function startInstances() {
    await commitPublication(database, createDraft());
    const first = await startTestServer(databaseUrl);
    const second = await startTestServer(databaseUrl, { mediaDirectory: first.mediaDirectory });
    return [first, second] as const;
  }

  it('serve the same catalogue straight after a publication', async () => {
    const [first, second] = await startInstances();
    await first.getCatalogue();
    await commitPublication(database, createDraft({ tips: [] }));

    const [one, other] = await Promise.all([first.get('/catalogue'), second.get('/catalogue')]);

    expect(one.headers.get('etag')).toBe(other.headers.get('etag'));
    expect(await one.text()).toBe(await other.text());
  });

  it("resume each other's downloads", async () => {
    const [first, second] = await startInstances();
    const audioUrl = await writeMediaFile(first.mediaDirectory, 'narikala narration', 'mp3');
    const url = `${audioUrl}?token=${await first.buyTour('old-town')}`;

    const head = await first.get(url, { range: 'bytes=0-7' });
    const tail = await second.get(url, {
      range: 'bytes=8-',
      'if-range': head.headers.get('etag')!,
    });

    expect((await head.text()) + (await tail.text())).toBe('narikala narration');
  });
});

describe('start-up', () => {
  it('names DATABASE_URL when PostgreSQL is unreachable', async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    proxy.stop();

    await expect(startTestServer(proxy.databaseUrl)).rejects.toThrow('set DATABASE_URL');
  });

  it('names db:migrate when migrations are pending', async () => {
    const unmigrated = await createTestDatabase();
    onTestFinished(unmigrated.drop);
    await unmigrated.database.execute(sql`drop schema drizzle cascade`);

    await expect(startTestServer(unmigrated.databaseUrl)).rejects.toThrow('npm run db:migrate');
  });
});

import { describe, expect, it } from 'vitest';

import {
  advanceTime,
  AUDIO_BYTES,
  AUDIO_URL,
  downloadPack,
  GUIDE_PACK,
  installFakeTimers,
  interceptMedia,
  launchWithOwnedTour,
  listMediaRequests,
  listPaths,
  readOfflineAudio,
  stallAudio,
  TOUR_PACK,
} from './testing/fakeApp';

installFakeTimers();

const PARTIAL_PATH = AUDIO_URL.replace('/media', 'partial');

function createLoginPage() {
  return new Response('<html>'.padEnd(4096), { headers: { 'Content-Type': 'text/html' } });
}

async function launchWithPartialAudio() {
  const app = await launchWithOwnedTour();
  stallAudio(app, 8000);
  await downloadPack(app);
  app.downloads.pause(TOUR_PACK);
  await advanceTime();
  return app;
}

describe('bad responses', () => {
  it('retries a login page after 2, 8 and 30 s, then fails', async () => {
    const app = await launchWithOwnedTour();
    const startMs = Date.now();
    const requestTimesMs = [];
    interceptMedia(app, AUDIO_URL, () => {
      requestTimesMs.push(Date.now() - startMs);
      return createLoginPage();
    });

    await downloadPack(app);
    await advanceTime(600_000);

    expect(requestTimesMs).toEqual([0, 2_000, 10_000, 40_000]);
    expect(app.getStatus(TOUR_PACK)).toMatchObject({ state: 'failed', error: 'downloadFailed' });
    expect(listPaths(app, 'partial/')).toEqual([]);
  });

  it('keeps the received bytes when a login page answers', async () => {
    const app = await launchWithPartialAudio();
    interceptMedia(app, AUDIO_URL, createLoginPage);

    await downloadPack(app);

    expect(app.services.files.contents.get(PARTIAL_PATH)).toEqual(AUDIO_BYTES.slice(0, 8000));
  });

  it.each([
    ['has the wrong checksum', () => new Uint8Array(AUDIO_BYTES.length)],
    ['ends early', () => AUDIO_BYTES.slice(0, 100)],
    ['is too long', () => new Uint8Array(AUDIO_BYTES.length + 1)],
  ])('discards and retries a body that %s', async (_, createBody) => {
    const app = await launchWithOwnedTour();
    interceptMedia(app, AUDIO_URL, () => new Response(createBody(), { status: 206 }), 1);

    await downloadPack(app);
    expect(app.getStatus(TOUR_PACK).isInstalled).toBe(false);
    expect(listPaths(app, 'partial/')).toEqual([]);
    await advanceTime(2000);

    expect(readOfflineAudio(app, 'metekhi')).toEqual(AUDIO_BYTES);
  });

  it('restarts the file when a Range request is answered with 200', async () => {
    const app = await launchWithPartialAudio();
    interceptMedia(app, AUDIO_URL, () => new Response(AUDIO_BYTES.slice()));

    await downloadPack(app);

    expect(readOfflineAudio(app, 'metekhi')).toEqual(AUDIO_BYTES);
  });

  it('restarts the file when a Range request is answered with 416', async () => {
    const app = await launchWithPartialAudio();
    interceptMedia(app, AUDIO_URL, () => new Response(null, { status: 416 }), 1);

    await downloadPack(app);
    await advanceTime(2000);

    expect(listMediaRequests(app, AUDIO_URL).at(-1).range).toBe('bytes=0-19999');
    expect(readOfflineAudio(app, 'metekhi')).toEqual(AUDIO_BYTES);
  });

  it('fails when the server refuses every access token', async () => {
    const app = await launchWithOwnedTour();
    interceptMedia(app, AUDIO_URL, () => new Response(null, { status: 403 }));

    await downloadPack(app);
    await advanceTime(600_000);

    expect(app.getStatus(TOUR_PACK).state).toBe('failed');
  });

  it('downloads only the failed file on a retry by the user', async () => {
    const app = await launchWithOwnedTour();
    interceptMedia(app, AUDIO_URL, createLoginPage, 4);
    await downloadPack(app);
    await advanceTime(600_000);
    app.services.faults.requests.length = 0;

    app.downloads.resume(TOUR_PACK);
    await advanceTime();

    expect(listMediaRequests(app)).toMatchObject([{ path: AUDIO_URL }]);
    expect(app.getStatus(TOUR_PACK).state).toBe('done');
  });
});

describe('slow links', () => {
  function createSlowResponse() {
    let offset = 0;
    async function pull(stream) {
      await new Promise((resolve) => setTimeout(resolve, 10_000));
      stream.enqueue(AUDIO_BYTES.slice(offset, (offset += 1000)));
      if (offset === AUDIO_BYTES.length) stream.close();
    }
    return new Response(new ReadableStream({ pull }), { status: 206 });
  }

  it('resumes a response that is idle for 15 s', async () => {
    const app = await launchWithOwnedTour();
    stallAudio(app, 8000);

    await downloadPack(app);
    await advanceTime(17_000);

    expect(listMediaRequests(app, AUDIO_URL).at(-1).range).toBe('bytes=8000-19999');
    expect(app.getStatus(TOUR_PACK).state).toBe('done');
  });

  it('times out neither a 200 s response nor the requests that wait behind it', async () => {
    const app = await launchWithOwnedTour();
    app.services.faults.interceptRequest = ({ path }) => {
      if (path === AUDIO_URL) return createSlowResponse();
      if (path.endsWith('.mp3')) return new Promise((resolve) => setTimeout(resolve, 190_000));
    };

    await downloadPack(app);
    await advanceTime(200_000);

    const paths = listMediaRequests(app).map(({ path }) => path);
    expect(paths).toEqual([...new Set(paths)]);
    expect(app.getStatus(TOUR_PACK).state).toBe('done');
  });
});

describe('free space', () => {
  it.each([
    [-1, 'failed', 'notEnoughStorage'],
    [0, 'done', null],
  ])('with 1.2 × bytesTotal and %i bytes is %s', async (extraBytes, state, error) => {
    const app = await launchWithOwnedTour();
    const { bytesTotal } = app.getStatus(TOUR_PACK);
    app.services.files.setFreeSpaceBytes(Math.ceil(1.2 * bytesTotal) + extraBytes);

    await downloadPack(app);

    expect(app.getStatus(TOUR_PACK)).toMatchObject({ state, error });
  });

  it('fails and leaves installed packs untouched when the disk fills part-way', async () => {
    const app = await launchWithOwnedTour();
    await downloadPack(app, GUIDE_PACK);
    const installedContents = [...app.services.files.contents];
    interceptMedia(app, AUDIO_URL, () => app.services.files.setFreeSpaceBytes(100));

    await downloadPack(app);

    expect(app.getStatus(TOUR_PACK)).toMatchObject({ state: 'failed', error: 'notEnoughStorage' });
    expect([...app.services.files.contents]).toEqual(expect.arrayContaining(installedContents));
  });
});

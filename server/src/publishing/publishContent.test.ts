import { readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { packRecordsSchema } from '@ambavi/contract';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { formatPackKey } from '../database/draft.ts';
import { readPublishedCatalogue } from '../database/publishedState.ts';
import { useTestDatabase } from '../testing/useTestDatabase.ts';
import { formatPlan } from './formatPlan.ts';
import { computeMd5 } from './media/mediaFiles.ts';
import { type PublishOptions, previewPublication, publishContent } from './publishContent.ts';
import { createBasemap } from './testing/basemapFixture.ts';
import {
  type ContentFixture,
  FREE_SIGHT_FILE,
  PHOTO_ENTRY,
  STOP_IDS,
  TOUR_FILE,
  createSchematic,
  createTexts,
  readTone,
} from './testing/contentFixture.ts';
import {
  getPublishedPath,
  readDestination,
  readMedia,
  readPacks,
  readSight,
} from './testing/publishedMedia.ts';
import { usePublishedFixture } from './testing/usePublishedFixture.ts';

const STOP_FILE = 'town/sights/stop-1.yaml';

const { database } = await useTestDatabase();
const createPublishedFixture = usePublishedFixture(database);
let fixture: ContentFixture;

beforeEach(async () => {
  fixture = await createPublishedFixture();
});

function publish(options: Partial<PublishOptions> = {}) {
  return publishContent(database, { ...fixture.directories, ...options });
}

async function listPackFiles(packKey: string, fileType?: string) {
  const { files } = (await readPacks(database))[packKey]!;
  return files.filter((file) => !fileType || file.fileType === fileType);
}

async function readPackRecords(packKey: string) {
  const [textFile] = await listPackFiles(packKey, 'text');
  return packRecordsSchema.parse(JSON.parse(String(await readMedia(fixture, textFile!.url))));
}

describe('packs', () => {
  it('lists files with their true sizes and hashes', async () => {
    for (const { url, md5, sizeBytes } of await listPackFiles('tour/walk/en')) {
      const bytes = await readMedia(fixture, url);
      expect([computeMd5(bytes), bytes.length]).toEqual([md5, sizeBytes]);
    }
  });

  it('holds every media file that its records refer to', async () => {
    const urls = JSON.stringify(await readPackRecords('tour/walk/ru')).match(/\/media\/[^"]+/g)!;

    expect((await listPackFiles('tour/walk/ru')).map(({ url }) => url)).toEqual(
      expect.arrayContaining(urls),
    );
  });

  it('holds the stops in order, with one language of audio and English as the fallback', async () => {
    const { sights } = await readPackRecords('tour/walk/ru');

    expect(sights.map(({ id }) => id)).toEqual(STOP_IDS);
    expect(Object.keys(sights[0]!.audio)).toEqual(['ru']);
    expect(Object.keys(sights[0]!.description)).toEqual(['en', 'ru']);
  });

  it('puts only the sights outside tours in the guide', async () => {
    expect(await readPackRecords('guide/town/ka')).toMatchObject({
      tour: null,
      sights: [{ id: 'free' }],
    });
    expect(await listPackFiles('guide/town/ka', 'audio')).toEqual([]);
  });

  it('archives the same 512 px tiles that are served singly', async () => {
    const [archive] = await listPackFiles('tour/walk/en', 'tiles');
    const { tileRegionId } = await readDestination(database);

    const tile = Buffer.from(unzipSync(await readMedia(fixture, archive!.url))['8/159/95']!);

    const tilePath = path.join(
      fixture.directories.mediaDirectory,
      'tiles',
      tileRegionId,
      '8/159/95.png',
    );
    expect(tile).toEqual(await readFile(tilePath));
    expect(await sharp(tile).metadata()).toMatchObject({ format: 'png', width: 512, height: 512 });
  });
});

describe('source data', () => {
  it('publishes the illustration, with no credit, while a listed photo is not supplied', async () => {
    await fixture.editRecord(STOP_FILE, { photos: [PHOTO_ENTRY] });

    await publish();

    expect((await readSight(database, 'stop-1')).images).toMatchObject([{ credit: null }]);
  });

  it('publishes a supplied photo with its credit, whatever the case of its name', async () => {
    const photo = sharp({ create: { width: 40, height: 30, channels: 3, background: 'red' } });
    await fixture.writeSourceFile('photos/View.JPG', await photo.jpeg().toBuffer());
    await fixture.editRecord(STOP_FILE, { photos: [PHOTO_ENTRY] });

    await publish();

    expect((await readSight(database, 'stop-1')).images).toMatchObject([
      { credit: { author: 'Test author' } },
    ]);
  });

  it.each([
    ['mp3', 3],
    ['m4a', 2],
  ] as const)('publishes an %s recording as it is', async (extension, durationSec) => {
    const bytes = await readTone(extension);
    await fixture.writeSourceFile(`audio/en/stop-1.${extension.toUpperCase()}`, bytes);

    await publish();

    const url = `/media/${computeMd5(bytes)}.${extension}`;
    expect((await readSight(database, 'stop-1')).audio.en).toEqual({
      url,
      durationSec,
      isSynthetic: false,
    });
  });

  it('replaces the schematic map with a basemap that has streets', async () => {
    expect((await readDestination(database)).tileRegion?.isSchematic).toBe(true);
    await fixture.writeSourceFile('basemap.pmtiles', createBasemap('minor_road'));

    await publish();

    expect((await readDestination(database)).tileRegion).toEqual({
      isSchematic: false,
      minZoom: 8,
      maxZoom: 17,
    });
  });
});

describe('a later publish', () => {
  it('builds nothing and keeps the cursor when the content is unchanged', async () => {
    const { cursor } = await readPublishedCatalogue(database);
    const onProgress = vi.fn();

    expect(await publish({ onProgress })).toMatchObject({ hasChanges: false, cursor });
    expect(onProgress).not.toHaveBeenCalled();
  });

  it('changes nothing and rewrites no file after the cache is lost', async () => {
    const [archive] = await listPackFiles('tour/walk/en', 'tiles');
    const { mtimeMs } = await stat(getPublishedPath(fixture, archive!.url));
    await rm(path.join(fixture.directories.mediaDirectory, 'cache'), { recursive: true });

    expect(await publish()).toMatchObject({ hasChanges: false });
    expect(await stat(getPublishedPath(fixture, archive!.url))).toMatchObject({ mtimeMs });
  });

  it('restores a deleted media file', async () => {
    const { url } = (await readSight(database, 'stop-1')).audio.en!;
    await rm(getPublishedPath(fixture, url));

    await publish();

    expect(url).toContain(computeMd5(await readMedia(fixture, url)));
  });

  it('raises only the Russian pack after an edit to Russian text and audio', async () => {
    await fixture.editRecord(STOP_FILE, {
      description: { ...createTexts('Sight1', 130), ru: createTexts('Другое', 90).ru },
      narration: { en: 'Stop 1.', ru: 'Совсем другой рассказ.', ka: 'გაჩერება 1.' },
    });

    const { packVersionChanges } = await publish();

    expect(packVersionChanges.map(formatPackKey)).toEqual(['tour/walk/ru']);
  });

  it('changes the region id when the map changes', async () => {
    const { tileRegionId } = await readDestination(database);
    await fixture.writeContentFile(
      'town/schematic.geojson',
      JSON.stringify(createSchematic('Renamed Street')),
    );

    await publish();

    expect((await readDestination(database)).tileRegionId).not.toBe(tileRegionId);
  });

  it('leaves the catalogue as it was when the content is invalid', async () => {
    const expectedCatalogue = await readPublishedCatalogue(database);
    await fixture.editRecord(STOP_FILE, { lat: 'north' });

    await expect(publish()).rejects.toThrow('stop-1.yaml:6: lat: expected a number');
    expect(await readPublishedCatalogue(database)).toEqual(expectedCatalogue);
  });

  it('commits once when two run at the same time', async () => {
    await fixture.editRecord(FREE_SIGHT_FILE, { narration: { en: 'A new story.', ru: 'Новая.' } });

    const results = await Promise.all([publish(), publish()]);

    expect(results.map(({ hasChanges }) => hasChanges).sort()).toEqual([false, true]);
  });

  it('shows the plan of a dry run, and publishes nothing', async () => {
    const expectedCatalogue = await readPublishedCatalogue(database);
    await fixture.removeContentFile('general/tips/cash.yaml');
    await fixture.editRecord(FREE_SIGHT_FILE, { narration: { en: 'New.', ru: 'Остановка 6.' } });

    const plan = await previewPublication(database, fixture.directories);

    expect(formatPlan(plan).split('\n')).toEqual([
      'Change destinations (1): town',
      'Change sights (1): free',
      'Remove tips (1): cash',
      'Pack guide/town/en: version 1 -> 2',
    ]);
    expect(await readPublishedCatalogue(database)).toEqual(expectedCatalogue);
  });
});

describe('removing a tour', () => {
  beforeEach(() => fixture.removeContentFile(TOUR_FILE));

  async function removeStops() {
    for (const stopId of STOP_IDS) await fixture.removeContentFile(`town/sights/${stopId}.yaml`);
  }

  it('needs allowWithdrawal', async () => {
    await removeStops();

    await expect(publish()).rejects.toThrow('--allow-withdrawal');
  });

  it('keeps its pack for its owners', async () => {
    const expectedFiles = await listPackFiles('tour/walk/en');
    await removeStops();

    await publish({ allowWithdrawal: true });

    expect(await listPackFiles('tour/walk/en')).toEqual(expectedFiles);
  });

  it('keeps its stops out of the free guide', async () => {
    for (const stopId of STOP_IDS) {
      await fixture.editRecord(`town/sights/${stopId}.yaml`, {
        description: createTexts(stopId, 50),
      });
    }

    await publish({ allowWithdrawal: true });

    expect((await readPackRecords('guide/town/en')).sights).toMatchObject([{ id: 'free' }]);
  });
});

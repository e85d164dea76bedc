import { createHash } from 'node:crypto';

import { zipSync } from 'fflate';

import { commitPublication } from '../../../../server/src/database/commitPublication.ts';
import {
  createDestination,
  createDraft,
  createSight,
  createTour,
} from '../../../../server/src/testing/drafts.ts';
import { writeMediaFile } from '../../../../server/src/testing/testServer.ts';
import { createSeededBytes } from './random';

export const TOUR_REF = { packType: 'tour', ownerId: 'old-town', lang: 'en' } as const;
export const GUIDE_REF = { packType: 'guide', ownerId: 'tbilisi', lang: 'en' } as const;

const TILES_PER_ARCHIVE = 20;
const TILE_BYTES = 3000;

export function computeMd5(bytes) {
  return createHash('md5').update(bytes).digest('hex');
}

/**
 * Publishes a tour and a guide that share a region. Each `version` changes the tour's first track
 * and one tile archive. Resolves to each pack's expected files on the phone: MD5 by path.
 */
export async function publishPacks(database, mediaDirectory, { version, trackSizesBytes }) {
  const tileRegionId = `tbilisi-${version}`;
  const tileRegion = { isSchematic: true, minZoom: 10, maxZoom: 17 };
  const destination = { ...createDestination(), tileRegionId, tileRegion };
  const expectedByUrl = new Map();

  async function addFile(fileType, extension, bytes, tiles?) {
    const url = await writeMediaFile(mediaDirectory, bytes, extension);
    expectedByUrl.set(url, tiles ?? [[url.slice(1), url.slice(7, 39)]]);
    return { url, fileType, sizeBytes: bytes.length, md5: url.slice(7, 39) };
  }

  function addArchive(column, seed) {
    const tiles = Array.from({ length: TILES_PER_ARCHIVE }, (_, row) => [
      `17/${column}/${row}`,
      createSeededBytes(`${seed}/${row}`, TILE_BYTES),
    ]);
    const bytes = zipSync(Object.fromEntries(tiles), { level: 0, mtime: '2026-01-01' });
    const expectedTiles = tiles.map(([name, tile]) => [
      `tiles/${tileRegionId}/${name}`,
      computeMd5(tile),
    ]);
    return addFile('tiles', 'zip', bytes, expectedTiles);
  }

  async function addSight(id, seed, sizeBytes) {
    const narration = createSeededBytes(seed, sizeBytes);
    return { record: createSight(id, narration), file: await addFile('audio', 'mp3', narration) };
  }

  const sharedFiles = [
    await addFile('photo', 'webp', createSeededBytes('cover', 30_000)),
    await addArchive(1, 'unchanged'),
    await addArchive(2, `version ${version}`),
  ];
  async function createPack(ref, tour, sights) {
    const records = { destination, tour, sights: sights.map(({ record }) => record) };
    const textFile = await addFile('text', 'json', Buffer.from(JSON.stringify(records)));
    return {
      ...ref,
      tileRegionId,
      files: [textFile, ...sharedFiles, ...sights.map(({ file }) => file)],
    };
  }

  const stops = [];
  for (const [index, sizeBytes] of trackSizesBytes.entries()) {
    stops.push(
      await addSight(
        `stop-${index}`,
        index === 0 ? `first ${version}` : `stop ${index}`,
        sizeBytes,
      ),
    );
  }
  const park = await addSight('park', 'park', 50_000);
  const tour = createTour(
    'old-town',
    stops.map(({ record }) => record.id),
  );
  const packs = [
    await createPack(TOUR_REF, tour, stops),
    await createPack(GUIDE_REF, null, [park]),
  ];
  const sights = [...stops, park].map(({ record }) => record);
  await commitPublication(
    database,
    createDraft({ destinations: [destination], tours: [tour], sights, packs }),
  );
  return Object.fromEntries(
    packs.map(({ packType, files }) => [
      packType,
      new Map(files.flatMap(({ url }) => expectedByUrl.get(url))),
    ]),
  );
}

import { strToU8 } from 'fflate';

import {
  type CatalogueRecords,
  getMediaFileName,
  type Language,
  LANGUAGES,
  type PackFile,
  type PackManifest,
  packRecordsSchema,
  type PackType,
  type Sight,
  type Tour,
} from '@ambavi/contract';

import { addMedia, createTileArchive, mediaByUrl } from './fixedMedia';

export interface PackId {
  packType: PackType;
  ownerId: string;
  lang: Language;
}

export interface FakePublication {
  /** With the versions and sizes of their packs. */
  records: CatalogueRecords;
  manifests: Map<string, PackManifest>;
}

export function getPackKey({ packType, ownerId, lang }: PackId): string {
  return `${packType}/${ownerId}/${lang}`;
}

function createPackFile(url: string, fileType: PackFile['fileType']): PackFile {
  const bytes = mediaByUrl.get(url);
  if (!bytes) throw new Error(`url "${url}" is not a fake media file`);
  return { url, fileType, sizeBytes: bytes.length, md5: getMediaFileName(url).slice(0, 32) };
}

function findPackSights(records: CatalogueRecords, ownerId: string, tour?: Tour): Sight[] {
  if (tour) return records.sights.filter(({ id }) => tour.stopIds.includes(id));
  const stopIds = new Set(records.tours.flatMap((anyTour) => anyTour.stopIds));
  return records.sights.filter(
    (sight) => sight.destinationId === ownerId && !stopIds.has(sight.id),
  );
}

function createManifest(
  records: CatalogueRecords,
  packId: PackId,
  previous?: PackManifest,
): PackManifest {
  const { packType, ownerId, lang } = packId;
  const tour = records.tours.find(({ id }) => packType === 'tour' && id === ownerId);
  const packRecords = packRecordsSchema.parse({
    destination: records.destinations.find(({ id }) => id === (tour?.destinationId ?? ownerId)),
    tour: tour ?? null,
    sights: findPackSights(records, ownerId, tour).map((sight) => ({
      ...sight,
      audio: { [lang]: sight.audio[lang] },
    })),
  });
  const { destination, sights } = packRecords;
  const images = [destination, tour, ...sights].flatMap((record) => record?.images ?? []);
  const textUrl = addMedia(strToU8(JSON.stringify(packRecords)), 'json');
  if (previous?.files[0]?.url === textUrl) return previous;
  return {
    version: (previous?.version ?? 0) + 1,
    tileRegionId: destination.tileRegionId,
    files: [
      createPackFile(textUrl, 'text'),
      ...images
        .flatMap((image) => [image.url, image.thumbnailUrl])
        .map((url) => createPackFile(url, 'photo')),
      ...sights
        .flatMap((sight) => sight.audio[lang] ?? [])
        .map(({ url }) => createPackFile(url, 'audio')),
      createPackFile(createTileArchive(destination.tileRegionId), 'tiles'),
    ],
  };
}

/** Builds every pack of `records`. A pack's version rises when it differs from `previous`. */
export function createPublication(
  records: CatalogueRecords,
  previous?: FakePublication,
): FakePublication {
  const manifests = new Map<string, PackManifest>();

  function addPacks(packType: PackType, ownerId: string): Tour['packs'] {
    const summaries: Tour['packs'] = {};
    for (const lang of LANGUAGES) {
      const packId = { packType, ownerId, lang };
      const manifest = createManifest(records, packId, previous?.manifests.get(getPackKey(packId)));
      manifests.set(getPackKey(packId), manifest);
      const sizeBytes = manifest.files.reduce((sum, file) => sum + file.sizeBytes, 0);
      summaries[lang] = { version: manifest.version, sizeBytes };
    }
    return summaries;
  }

  const tours = records.tours.map((tour) => {
    const packs = addPacks('tour', tour.id);
    const version = Math.max(...Object.values(packs).map((pack) => pack.version));
    return { ...tour, packs, version, packSizeBytes: packs.en?.sizeBytes ?? 0 };
  });
  const destinations = records.destinations.map((destination) => ({
    ...destination,
    guides: addPacks('guide', destination.id),
  }));
  return { records: { ...records, tours, destinations }, manifests };
}

import { createHash } from 'node:crypto';

import type { CatalogueImage, Language, PackFile, PackType, Sight, Tip } from '@ambavi/contract';

import type {
  DraftDestination,
  DraftPack,
  DraftTour,
  PublicationDraft,
} from '../database/draft.ts';

function computeMd5(content: string | Buffer): string {
  return createHash('md5').update(content).digest('hex');
}

export function getMediaUrl(content: string | Buffer, extension: string): string {
  return `/media/${computeMd5(content)}.${extension}`;
}

function createImage(content: string): CatalogueImage {
  return {
    url: getMediaUrl(content, 'webp'),
    thumbnailUrl: getMediaUrl(`${content} thumbnail`, 'webp'),
    credit: null,
  };
}

export function createDestination(id = 'tbilisi'): DraftDestination {
  return {
    id,
    name: { en: id },
    tagline: { en: 'A tagline' },
    region: 'Kartli',
    sortOrder: 1,
    centerLat: 41.69,
    centerLng: 44.8,
    bbox: [44.7, 41.6, 44.9, 41.8],
    coverUrl: createImage(id).url,
    images: [createImage(id)],
    tileRegionId: `${id}-1`,
    tileRegion: null,
  };
}

/** The sight's English track is the file whose content is `narration`. */
export function createSight(id: string, narration = `${id} narration`): Sight {
  return {
    id,
    destinationId: 'tbilisi',
    name: { en: id, ka: 'ნარიყალა' },
    aliases: [],
    sightType: 'fortress',
    description: { en: 'A description' },
    visitorInfo: null,
    lat: 41.688,
    lng: 44.808,
    radiusM: null,
    photoUrls: [],
    images: [createImage(id)],
    audio: { en: { url: getMediaUrl(narration, 'mp3'), durationSec: 60, isSynthetic: true } },
  };
}

export function createTour(id: string, stopIds: string[]): DraftTour {
  return {
    id,
    destinationId: 'tbilisi',
    title: { en: id },
    description: { en: 'A description' },
    theme: 'history',
    travelMode: 'walk',
    stopIds,
    durationMin: 60,
    distanceM: 1000,
    polyline: '',
    legs: [],
    images: [createImage(id)],
    productId: `product.${id}`,
  };
}

export function createTip(id: string, body = 'A body'): Tip {
  return { id, destinationId: null, category: 'money', title: { en: id }, body: { en: body } };
}

export function createPackFile(content: string, fileType: 'text' | 'audio' = 'text'): PackFile {
  return {
    url: getMediaUrl(content, fileType === 'text' ? 'json' : 'mp3'),
    sizeBytes: content.length,
    md5: computeMd5(content),
    fileType,
  };
}

export function createPack(
  packType: PackType,
  ownerId: string,
  { lang = 'en', content = 'texts' }: { lang?: Language; content?: string } = {},
): DraftPack {
  return { packType, ownerId, lang, tileRegionId: 'tbilisi-1', files: [createPackFile(content)] };
}

/** Tour `old-town` visits `narikala`, tour `art` visits `gallery`, and `park` is free. */
export function createDraft(overrides: Partial<PublicationDraft> = {}): PublicationDraft {
  return {
    destinations: [createDestination()],
    tours: [createTour('old-town', ['narikala']), createTour('art', ['gallery'])],
    sights: [createSight('narikala'), createSight('gallery'), createSight('park')],
    places: [],
    tips: [createTip('cash')],
    packs: [createPack('tour', 'old-town'), createPack('guide', 'tbilisi')],
    ...overrides,
  };
}

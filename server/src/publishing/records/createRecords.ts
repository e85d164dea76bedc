import {
  type CatalogueImage,
  LANGUAGES,
  type Place,
  type Sight,
  type Tip,
  encodePolyline,
  roundUpToMinutes,
} from '@ambavi/contract';

import type { DraftDestination, DraftTour } from '../../database/draft.ts';
import { getRequiredValue } from '../buildContext.ts';
import {
  type DestinationEntry,
  type IllustratedEntry,
  type PlaceEntry,
  type SightEntry,
  type TipEntry,
  type TourEntry,
  getNarration,
} from '../content/content.ts';
import { getTrackKey } from '../media/audioSources.ts';
import { WORDS_PER_MINUTE } from '../media/speech.ts';
import { MAX_ZOOM, MIN_ZOOM } from '../tiles/selectTiles.ts';
import type { BuiltAssets } from './builtAssets.ts';

function createImages(entry: IllustratedEntry, assets: BuiltAssets): CatalogueImage[] {
  return assets.getImages(entry).map(({ image, thumbnail, credit }) => ({
    url: image.url,
    thumbnailUrl: thumbnail.url,
    credit,
  }));
}

export function createDestination(entry: DestinationEntry, assets: BuiltAssets): DraftDestination {
  const { id, name, tagline, region, sortOrder, center, bbox } = entry;
  const images = createImages(entry, assets);
  const builtRegion = assets.regions.get(id);
  return {
    id,
    name,
    tagline,
    region,
    sortOrder,
    centerLat: center.lat,
    centerLng: center.lng,
    bbox,
    coverUrl: images[0]?.url ?? '',
    images,
    tileRegionId: builtRegion?.tileRegionId ?? `${id}-pending`,
    tileRegion: builtRegion
      ? { isSchematic: builtRegion.isSchematic, minZoom: MIN_ZOOM, maxZoom: MAX_ZOOM }
      : null,
  };
}

export function createSight(entry: SightEntry, assets: BuiltAssets): Sight {
  const { id, destinationId, name, aliases, sightType, description, lat, lng } = entry;
  const images = createImages(entry, assets);
  const audio: Sight['audio'] = {};
  for (const language of LANGUAGES) {
    const track = assets.tracks.get(getTrackKey(id, language));
    if (!track) continue;
    const { file, durationSec, isSynthetic } = track;
    audio[language] = { url: file.url, durationSec, isSynthetic };
  }
  return {
    id,
    destinationId,
    name,
    aliases,
    sightType,
    description,
    visitorInfo: entry.visitorInfo ?? null,
    lat,
    lng,
    radiusM: entry.radiusM ?? null,
    photoUrls: images.map(({ url }) => url),
    images,
    audio,
  };
}

/** Derived from the English text, so that no pack depends on the audio of another language. */
function estimateListeningDurationS(stop: SightEntry): number {
  const wordCount = getNarration(stop, 'en')?.split(/\s+/).length ?? 0;
  return (wordCount / WORDS_PER_MINUTE) * 60;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function createTour(entry: TourEntry, stops: SightEntry[], assets: BuiltAssets): DraftTour {
  const { id, destinationId, title, description, theme, travelMode, stopIds, productId } = entry;
  const { path, legs } = getRequiredValue(assets.routes, id);
  const durationsS = [
    ...legs.map((leg) => leg.durationS),
    ...stops.map(estimateListeningDurationS),
  ];
  return {
    id,
    destinationId,
    title,
    description,
    theme,
    travelMode,
    stopIds,
    durationMin: roundUpToMinutes(sumValues(durationsS)),
    distanceM: sumValues(legs.map((leg) => leg.distanceM)),
    polyline: encodePolyline(path),
    legs,
    images: createImages(entry, assets),
    productId,
  };
}

export function createPlace(entry: PlaceEntry): Place {
  const { id, destinationId, category, name, description, lat, lng } = entry;
  const { hoursText = null, eventStart = null, eventEnd = null } = entry;
  return {
    id,
    destinationId,
    category,
    name,
    description,
    lat,
    lng,
    hoursText,
    eventStart,
    eventEnd,
  };
}

export function createTip({ id, destinationId, category, title, body }: TipEntry): Tip {
  return { id, destinationId, category, title, body };
}

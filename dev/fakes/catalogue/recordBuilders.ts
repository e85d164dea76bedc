import {
  type Coordinate,
  type Destination,
  encodePolyline,
  estimateWalkingDurationS,
  getDistanceM,
  getPathLengthM,
  type Language,
  LANGUAGES,
  type LocalizedText,
  type Place,
  roundUpToMinutes,
  type Sight,
  type Tour,
} from '@ambavi/contract';

import { createAudioTrack, createImage } from './fixedMedia';

const BOUNDING_BOX_RADIUS_DEGREES = 0.05;

export function createText(en: string, ru: string, ka: string): LocalizedText {
  return { en, ru, ka };
}

function createDescription({ en, ru, ka }: LocalizedText): LocalizedText {
  return createText(`The story of ${en}.`, `История: ${ru}.`, `ამბავი: ${ka}.`);
}

export function createDestination(
  fields: Pick<Destination, 'id' | 'name' | 'tagline' | 'region' | 'sortOrder'>,
  { lat, lng }: Coordinate,
): Destination {
  const cover = createImage(fields.id);
  const radius = BOUNDING_BOX_RADIUS_DEGREES;
  return {
    ...fields,
    centerLat: lat,
    centerLng: lng,
    bbox: [lng - radius, lat - radius, lng + radius, lat + radius],
    coverUrl: cover.url,
    images: [cover],
    tileRegionId: `${fields.id}-1`,
    tileRegion: { isSchematic: false, minZoom: 10, maxZoom: 17 },
    guides: {},
    updatedAt: '2026-01-01T00:00:00.000Z',
  };
}

export function createSight(
  fields: Pick<Sight, 'id' | 'destinationId' | 'name' | 'sightType' | 'lat' | 'lng'> &
    Partial<Sight>,
  audioLanguages: readonly Language[] = LANGUAGES,
): Sight {
  const image = createImage(fields.id);
  return {
    aliases: [],
    description: createDescription(fields.name),
    visitorInfo: null,
    radiusM: null,
    photoUrls: [image.url],
    images: [image],
    audio: Object.fromEntries(
      audioLanguages.map((lang) => [lang, createAudioTrack(`${fields.id}/${lang}`)]),
    ),
    ...fields,
  };
}

export function createTour(
  fields: Pick<Tour, 'id' | 'destinationId' | 'title' | 'theme'>,
  stops: Sight[],
): Tour {
  const distanceM = Math.round(getPathLengthM(stops));
  const listeningS = stops.reduce((sum, stop) => sum + (stop.audio.en?.durationSec ?? 0), 0);
  const legs = stops.slice(1).map((stop, index) => {
    const legDistanceM = Math.round(getDistanceM(stops[index] ?? stop, stop));
    return {
      distanceM: legDistanceM,
      durationS: Math.round(estimateWalkingDurationS(legDistanceM)),
    };
  });
  return {
    ...fields,
    description: createDescription(fields.title),
    travelMode: 'walk',
    stopIds: stops.map((stop) => stop.id),
    durationMin: roundUpToMinutes(estimateWalkingDurationS(distanceM) + listeningS),
    distanceM,
    polyline: encodePolyline(stops),
    legs,
    images: [createImage(fields.id)],
    productId: `tour_${fields.id.replaceAll('-', '_')}`,
    packSizeBytes: 0,
    version: 0,
    packs: {},
    isWithdrawn: false,
  };
}

export function createPlace(
  fields: Pick<Place, 'id' | 'destinationId' | 'category' | 'name' | 'lat' | 'lng'> &
    Partial<Place>,
): Place {
  return {
    description: createDescription(fields.name),
    hoursText: fields.category === 'event' ? null : '10:00–22:00',
    eventStart: null,
    eventEnd: null,
    ...fields,
  };
}

import { getDistanceM, getPathLengthM } from '@ambavi/contract';

import {
  type Content,
  type SightEntry,
  type TourEntry,
  listStops,
  listWaypointLegs,
} from '../content/content.ts';
import { type ContentError, createFieldError } from '../content/contentError.ts';
import { getPhotoKey } from '../content/sourceData.ts';
import { findDuplicates } from './findDuplicates.ts';

const MIN_STOP_SPACING_M = 40;
const MAX_WALK_DISTANCE_M = 6000;

function createStopError(tour: TourEntry, stopId: string, message: string): ContentError {
  return createFieldError(tour.source, ['stopIds', tour.stopIds.lastIndexOf(stopId)], message);
}

function checkStopIds(tour: TourEntry, declaredSightIds: Set<string>): ContentError[] {
  const arrivalIds = tour.stopIds.slice(1);
  return [
    ...tour.stopIds
      .filter((stopId) => !declaredSightIds.has(stopId))
      .map((stopId) => createStopError(tour, stopId, `references unknown sight "${stopId}"`)),
    ...findDuplicates(tour.stopIds, String).map(({ duplicate }) =>
      createStopError(tour, duplicate, `lists sight "${duplicate}" twice`),
    ),
    ...[...tour.waypoints.keys()]
      .filter((stopId) => !arrivalIds.includes(stopId))
      .map((stopId) =>
        createFieldError(tour.source, ['waypoints', stopId], `no leg arrives at "${stopId}"`),
      ),
  ];
}

function checkStopLocations(tour: TourEntry, stops: SightEntry[]): ContentError[] {
  return stops.flatMap((stop, index) => {
    if (stop.destinationId !== tour.destinationId) {
      const message = `sight "${stop.id}" belongs to destination "${stop.destinationId}"`;
      return [createStopError(tour, stop.id, message)];
    }
    return stops.slice(0, index).flatMap((earlierStop) => {
      const distanceM = Math.floor(getDistanceM(earlierStop, stop));
      if (distanceM >= MIN_STOP_SPACING_M) return [];
      const message = `"${stop.id}" is ${distanceM} m from "${earlierStop.id}"; the minimum is ${MIN_STOP_SPACING_M} m`;
      return [createStopError(tour, stop.id, message)];
    });
  });
}

function checkStopImages(tour: TourEntry, stops: SightEntry[]): ContentError[] {
  const images = stops.flatMap(({ id, illustration, photos }) => [
    { id, label: `illustration "${illustration}"` },
    ...photos.map(({ file }) => ({ id, label: `photo "${getPhotoKey(file)}"` })),
  ]);
  return findDuplicates(images, ({ label }) => label).map(({ duplicate, original }) =>
    createStopError(
      tour,
      duplicate.id,
      `"${duplicate.id}" and "${original.id}" both show ${duplicate.label}`,
    ),
  );
}

function checkWalkDistance(tour: TourEntry, content: Content): ContentError[] {
  const distanceM = Math.round(getPathLengthM(listWaypointLegs(tour, content).flat()));
  if (tour.travelMode !== 'walk' || distanceM <= MAX_WALK_DISTANCE_M) return [];
  const message = `the walk is ${distanceM} m long; the maximum is ${MAX_WALK_DISTANCE_M} m`;
  return [createFieldError(tour.source, ['stopIds'], message)];
}

export function checkTours(content: Content, declaredSightIds: Set<string>): ContentError[] {
  const productErrors = findDuplicates(content.tours, ({ productId }) => productId).map(
    ({ duplicate, original }) =>
      createFieldError(duplicate.source, ['productId'], `is also used by tour "${original.id}"`),
  );
  const stopErrors = content.tours.flatMap((tour) => {
    const stops = [...new Set(listStops(tour, content))];
    return [
      ...checkStopIds(tour, declaredSightIds),
      ...checkStopLocations(tour, stops),
      ...checkStopImages(tour, stops),
      ...checkWalkDistance(tour, content),
    ];
  });
  return [...productErrors, ...stopErrors];
}

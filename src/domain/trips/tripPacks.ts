import type { Language, Tour } from '@ambavi/contract';

import { isTourOwned } from '../access';
import type { Catalogue } from '../catalogue';
import { findPackSummary, getPackKey, type PackRef } from '../packs';
import { findStops, isSight } from './stops';
import type { Trip } from './trip';

interface PackContext {
  catalogue: Catalogue;
  ownedProducts: Record<string, unknown>;
  installedByKey: Record<string, unknown>;
  lang: Language;
}

/**
 * Returns the published packs that `trip` needs offline and that are not installed: an owned
 * tour for each of its stops, and a city guide for free sights or for a map that no tour brings.
 */
export function findMissingPacks(trip: Trip, context: PackContext): PackRef[] {
  const { catalogue, ownedProducts, installedByKey, lang } = context;
  const createTourRef = ({ id }: Tour): PackRef => ({ packType: 'tour', ownerId: id, lang });
  const isInstalled = (ref: PackRef): boolean => getPackKey(ref) in installedByKey;
  const neededTours = new Set<Tour>();
  const mapDestinationIds = new Set<string>();
  const freeSightDestinationIds = new Set<string>();

  for (const { record } of findStops(catalogue, trip.items)) {
    mapDestinationIds.add(record.destinationId);
    if (!isSight(record)) continue;
    const tours = catalogue.toursBySightId.get(record.id) ?? [];
    if (tours.length === 0) freeSightDestinationIds.add(record.destinationId);
    const ownedTours = tours.filter((tour) => isTourOwned(tour, ownedProducts));
    const tour = ownedTours.find((owned) => isInstalled(createTourRef(owned))) ?? ownedTours[0];
    if (tour) neededTours.add(tour);
  }
  for (const tour of neededTours) mapDestinationIds.delete(tour.destinationId);

  const guideRefs = [...new Set([...mapDestinationIds, ...freeSightDestinationIds])].map(
    (ownerId): PackRef => ({ packType: 'guide', ownerId, lang }),
  );
  return [...[...neededTours].map(createTourRef), ...guideRefs].filter(
    (ref) => findPackSummary(catalogue, ref) && !isInstalled(ref),
  );
}

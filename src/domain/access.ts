import type { Language, Sight, Tour } from '@ambavi/contract';

import type { Catalogue } from './catalogue';

const PREVIEW_STOP_COUNT = 2;

/** Entitlements keyed by product id; only the keys matter here. */
type OwnedProducts = Record<string, unknown>;

/** `preview` shows text and photos without audio; `locked` shows only the name and a thumbnail. */
export type SightAccess = 'full' | 'preview' | 'locked';

export type AudioAvailability = 'available' | 'textOnly' | 'missingLanguage' | 'needsPurchase';

export function isTourOwned(tour: Tour, ownedProducts: OwnedProducts): boolean {
  return tour.productId in ownedProducts;
}

/** A withdrawn tour is listed for its owners only. */
export function isTourListed(tour: Tour, ownedProducts: OwnedProducts): boolean {
  return !tour.isWithdrawn || isTourOwned(tour, ownedProducts);
}

/** Returns an owned tour that contains the sight. */
export function findOwnedTour(
  sightId: string,
  catalogue: Catalogue,
  ownedProducts: OwnedProducts,
): Tour | undefined {
  return catalogue.toursBySightId.get(sightId)?.find((tour) => isTourOwned(tour, ownedProducts));
}

export function getSightAccess(
  sightId: string,
  catalogue: Catalogue,
  ownedProducts: OwnedProducts,
): SightAccess {
  const tours = catalogue.toursBySightId.get(sightId);
  if (!tours || findOwnedTour(sightId, catalogue, ownedProducts)) return 'full';
  const isPreviewStop = tours.some((tour) => tour.stopIds.indexOf(sightId) < PREVIEW_STOP_COUNT);
  return isPreviewStop ? 'preview' : 'locked';
}

export function getAudioAvailability(
  sight: Sight,
  lang: Language,
  access: SightAccess,
): AudioAvailability {
  if (!Object.values(sight.audio).some(Boolean)) return 'textOnly';
  if (!sight.audio[lang]) return 'missingLanguage';
  return access === 'full' ? 'available' : 'needsPurchase';
}

import type { CatalogueRecords, Destination, Place, Sight, Tip, Tour } from '@ambavi/contract';

/** The records, indexed for the screens. Each map iterates in the order of its source array. */
export interface Catalogue {
  destinations: Map<string, Destination>;
  tours: Map<string, Tour>;
  sights: Map<string, Sight>;
  places: Map<string, Place>;
  tips: Map<string, Tip>;
  /** A sight that is absent here is outside every tour, and free. */
  toursBySightId: Map<string, Tour[]>;
}

export const EMPTY_RECORDS: CatalogueRecords = {
  destinations: [],
  tours: [],
  sights: [],
  places: [],
  tips: [],
};

function indexById<Entry extends { id: string }>(records: Entry[]): Map<string, Entry> {
  return new Map(records.map((record) => [record.id, record]));
}

export function createCatalogue(records: CatalogueRecords): Catalogue {
  const toursBySightId = new Map<string, Tour[]>();
  for (const tour of records.tours) {
    for (const sightId of tour.stopIds) {
      toursBySightId.set(sightId, [...(toursBySightId.get(sightId) ?? []), tour]);
    }
  }
  const destinations = [...records.destinations].sort(
    (first, second) => first.sortOrder - second.sortOrder,
  );
  return {
    destinations: indexById(destinations),
    tours: indexById(records.tours),
    sights: indexById(records.sights),
    places: indexById(records.places),
    tips: indexById(records.tips),
    toursBySightId,
  };
}

export function getTourStops(catalogue: Catalogue, tour: Tour): Sight[] {
  return tour.stopIds.flatMap((sightId) => catalogue.sights.get(sightId) ?? []);
}

export function filterByDestination<Entry extends { destinationId: string | null }>(
  records: Map<string, Entry>,
  destinationId: string,
): Entry[] {
  return [...records.values()].filter((record) => record.destinationId === destinationId);
}

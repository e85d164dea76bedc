import type { Coordinate, Language } from '@ambavi/contract';
import type { z } from 'zod';

import type { RecordSource } from './contentError.ts';
import type {
  destinationFileSchema,
  placeFileSchema,
  sightFileSchema,
  tipFileSchema,
  tourFileSchema,
} from './contentSchemas.ts';

export type Entry<Schema extends z.ZodType, DestinationId = string> = z.infer<Schema> & {
  id: string;
  destinationId: DestinationId;
  source: RecordSource;
};

export type DestinationEntry = Entry<typeof destinationFileSchema>;
export type SightEntry = Entry<typeof sightFileSchema>;
export type TourEntry = Entry<typeof tourFileSchema>;
export type PlaceEntry = Entry<typeof placeFileSchema>;
export type TipEntry = Entry<typeof tipFileSchema, string | null>;
export type IllustratedEntry = DestinationEntry | SightEntry | TourEntry;

/** The editors' files, each list in a stable order. */
export interface Content {
  destinations: DestinationEntry[];
  sights: SightEntry[];
  tours: TourEntry[];
  places: PlaceEntry[];
  tips: TipEntry[];
  /** Keyed by illustration name. */
  illustrationPaths: Map<string, string>;
  /** Keyed by destination id. */
  schematicPaths: Map<string, string>;
}

export function listIllustratedEntries(content: Content): IllustratedEntry[] {
  return [...content.destinations, ...content.tours, ...content.sights];
}

/** Returns the tour's stops in order. An unknown id, which the checks report, is skipped. */
export function listStops(tour: TourEntry, content: Content): SightEntry[] {
  return tour.stopIds.flatMap((stopId) => content.sights.find(({ id }) => id === stopId) ?? []);
}

export function collectStopIds(content: Content): Set<string> {
  return new Set(content.tours.flatMap((tour) => tour.stopIds));
}

/** Returns one path per leg: the previous stop, the editor's waypoints, and the next stop. */
export function listWaypointLegs(tour: TourEntry, content: Content): Coordinate[][] {
  const stops = listStops(tour, content);
  return stops.flatMap((stop, index) => {
    const previousStop = stops[index - 1];
    if (!previousStop) return [];
    const path = [previousStop, ...(tour.waypoints.get(stop.id) ?? []), stop];
    return [path.map(({ lat, lng }) => ({ lat, lng }))];
  });
}

export function getNarration(sight: SightEntry, language: Language): string | undefined {
  return sight.narration?.[language] ?? sight.description[language];
}

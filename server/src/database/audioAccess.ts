import { type CatalogueRecords, getMediaFileName, type Sight, type Tour } from '@ambavi/contract';

import type { AudioFileRow } from './schema.ts';

type TourStops = Pick<Tour, 'id' | 'stopIds'>;

/** Returns the published tours that `draftTours` no longer lists. */
export function findWithdrawnTours(publishedTours: Tour[], draftTours: TourStops[]): Tour[] {
  const draftIds = new Set(draftTours.map((tour) => tour.id));
  return publishedTours.filter((tour) => !draftIds.has(tour.id));
}

/** Returns the sights whose audio needs a token once `draftTours` is published. */
export function findPaidSightIds(publishedTours: Tour[], draftTours: TourStops[]): Set<string> {
  const tours = [...draftTours, ...findWithdrawnTours(publishedTours, draftTours)];
  return new Set(tours.flatMap((tour) => tour.stopIds));
}

export function listAudioFileNames(sight: Sight): string[] {
  return Object.values(sight.audio).map((track) => getMediaFileName(track.url));
}

function findTourIds(tours: TourStops[], sightIds: string[]): string[] {
  return tours
    .filter((tour) => sightIds.some((sightId) => tour.stopIds.includes(sightId)))
    .map((tour) => tour.id)
    .sort();
}

/**
 * A current track opens to the tours that contain its sight, and is free if there are none.
 * A superseded track follows its sight into other tours, but never becomes free.
 */
export function resolveAudioFiles(
  publishedFiles: AudioFileRow[],
  { sights, tours }: CatalogueRecords,
): AudioFileRow[] {
  const sightIdsByFileName = new Map<string, string[]>();
  for (const sight of sights) {
    for (const fileName of new Set(listAudioFileNames(sight))) {
      sightIdsByFileName.set(fileName, [...(sightIdsByFileName.get(fileName) ?? []), sight.id]);
    }
  }
  const currentFiles = [...sightIdsByFileName].map(([fileName, sightIds]) => ({
    fileName,
    sightIds: sightIds.sort(),
    tourIds: findTourIds(tours, sightIds),
  }));
  const supersededFiles = publishedFiles
    .filter((file) => !sightIdsByFileName.has(file.fileName))
    .map((file) => {
      const tourIds = findTourIds(tours, file.sightIds);
      return tourIds.length > 0 ? { ...file, tourIds } : file;
    });
  return [...currentFiles, ...supersededFiles];
}

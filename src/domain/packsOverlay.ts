import type {
  CatalogueRecords,
  Destination,
  Language,
  LocalizedText,
  PackRecords,
  Sight,
  Tour,
} from '@ambavi/contract';

import { type Catalogue, createCatalogue } from './catalogue';
import type { InstalledPack } from './packs';

const UNKNOWN_UPDATE_TIME = new Date(0).toISOString();

/** The pack's text is the one that its audio narrates. */
function overlayText(base: LocalizedText, packed: LocalizedText, lang: Language): LocalizedText {
  return packed[lang] ? { ...base, [lang]: packed[lang] } : base;
}

function overlayDestination(
  base: Destination | undefined,
  packed: PackRecords['destination'],
): Destination {
  if (!base) return { ...packed, guides: {}, updatedAt: UNKNOWN_UPDATE_TIME };
  return { ...base, coverUrl: packed.coverUrl, images: packed.images };
}

function overlayTour(
  base: Tour | undefined,
  packed: NonNullable<PackRecords['tour']>,
  lang: Language,
): Tour {
  if (!base) return { ...packed, packs: {}, packSizeBytes: 0, version: 0, isWithdrawn: true };
  return {
    ...base,
    ...packed,
    productId: base.productId,
    title: overlayText(base.title, packed.title, lang),
    description: overlayText(base.description, packed.description, lang),
  };
}

function overlaySight(base: Sight | undefined, packed: Sight, lang: Language): Sight {
  if (!base) return packed;
  return {
    ...base,
    name: overlayText(base.name, packed.name, lang),
    description: overlayText(base.description, packed.description, lang),
    images: packed.images,
    photoUrls: packed.photoUrls,
    audio: packed.audio[lang] ? { ...base.audio, [lang]: packed.audio[lang] } : base.audio,
  };
}

/** Orders `packs` so that the newest pack in `lang` comes last and wins a conflict. */
function sortByPrecedence(packs: InstalledPack[], lang: Language): InstalledPack[] {
  return [...packs].sort(
    (first, second) =>
      Number(first.ref.lang === lang) - Number(second.ref.lang === lang) ||
      first.sequenceNumber - second.sequenceNumber,
  );
}

/** Returns the server's records with every media URL that an installed pack can resolve offline. */
export function overlayInstalledPacks(
  serverRecords: CatalogueRecords,
  packs: InstalledPack[],
  currentLang: Language,
): Catalogue {
  const { destinations, tours, sights, toursBySightId } = createCatalogue(serverRecords);
  for (const { ref, records } of sortByPrecedence(packs, currentLang)) {
    const { destination, tour } = records;
    destinations.set(
      destination.id,
      overlayDestination(destinations.get(destination.id), destination),
    );
    if (tour) tours.set(tour.id, overlayTour(tours.get(tour.id), tour, ref.lang));
    for (const sight of records.sights) {
      sights.set(sight.id, overlaySight(sights.get(sight.id), sight, ref.lang));
    }
  }
  const catalogue = createCatalogue({
    ...serverRecords,
    destinations: [...destinations.values()],
    tours: [...tours.values()],
    sights: [...sights.values()],
  });
  // A stop that was added after a pack was installed is absent from the pack's stop list, but paid.
  for (const [sightId, serverTours] of toursBySightId) {
    const overlaidTours = catalogue.toursBySightId.get(sightId) ?? [];
    const missingTours = serverTours.filter(
      ({ id }) => !overlaidTours.some((tour) => tour.id === id),
    );
    catalogue.toursBySightId.set(sightId, [...overlaidTours, ...missingTours]);
  }
  return catalogue;
}

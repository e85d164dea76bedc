import {
  LANGUAGES,
  type Language,
  type LocalizedText,
  type PackFile,
  type PackRecords,
} from '@ambavi/contract';

import type { DraftPack } from '../../database/draft.ts';
import type { BuildContext } from '../buildContext.ts';
import {
  type DestinationEntry,
  type SightEntry,
  type TourEntry,
  listStops,
} from '../content/content.ts';
import { getTrackKey } from '../media/audioSources.ts';
import { type MediaFile, storeMediaFile } from '../media/mediaFiles.ts';
import type { BuiltAssets } from './builtAssets.ts';
import { createDestination, createSight, createTour } from './createRecords.ts';

/** What the packs of one tour, or of one destination's guide, hold in every language. */
export interface PackContent {
  destination: DestinationEntry;
  /** `null` for a guide. */
  tour: TourEntry | null;
  sights: SightEntry[];
}

export function listPackContents(
  content: BuildContext['content'],
  paidSightIds: Set<string>,
): PackContent[] {
  return content.destinations.flatMap((destination) => {
    const tours = content.tours.filter(({ destinationId }) => destinationId === destination.id);
    const freeSights = content.sights.filter(
      ({ id, destinationId }) => destinationId === destination.id && !paidSightIds.has(id),
    );
    return [
      ...tours.map((tour) => ({ destination, tour, sights: listStops(tour, content) })),
      { destination, tour: null, sights: freeSights },
    ];
  });
}

export function getPackOwner({
  destination,
  tour,
}: PackContent): Pick<DraftPack, 'packType' | 'ownerId'> {
  return tour
    ? { packType: 'tour', ownerId: tour.id }
    : { packType: 'guide', ownerId: destination.id };
}

/** Keeps English, the fallback, so that an edit in a third language leaves the pack unchanged. */
function selectLanguage(text: LocalizedText, language: Language): LocalizedText {
  return { en: text.en, [language]: text[language] };
}

function createPackRecords(
  { destination, tour, sights }: PackContent,
  language: Language,
  assets: BuiltAssets,
): PackRecords {
  return {
    destination: createDestination(destination, assets),
    tour: tour && {
      ...createTour(tour, sights, assets),
      description: selectLanguage(tour.description, language),
    },
    sights: sights
      .map((entry) => createSight(entry, assets))
      .map((sight) => ({
        ...sight,
        description: selectLanguage(sight.description, language),
        visitorInfo: sight.visitorInfo && selectLanguage(sight.visitorInfo, language),
        audio: { [language]: sight.audio[language] },
      })),
  };
}

function createPackFiles(files: MediaFile[], fileType: PackFile['fileType']): PackFile[] {
  return [...new Map(files.map((file) => [file.url, { ...file, fileType }])).values()];
}

/** Returns `null` while the pack's region or one of its tracks is not built. */
async function buildPack(
  { layout }: BuildContext,
  assets: BuiltAssets,
  { packContent, lang }: { packContent: PackContent; lang: Language },
): Promise<DraftPack | null> {
  const { destination, tour, sights } = packContent;
  const region = assets.regions.get(destination.id);
  const trackKeys = sights.map(({ id }) => getTrackKey(id, lang));
  if (!region || trackKeys.some((key) => assets.pendingTrackKeys.has(key))) return null;

  const recordsJson = JSON.stringify(createPackRecords(packContent, lang, assets));
  const textFile = await storeMediaFile(layout, Buffer.from(recordsJson), 'json');
  const imageFiles = [destination, ...(tour ? [tour] : []), ...sights]
    .flatMap(assets.getImages)
    .flatMap(({ image, thumbnail }) => [image, thumbnail]);
  const audioFiles = trackKeys.flatMap((key) => assets.tracks.get(key)?.file ?? []);
  return {
    ...getPackOwner(packContent),
    lang,
    tileRegionId: region.tileRegionId,
    files: [
      ...createPackFiles([textFile], 'text'),
      ...createPackFiles(imageFiles, 'photo'),
      ...createPackFiles(audioFiles, 'audio'),
      ...createPackFiles(region.archives, 'tiles'),
    ],
  };
}

/** Returns every pack whose media is built. */
export async function buildPacks(
  context: BuildContext,
  packContents: PackContent[],
  assets: BuiltAssets,
): Promise<DraftPack[]> {
  const packs: DraftPack[] = [];
  for (const packContent of packContents) {
    for (const lang of LANGUAGES) {
      const pack = await buildPack(context, assets, { packContent, lang });
      if (pack) packs.push(pack);
    }
  }
  return packs;
}

import { findPaidSightIds } from '../database/audioAccess.ts';
import type { PublicationDraft } from '../database/draft.ts';
import type { PublishedCatalogue } from '../database/publishedState.ts';
import type { Router } from '../routing/router.ts';
import { type BuildContext, getRequiredValue } from './buildContext.ts';
import { type BuildScope, addPublishedMedia } from './buildScope.ts';
import { listStops } from './content/content.ts';
import { getTrackKey, listAudioSources } from './media/audioSources.ts';
import { buildAudio } from './media/buildAudio.ts';
import { buildImages } from './media/buildImages.ts';
import { buildPacks, listPackContents } from './records/buildPacks.ts';
import type { BuiltAssets } from './records/builtAssets.ts';
import {
  createDestination,
  createPlace,
  createSight,
  createTip,
  createTour,
} from './records/createRecords.ts';
import { buildTourRoute } from './records/tourRoutes.ts';
import { buildTileRegion } from './tiles/buildTileRegion.ts';

interface DraftOptions {
  published: PublishedCatalogue;
  /** May build the route graph, which overlaps with the images. */
  loadRouter: () => Promise<Router | null>;
  /** `null` builds everything. */
  scope: BuildScope | null;
}

async function buildAssets(
  context: BuildContext,
  { loadRouter, scope }: Omit<DraftOptions, 'published'>,
): Promise<BuiltAssets> {
  const { content, sourceData } = context;
  const [getImages, router] = await Promise.all([buildImages(context), loadRouter()]);

  const routes: BuiltAssets['routes'] = new Map();
  for (const tour of content.tours)
    routes.set(tour.id, await buildTourRoute(tour, content, router));

  const audioSources = content.sights.flatMap((sight) => listAudioSources(sight, sourceData));
  const tracks = await buildAudio(
    context,
    audioSources,
    (key) => scope?.trackKeys.has(key) ?? true,
  );
  const pendingTrackKeys = new Set(
    audioSources
      .map(({ sightId, language }) => getTrackKey(sightId, language))
      .filter((key) => !tracks.has(key)),
  );

  const regions: BuiltAssets['regions'] = new Map();
  for (const destination of content.destinations) {
    const region = await buildTileRegion(context, destination, {
      routes: content.tours
        .filter(({ destinationId }) => destinationId === destination.id)
        .map(({ id }) => getRequiredValue(routes, id)),
      isRequired: scope?.destinationIds.has(destination.id) ?? true,
    });
    if (region) regions.set(destination.id, region);
  }
  return { getImages, routes, tracks, pendingTrackKeys, regions };
}

/** Writes the media files and returns the catalogue that refers to them. */
export async function buildDraft(
  context: BuildContext,
  { published, loadRouter, scope }: DraftOptions,
): Promise<{ draft: PublicationDraft; isComplete: boolean }> {
  const { content, layout } = context;
  const paidSightIds = findPaidSightIds(published.records.tours, content.tours);
  const packContents = listPackContents(content, paidSightIds);
  const assets = await buildAssets(context, {
    loadRouter,
    scope: scope && addPublishedMedia(scope, published, { layout, packContents }),
  });
  return {
    draft: {
      destinations: content.destinations.map((entry) => createDestination(entry, assets)),
      tours: content.tours.map((entry) => createTour(entry, listStops(entry, content), assets)),
      sights: content.sights.map((entry) => createSight(entry, assets)),
      places: content.places.map(createPlace),
      tips: content.tips.map(createTip),
      packs: await buildPacks(context, packContents, assets),
    },
    isComplete:
      assets.pendingTrackKeys.size === 0 && assets.regions.size === content.destinations.length,
  };
}

import { existsSync } from 'node:fs';

import { LANGUAGES } from '@ambavi/contract';

import { formatPackKey } from '../database/draft.ts';
import type { PublishedCatalogue } from '../database/publishedState.ts';
import type { MediaLayout } from '../mediaLayout.ts';
import { getTrackKey } from './media/audioSources.ts';
import { getMediaFilePath } from './media/mediaFiles.ts';
import { type PackContent, getPackOwner } from './records/buildPacks.ts';
import { getRegionDirectory } from './tiles/buildTileRegion.ts';

/** The slow media that one publication builds. Anything else is included only if it is cached. */
export interface BuildScope {
  /** Destinations whose tile regions are rendered. */
  destinationIds: Set<string>;
  /** Keyed by `getTrackKey`. */
  trackKeys: Set<string>;
}

/**
 * Adds what is already served, so that a stage rebuilds outdated media instead of removing it.
 * Media whose files are gone is not served, and waits for its own stage.
 */
export function addPublishedMedia(
  scope: BuildScope,
  published: PublishedCatalogue,
  { layout, packContents }: { layout: MediaLayout; packContents: PackContent[] },
): BuildScope {
  const destinationIds = published.records.destinations
    .filter(({ tileRegionId }) => existsSync(getRegionDirectory(layout, tileRegionId)))
    .map(({ id }) => id);
  const isServed = ({ url }: { url: string }): boolean => existsSync(getMediaFilePath(layout, url));
  const sightTrackKeys = published.records.sights.flatMap(({ id, audio }) =>
    LANGUAGES.filter((lang) => audio[lang] && isServed(audio[lang])).map((lang) =>
      getTrackKey(id, lang),
    ),
  );
  // A published pack needs the tracks of sights that were added to it since.
  const packKeys = new Set(
    published.packs.filter(({ files }) => files.every(isServed)).map(formatPackKey),
  );
  const packTrackKeys = packContents.flatMap((packContent) =>
    LANGUAGES.filter((lang) =>
      packKeys.has(formatPackKey({ ...getPackOwner(packContent), lang })),
    ).flatMap((lang) => packContent.sights.map(({ id }) => getTrackKey(id, lang))),
  );
  return {
    destinationIds: new Set([...scope.destinationIds, ...destinationIds]),
    trackKeys: new Set([...scope.trackKeys, ...sightTrackKeys, ...packTrackKeys]),
  };
}

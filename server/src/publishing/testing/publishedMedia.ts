import { readFile } from 'node:fs/promises';

import type { Database } from '../../database/connection.ts';
import { formatPackKey } from '../../database/draft.ts';
import { readPublishedCatalogue } from '../../database/publishedState.ts';
import { getMediaLayout } from '../../mediaLayout.ts';
import { getMediaFilePath } from '../media/mediaFiles.ts';
import type { ContentFixture } from './contentFixture.ts';

export function getPublishedPath(fixture: ContentFixture, url: string): string {
  return getMediaFilePath(getMediaLayout(fixture.directories.mediaDirectory), url);
}

export function readMedia(fixture: ContentFixture, url: string): Promise<Buffer> {
  return readFile(getPublishedPath(fixture, url));
}

export async function readSight(database: Database, sightId: string) {
  const { records } = await readPublishedCatalogue(database);
  return records.sights.find(({ id }) => id === sightId)!;
}

export async function readDestination(database: Database) {
  return (await readPublishedCatalogue(database)).records.destinations[0]!;
}

/** Returns the served packs by keys such as `tour/walk/en`. */
export async function readPacks(database: Database) {
  const { packs } = await readPublishedCatalogue(database);
  return Object.fromEntries(packs.map((pack) => [formatPackKey(pack), pack]));
}

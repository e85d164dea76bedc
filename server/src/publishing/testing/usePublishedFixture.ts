import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll } from 'vitest';

import type { Database } from '../../database/connection.ts';
import { publishContent } from '../publishContent.ts';
import { type ContentFixture, createContentFixture } from './contentFixture.ts';

/**
 * Returns a function that creates a fixture and publishes it. The media of the first call is
 * copied for the later ones, so that each test file renders the tiles and the speech once.
 */
export function usePublishedFixture(database: Database): () => Promise<ContentFixture> {
  let templateDirectory: string | undefined;
  afterAll(() => templateDirectory && rm(templateDirectory, { recursive: true }));

  return async () => {
    const fixture = await createContentFixture();
    const { mediaDirectory } = fixture.directories;
    if (templateDirectory) await cp(templateDirectory, mediaDirectory, { recursive: true });
    await publishContent(database, fixture.directories);
    if (!templateDirectory) {
      templateDirectory = await mkdtemp(path.join(tmpdir(), 'ambavi-test-'));
      await cp(mediaDirectory, templateDirectory, { recursive: true });
    }
    return fixture;
  };
}

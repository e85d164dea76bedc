import path from 'node:path';

import type { DirectoryConfig } from '../config.ts';
import { type PublicationResult, commitPublication } from '../database/commitPublication.ts';
import type { Database } from '../database/connection.ts';
import { withPublisherLock } from '../database/locks.ts';
import { type PublicationPlan, planPublication } from '../database/planPublication.ts';
import { readPublishedCatalogue } from '../database/publishedState.ts';
import { getMediaLayout } from '../mediaLayout.ts';
import { buildRouteGraph } from '../routing/routeGraph.ts';
import { type Router, createRouter } from '../routing/router.ts';
import { buildDraft } from './buildDraft.ts';
import type { BuildScope } from './buildScope.ts';
import { checkContent } from './checks/checkContent.ts';
import type { Content } from './content/content.ts';
import { InvalidContentError } from './content/contentError.ts';
import type { ProgressListener } from './progress.ts';

export interface PublishOptions extends DirectoryConfig {
  /** Confirms that tours which people may own are withdrawn. */
  allowWithdrawal?: boolean;
  onProgress?: ProgressListener;
}

interface ScopedPublication extends PublicationResult {
  /** Whether all audio and every tile region is now published. */
  isComplete: boolean;
  content: Content;
}

type ScopeSelector = (content: Content) => BuildScope | null;

async function prepareRouter(
  roadsPath: string | null,
  mediaDirectory: string,
): Promise<Router | null> {
  if (!roadsPath) return null;
  await buildRouteGraph(roadsPath, mediaDirectory);
  return createRouter(mediaDirectory);
}

/** Runs under the publisher lock, so that a waiting publish never commits older content. */
async function prepareDraft(
  database: Database,
  options: PublishOptions,
  { selectScope, graphMediaDirectory }: { selectScope: ScopeSelector; graphMediaDirectory: string },
): Promise<Awaited<ReturnType<typeof buildDraft>> & { content: Content }> {
  const { mediaDirectory, onProgress = () => {} } = options;
  const { content, sourceData, errors } = await checkContent(options);
  if (errors.length > 0) throw new InvalidContentError(errors);
  const context = { content, sourceData, layout: getMediaLayout(mediaDirectory), onProgress };
  const built = await buildDraft(context, {
    scope: selectScope(content),
    published: await readPublishedCatalogue(database),
    loadRouter: () => prepareRouter(sourceData.roadsPath, graphMediaDirectory),
  });
  return { ...built, content };
}

/** Commits every record, with the audio and tile regions that are in scope or already built. */
export function publishScope(
  database: Database,
  options: PublishOptions,
  selectScope: ScopeSelector,
): Promise<ScopedPublication> {
  const { mediaDirectory, allowWithdrawal } = options;
  return withPublisherLock(database, async () => {
    const { draft, ...outcome } = await prepareDraft(database, options, {
      selectScope,
      graphMediaDirectory: mediaDirectory,
    });
    return { ...(await commitPublication(database, draft, { allowWithdrawal })), ...outcome };
  });
}

/** Builds what changed and commits once. Throws `InvalidContentError` before it builds anything. */
export function publishContent(
  database: Database,
  options: PublishOptions,
): Promise<PublicationResult> {
  return publishScope(database, options, () => null);
}

/**
 * Returns what `publishContent` would change. It builds the media too, because pack versions
 * depend on their bytes, but nothing that the API lists or routes on changes.
 */
export function previewPublication(
  database: Database,
  options: PublishOptions,
): Promise<PublicationPlan> {
  const graphMediaDirectory = path.join(
    getMediaLayout(options.mediaDirectory).cacheDirectory,
    'dry-run',
  );
  return withPublisherLock(database, async () => {
    const { draft } = await prepareDraft(database, options, {
      selectScope: () => null,
      graphMediaDirectory,
    });
    return planPublication(database, draft);
  });
}

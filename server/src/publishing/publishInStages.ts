import { LANGUAGES, type Language } from '@ambavi/contract';

import type { Database } from '../database/connection.ts';
import type { BuildScope } from './buildScope.ts';
import type { Content } from './content/content.ts';
import { getTrackKey } from './media/audioSources.ts';
import { type PublishOptions, publishScope } from './publishContent.ts';

export interface StageResult {
  /** From 1. The app is usable once stage 1 is committed. */
  stageNumber: number;
  stageCount: number;
  /** For example `kutaisi (en)`. */
  label: string;
  hasChanges: boolean;
  /** True for the last stage that runs, which is stage 1 when everything was built already. */
  isComplete: boolean;
}

interface StagedPublishOptions extends PublishOptions {
  /** The tour that stage 1 makes playable in English. If it does not exist, the first tour is. */
  priorityTourId: string;
  onStageCommitted?: (result: StageResult) => void;
}

interface Stage {
  label: string;
  /** `null` builds everything that is left. */
  scope: BuildScope | null;
}

function createStage(
  { id, destinationId }: { id: string; destinationId: string },
  sightIds: string[],
  languages: Language[],
): Stage {
  const trackKeys = sightIds.flatMap((sightId) =>
    languages.map((language) => getTrackKey(sightId, language)),
  );
  return {
    label: `${id} (${languages.join(', ')})`,
    scope: { destinationIds: new Set([destinationId]), trackKeys: new Set(trackKeys) },
  };
}

/** The priority tour, then each destination in English, then each in the other languages. */
function listStages(content: Content, priorityTourId: string): Stage[] {
  const tour = content.tours.find(({ id }) => id === priorityTourId) ?? content.tours[0];
  const destinations = content.destinations.toSorted((a, b) => a.sortOrder - b.sortOrder);
  const languageGroups: Language[][] = [['en'], LANGUAGES.filter((language) => language !== 'en')];
  const tourStages = tour
    ? languageGroups.map((languages) => createStage(tour, tour.stopIds, languages))
    : [];
  const destinationStages = languageGroups.flatMap((languages) =>
    destinations.map((destination) => {
      const sightIds = content.sights
        .filter(({ destinationId }) => destinationId === destination.id)
        .map(({ id }) => id);
      return createStage(destination, sightIds, languages);
    }),
  );
  // The last stage has no scope, so it also builds content that was added while the others ran.
  const stages = [...tourStages, ...destinationStages];
  return stages.map((stage) => (stage === stages.at(-1) ? { ...stage, scope: null } : stage));
}

/**
 * Publishes in several commits, so that the app is usable long before all audio is synthesised.
 * Stage 1 holds every record and image. Each stage takes the lock and reads the content anew.
 */
export async function publishInStages(
  database: Database,
  options: StagedPublishOptions,
): Promise<void> {
  const { priorityTourId, onStageCommitted } = options;
  for (let stageIndex = 0; ; stageIndex += 1) {
    const { content, hasChanges, isComplete } = await publishScope(
      database,
      options,
      (stageContent) => listStages(stageContent, priorityTourId)[stageIndex]?.scope ?? null,
    );
    const stages = listStages(content, priorityTourId);
    onStageCommitted?.({
      stageNumber: stageIndex + 1,
      stageCount: stages.length,
      label: stages[stageIndex]?.label ?? 'remaining media',
      hasChanges,
      isComplete,
    });
    if (isComplete) return;
  }
}

import path from 'node:path';

import type { Content } from '../content/content.ts';
import type { ContentError } from '../content/contentError.ts';
import { loadContent } from '../content/loadContent.ts';
import { type SourceData, loadSourceData } from '../content/sourceData.ts';
import { checkCoordinates } from './checkCoordinates.ts';
import { checkEventDates } from './checkEvents.ts';
import { checkBasemap, checkImages, checkRecordings } from './checkMediaFiles.ts';
import { checkSchematics } from './checkSchematics.ts';
import { checkTexts } from './checkTexts.ts';
import { checkTours } from './checkTours.ts';

export interface InputDirectories {
  contentDirectory: string;
  sourceDataDirectory: string;
}

interface CheckedContent {
  content: Content;
  sourceData: SourceData;
  /** Sorted by file and line. */
  errors: ContentError[];
}

/** Loads the content and the source data, and collects every error in them. */
export async function checkContent(directories: InputDirectories): Promise<CheckedContent> {
  const {
    content,
    declaredSightIds,
    errors: fileErrors,
  } = await loadContent(directories.contentDirectory);
  const { sourceData, errors: sourceDataErrors } = await loadSourceData(
    directories.sourceDataDirectory,
  );
  const hasInvalidTour = fileErrors.some(
    ({ file }) => path.basename(path.dirname(file)) === 'tours',
  );
  const errors = [
    ...fileErrors,
    ...sourceDataErrors,
    ...checkTexts(content, { hasInvalidTour }),
    ...checkCoordinates(content),
    ...checkTours(content, declaredSightIds),
    ...content.places.flatMap(checkEventDates),
    ...(await checkSchematics(content)),
    ...(await checkBasemap(content, sourceData)),
    ...(await checkImages(content, sourceData)),
    ...(await checkRecordings(content, sourceData, declaredSightIds)),
  ].sort((a, b) => a.file.localeCompare(b.file, 'en') || (a.line ?? 0) - (b.line ?? 0));
  return { content, sourceData, errors };
}

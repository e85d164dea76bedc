import { LANGUAGES } from '@ambavi/contract';
import pMap from 'p-map';

import { type Content, listIllustratedEntries } from '../content/content.ts';
import {
  type ContentError,
  createFieldError,
  createFileError,
  getErrorMessage,
} from '../content/contentError.ts';
import { assertFileSize } from '../content/readFiles.ts';
import { MAX_SOURCE_FILE_BYTES, type SourceData, findPhotoPath } from '../content/sourceData.ts';
import { inspectImage } from '../media/images.ts';
import { inspectRecording } from '../media/recordings.ts';
import { hasStreetsAround } from '../tiles/mapSource.ts';

const INSPECTION_CONCURRENCY = 8;

async function inspectFiles(
  files: Iterable<string>,
  inspectFile: (file: string) => Promise<unknown>,
): Promise<ContentError[]> {
  const errors = await pMap(
    new Set(files),
    async (file) => {
      try {
        await assertFileSize(file, MAX_SOURCE_FILE_BYTES);
        await inspectFile(file);
        return [];
      } catch (error) {
        return [createFileError(file, getErrorMessage(error))];
      }
    },
    { concurrency: INSPECTION_CONCURRENCY },
  );
  return errors.flat();
}

export async function checkImages(
  content: Content,
  sourceData: SourceData,
): Promise<ContentError[]> {
  const entries = listIllustratedEntries(content);
  const referenceErrors = entries
    .filter(({ illustration }) => !content.illustrationPaths.has(illustration))
    .map(({ source, illustration }) =>
      createFieldError(source, ['illustration'], `unknown illustration "${illustration}"`),
    );
  const photoPaths = entries
    .flatMap(({ photos }) => photos)
    .flatMap(({ file }) => findPhotoPath(sourceData, file) ?? []);
  const files = [...content.illustrationPaths.values(), ...photoPaths];
  return [...referenceErrors, ...(await inspectFiles(files, inspectImage))];
}

function findRecordingError(
  recordingKey: string,
  content: Content,
  declaredSightIds: Set<string>,
): string | null {
  const [directory, sightId = '', ...extraSegments] = recordingKey.split('/');
  const language = LANGUAGES.find((candidate) => candidate === directory);
  if (!language || extraSegments.length > 0) {
    return `expected audio/<${LANGUAGES.join('|')}>/<sightId>.mp3 or .m4a`;
  }
  if (!declaredSightIds.has(sightId)) return `the file name references unknown sight "${sightId}"`;
  const sight = content.sights.find(({ id }) => id === sightId);
  return sight && !sight.audioLanguages.includes(language)
    ? `audioLanguages of sight "${sightId}" does not include "${language}"`
    : null;
}

export async function checkRecordings(
  content: Content,
  sourceData: SourceData,
  declaredSightIds: Set<string>,
): Promise<ContentError[]> {
  const referenceErrors = [...sourceData.recordingPaths].flatMap(([recordingKey, file]) => {
    const message = findRecordingError(recordingKey, content, declaredSightIds);
    return message ? [createFileError(file, message)] : [];
  });
  const formatErrors = await inspectFiles(sourceData.recordingPaths.values(), inspectRecording);
  return [...referenceErrors, ...formatErrors];
}

/** Reads one tile per destination, which finds a failed download before any audio is built. */
export async function checkBasemap(
  { destinations }: Content,
  { basemapPath }: SourceData,
): Promise<ContentError[]> {
  if (!basemapPath) return [];
  try {
    await hasStreetsAround(
      basemapPath,
      destinations.map(({ center }) => center),
    );
    return [];
  } catch (error) {
    const { cause = error } = error as Error;
    return [createFileError(basemapPath, `cannot be read as PMTiles: ${getErrorMessage(cause)}`)];
  }
}

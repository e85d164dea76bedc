import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Language } from '@ambavi/contract';

import { type ContentError, createFileError } from './contentError.ts';
import { listFiles } from './listFiles.ts';

/** The limit for one photo or recording. */
export const MAX_SOURCE_FILE_BYTES = 40_000_000;
/** Includes formats that cannot be published, so that such a photo is refused and not overlooked. */
const IMAGE_FILE_PATTERN = /\.(?:jpe?g|jfif|png|webp|avif|hei[cf]|tiff?|gif|bmp)$/i;

/** The optional files that editors supply beside the content. */
export interface SourceData {
  /** Keyed by `getPhotoKey`. */
  photoPaths: Map<string, string>;
  /** Keyed by `<language>/<sightId>`. */
  recordingPaths: Map<string, string>;
  basemapPath: string | null;
  roadsPath: string | null;
}

/** Ignores case, Unicode form and extension, which cameras and operating systems vary. */
export function getPhotoKey(fileName: string): string {
  return path.parse(fileName).name.normalize('NFC').toLowerCase();
}

export function getPhotoDirectory(sourceDataDirectory: string): string {
  return path.join(sourceDataDirectory, 'photos');
}

export function findPhotoPath(sourceData: SourceData, fileName: string): string | undefined {
  return sourceData.photoPaths.get(getPhotoKey(fileName));
}

export function findRecordingPath(
  sourceData: SourceData,
  sightId: string,
  language: Language,
): string | undefined {
  return sourceData.recordingPaths.get(`${language}/${sightId}`);
}

function findFile(directory: string, fileName: string): string | null {
  const file = path.resolve(directory, fileName);
  return existsSync(file) ? file : null;
}

function indexFiles(
  files: string[],
  getKey: (file: string) => string,
): { paths: Map<string, string>; errors: ContentError[] } {
  const paths = new Map<string, string>();
  const errors: ContentError[] = [];
  for (const file of files) {
    const duplicate = paths.get(getKey(file));
    if (duplicate)
      errors.push(createFileError(file, `has the same name as ${duplicate}; keep one`));
    else paths.set(getKey(file), file);
  }
  return { paths, errors };
}

export async function loadSourceData(
  sourceDataDirectory: string,
): Promise<{ sourceData: SourceData; errors: ContentError[] }> {
  const photoFiles = await listFiles(getPhotoDirectory(sourceDataDirectory));
  // Sidecar files, such as .xmp, share a photo's name.
  const imageFiles = photoFiles.filter((file) => IMAGE_FILE_PATTERN.test(file));
  const photos = indexFiles(imageFiles, getPhotoKey);

  const audioDirectory = path.join(sourceDataDirectory, 'audio');
  const recordings = indexFiles(await listFiles(audioDirectory), (file) => {
    const { dir, name } = path.parse(path.relative(audioDirectory, file));
    return `${dir}/${name}`.toLowerCase();
  });

  return {
    sourceData: {
      photoPaths: photos.paths,
      recordingPaths: recordings.paths,
      basemapPath: findFile(sourceDataDirectory, 'basemap.pmtiles'),
      roadsPath: findFile(sourceDataDirectory, 'roads.osm.pbf'),
    },
    errors: [...photos.errors, ...recordings.errors],
  };
}

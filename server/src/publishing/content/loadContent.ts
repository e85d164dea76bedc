import path from 'node:path';

import pMap from 'p-map';
import type { z } from 'zod';

import type { Content, Entry } from './content.ts';
import { type ContentError, createFileError } from './contentError.ts';
import {
  destinationFileSchema,
  placeFileSchema,
  sightFileSchema,
  tipFileSchema,
  tourFileSchema,
} from './contentSchemas.ts';
import {
  type ContentFile,
  type ContentFileType,
  GENERAL_DIRECTORY,
  listContentFiles,
} from './listContentFiles.ts';
import { parseYamlFile } from './parseYamlFile.ts';

const READ_CONCURRENCY = 16;

interface LoadedContent {
  /** The records whose files are valid on their own. */
  content: Content;
  /** Includes the sights whose files are invalid, so that one mistake is reported once. */
  declaredSightIds: Set<string>;
  errors: ContentError[];
}

function findMissingDestinations(files: ContentFile[], contentDirectory: string): ContentError[] {
  const directories = new Set(files.map(({ directory }) => directory));
  directories.delete('');
  directories.delete(GENERAL_DIRECTORY);
  if (directories.size === 0) {
    return [createFileError(contentDirectory, 'holds no <destination>/destination.yaml')];
  }
  for (const { fileType, id } of files) if (fileType === 'destination') directories.delete(id);
  return [...directories].map((directory) =>
    createFileError(path.join(contentDirectory, directory, 'destination.yaml'), 'is missing'),
  );
}

/** Reads every file of `contentDirectory`. Rules that span several files are not checked here. */
export async function loadContent(contentDirectory: string): Promise<LoadedContent> {
  const { files, errors } = await listContentFiles(contentDirectory);
  errors.push(...findMissingDestinations(files, contentDirectory));

  function selectFiles(fileType: ContentFileType): ContentFile[] {
    return files.filter((file) => file.fileType === fileType);
  }

  function mapPathsById(fileType: ContentFileType): Map<string, string> {
    return new Map(selectFiles(fileType).map(({ id, file }) => [id, file]));
  }

  async function loadEntries<Value extends object>(
    fileType: ContentFileType,
    schema: z.ZodType<Value>,
  ): Promise<Entry<z.ZodType<Value>>[]> {
    const entries = await pMap(
      selectFiles(fileType),
      async ({ id, directory, file }) => {
        const result = await parseYamlFile(file, schema);
        if (result.isValid) {
          return [{ ...result.value, id, destinationId: directory, source: result.source }];
        }
        errors.push(...result.errors);
        return [];
      },
      { concurrency: READ_CONCURRENCY },
    );
    return entries.flat();
  }

  const content: Content = {
    destinations: await loadEntries('destination', destinationFileSchema),
    sights: await loadEntries('sight', sightFileSchema),
    tours: await loadEntries('tour', tourFileSchema),
    places: await loadEntries('place', placeFileSchema),
    tips: (await loadEntries('tip', tipFileSchema)).map((tip) => ({
      ...tip,
      destinationId: tip.destinationId === GENERAL_DIRECTORY ? null : tip.destinationId,
    })),
    illustrationPaths: mapPathsById('illustration'),
    schematicPaths: mapPathsById('schematic'),
  };
  return { content, declaredSightIds: new Set(mapPathsById('sight').keys()), errors };
}

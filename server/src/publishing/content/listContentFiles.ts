import path from 'node:path';

import { idSchema } from '@ambavi/contract';

import { type ContentError, createFileError } from './contentError.ts';
import { listFiles } from './listFiles.ts';

/** The directory of tips about the whole country. */
export const GENERAL_DIRECTORY = 'general';
/** Leaves room in a tile region's id for the destination's id and a hash. */
const MAX_DESTINATION_ID_LENGTH = 60;

const PATH_PATTERNS = {
  illustration: /^illustrations\/(?<id>[^/]+)\.svg$/i,
  destination: /^(?!general\/)(?<directory>(?<id>[^/]+))\/destination\.ya?ml$/i,
  schematic: /^(?!general\/)(?<directory>(?<id>[^/]+))\/schematic\.geojson$/i,
  sight: /^(?!general\/)(?<directory>[^/]+)\/sights\/(?<id>[^/]+)\.ya?ml$/i,
  tour: /^(?!general\/)(?<directory>[^/]+)\/tours\/(?<id>[^/]+)\.ya?ml$/i,
  place: /^(?!general\/)(?<directory>[^/]+)\/places\/(?<id>[^/]+)\.ya?ml$/i,
  tip: /^(?<directory>[^/]+)\/tips\/(?<id>[^/]+)\.ya?ml$/i,
};
export type ContentFileType = keyof typeof PATH_PATTERNS;

export interface ContentFile {
  fileType: ContentFileType;
  id: string;
  /** A destination's id, `general`, or empty for an illustration. */
  directory: string;
  file: string;
}

function classifyFile(file: string, contentDirectory: string): ContentFile | null {
  const relativePath = path.relative(contentDirectory, file).split(path.sep).join('/');
  for (const fileType of Object.keys(PATH_PATTERNS) as ContentFileType[]) {
    const { id, directory = '' } = PATH_PATTERNS[fileType].exec(relativePath)?.groups ?? {};
    if (id !== undefined) return { fileType, id, directory, file };
  }
  return null;
}

function findIdError(
  { fileType, id }: ContentFile,
  acceptedFiles: Map<string, ContentFile>,
): string | null {
  const isTooLong = fileType === 'destination' && id.length > MAX_DESTINATION_ID_LENGTH;
  if (!idSchema.safeParse(id).success || isTooLong) {
    return `"${id}" is not a valid id; use a short name of lowercase ASCII letters, digits and hyphens`;
  }
  const duplicate = acceptedFiles.get(`${fileType}/${id}`);
  return duplicate ? `duplicate ${fileType} id "${id}", also in ${duplicate.file}` : null;
}

/** Classifies every file by its path. A file that fits no rule is an error, never skipped. */
export async function listContentFiles(
  contentDirectory: string,
): Promise<{ files: ContentFile[]; errors: ContentError[] }> {
  const acceptedFiles = new Map<string, ContentFile>();
  const errors: ContentError[] = [];
  for (const file of await listFiles(contentDirectory)) {
    if (/\.md$/i.test(file)) continue;
    const contentFile = classifyFile(file, contentDirectory);
    const message = contentFile
      ? findIdError(contentFile, acceptedFiles)
      : 'unexpected file; a record belongs in <destination>/{sights,tours,places,tips}/<id>.yaml';
    if (message) errors.push(createFileError(file, message));
    else if (contentFile)
      acceptedFiles.set(`${contentFile.fileType}/${contentFile.id}`, contentFile);
  }
  return { files: [...acceptedFiles.values()], errors };
}

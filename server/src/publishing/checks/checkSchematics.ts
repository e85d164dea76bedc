import path from 'node:path';

import { isInsideBoundingBox } from '@ambavi/contract';
import { z } from 'zod';

import type { Content } from '../content/content.ts';
import {
  type ContentError,
  createFileError,
  formatFieldPath,
  getErrorMessage,
} from '../content/contentError.ts';
import { type Schematic, readSchematic } from '../content/schematic.ts';
import { GEORGIA_BBOX } from './checkCoordinates.ts';

function listPositions(coordinates: unknown[]): number[][] {
  if (typeof coordinates[0] === 'number') return [coordinates as number[]];
  return (coordinates as unknown[][]).flatMap(listPositions);
}

function hasPositionInGeorgia(schematic: Schematic): boolean {
  return schematic.features
    .flatMap(({ geometry }) => listPositions(geometry.coordinates))
    .some(([lng = 0, lat = 0]) => isInsideBoundingBox({ lat, lng }, GEORGIA_BBOX));
}

async function checkSchematic(file: string): Promise<ContentError[]> {
  try {
    if (hasPositionInGeorgia(await readSchematic(file))) return [];
    return [createFileError(file, 'has no position in Georgia; GeoJSON positions are [lng, lat]')];
  } catch (error) {
    if (!(error instanceof z.ZodError)) {
      return [createFileError(file, `cannot be read as UTF-8 JSON: ${getErrorMessage(error)}`)];
    }
    return error.issues.map((issue) => ({
      ...createFileError(file, issue.message),
      field: formatFieldPath(issue.path),
    }));
  }
}

export async function checkSchematics(content: Content): Promise<ContentError[]> {
  const errors = await Promise.all(
    content.destinations.map(async (destination) => {
      const file = content.schematicPaths.get(destination.id);
      if (file) return checkSchematic(file);
      const expectedFile = path.join(path.dirname(destination.source.file), 'schematic.geojson');
      return [createFileError(expectedFile, 'is missing')];
    }),
  );
  return errors.flat();
}

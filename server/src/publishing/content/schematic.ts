import { latitudeSchema, longitudeSchema } from '@ambavi/contract';
import { z } from 'zod';

import { readTextFile } from './readFiles.ts';

const MAX_FILE_SIZE_BYTES = 5_000_000;

const positionSchema = z.tuple([longitudeSchema, latitudeSchema], z.number());
const lineSchema = z.array(positionSchema).min(2);
const polygonSchema = z.array(z.array(positionSchema).min(4)).min(1);

const GEOMETRY_TYPES = {
  water: 'Polygon',
  park: 'Polygon',
  block: 'Polygon',
  river: 'LineString',
  main_street: 'LineString',
  street: 'LineString',
  path: 'LineString',
  bridge: 'LineString',
  label: 'Point',
} as const;
type FeatureKind = keyof typeof GEOMETRY_TYPES;

const featureSchema = z
  .object({
    type: z.literal('Feature'),
    properties: z.object({
      kind: z.enum(Object.keys(GEOMETRY_TYPES) as FeatureKind[]),
      name: z
        .string()
        .normalize('NFC')
        .nullish()
        .transform((name) => name ?? ''),
    }),
    geometry: z.discriminatedUnion('type', [
      z.object({ type: z.literal('Point'), coordinates: positionSchema }),
      z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
      z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema) }),
      z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
      z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema) }),
    ]),
  })
  .superRefine(({ properties: { kind }, geometry }, context) => {
    if (geometry.type.endsWith(GEOMETRY_TYPES[kind])) return;
    const message = `kind "${kind}" needs a ${GEOMETRY_TYPES[kind]}, received ${geometry.type}`;
    context.addIssue({ code: 'custom', path: ['geometry', 'type'], message });
  });

const schematicSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(featureSchema),
});
export type Schematic = z.infer<typeof schematicSchema>;

/** Throws a `ZodError` when the JSON is not a schematic map. */
export async function readSchematic(file: string): Promise<Schematic> {
  return schematicSchema.parse(JSON.parse(await readTextFile(file, MAX_FILE_SIZE_BYTES)));
}

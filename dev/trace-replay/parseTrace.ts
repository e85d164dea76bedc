import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '@ambavi/contract';

import type { LocationFix } from '@/domain/location';

const numberTextSchema = z.string().min(1).transform(Number);

const pointSchema = z.object({
  lat: numberTextSchema.pipe(latitudeSchema),
  lon: numberTextSchema.pipe(longitudeSchema),
  time: z.iso.datetime({ offset: true }),
  accuracy: numberTextSchema.pipe(z.number()).optional(),
});
const segmentSchema = z.object({ trkpt: z.array(pointSchema) });
const gpxSchema = z.object({
  gpx: z.object({ trk: z.array(z.object({ trkseg: z.array(segmentSchema) })) }),
});

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  isArray: (name) => ['trk', 'trkseg', 'trkpt'].includes(name),
});

/** Returns the track points of a GPX document. One without `<accuracy>` has `accuracyM: null`. */
export function parseTrace(gpxText: string): LocationFix[] {
  const { gpx } = gpxSchema.parse(parser.parse(gpxText, true));
  return gpx.trk
    .flatMap((track) => track.trkseg)
    .flatMap((segment) => segment.trkpt)
    .map(({ lat, lon, time, accuracy }) => ({
      lat,
      lng: lon,
      accuracyM: accuracy ?? null,
      timestampMs: Date.parse(time),
    }));
}

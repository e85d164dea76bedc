import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '@ambavi/contract';

import { parseTrace } from './parseTrace';
import { replayTrace } from './replayTrace';

const stopsSchema = z.array(
  z.object({
    id: z.string().min(1),
    lat: latitudeSchema,
    lng: longitudeSchema,
    radiusM: z.number().positive().nullable().default(null),
  }),
);

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function readInput<Value>(path: string, parse: (text: string) => Value): Value {
  try {
    return parse(new TextDecoder().decode(readFileSync(path)));
  } catch (error) {
    return exitWithError(
      `${path}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`,
    );
  }
}

const [stopsPath, tracePath] = process.argv.slice(2);
if (!stopsPath || !tracePath) exitWithError('Usage: npm run trace:replay -- STOPS.json TRACE.gpx');

const stops = readInput(stopsPath, (text) => stopsSchema.parse(JSON.parse(text)));
const batches = readInput(tracePath, parseTrace)
  .sort((first, second) => first.timestampMs - second.timestampMs)
  .map((fix) => [fix]);
for (const trigger of replayTrace(stops, batches)) console.log(JSON.stringify(trigger));

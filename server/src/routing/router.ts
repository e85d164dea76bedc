import {
  type Coordinate,
  decodePolyline,
  encodePolyline,
  type RouteResponse,
  type Tour,
  WALKING_SPEED_MPS,
} from '@ambavi/contract';
import type { Actor } from '@valhallajs/valhallajs';
import { z } from 'zod';

import { findCurrentGraphDirectory } from './routeGraph.ts';
import { createValhallaConfig } from './valhallaConfig.ts';

type TravelMode = Tour['travelMode'];

export type RouteResult =
  { status: 'found'; route: RouteResponse } | { status: 'no_route' } | { status: 'no_graph' };

export interface Router {
  /** Uses the graph that `buildRouteGraph` last switched to. */
  findRoute: (from: Coordinate, to: Coordinate, travelMode: TravelMode) => Promise<RouteResult>;
}

const VALHALLA_POLYLINE_PRECISION = 6;
const NO_ROUTE_PATTERN = /No path could be found|No suitable edges|unconnected regions/;

const COSTING_BY_TRAVEL_MODE = {
  walk: {
    costing: 'pedestrian',
    costing_options: {
      pedestrian: {
        walking_speed: WALKING_SPEED_MPS * 3.6,
        use_ferry: 0,
        driveway_factor: 1,
        destination_only_penalty: 0,
      },
    },
  },
  drive: { costing: 'auto', costing_options: { auto: { use_ferry: 0 } } },
};

const valhallaReplySchema = z.object({
  trip: z.object({
    summary: z.object({ length: z.number(), time: z.number() }),
    legs: z.tuple([z.object({ shape: z.string() })]),
  }),
});

function toRoute(reply: unknown): RouteResponse {
  const { summary, legs } = valhallaReplySchema.parse(reply).trip;
  return {
    distanceM: Math.round(summary.length * 1000),
    durationS: Math.round(summary.time),
    polyline: encodePolyline(decodePolyline(legs[0].shape, VALHALLA_POLYLINE_PRECISION)),
  };
}

// Imported on demand, because the native module exists only for Linux and Apple Silicon, and once,
// because every `import()` waits for the TypeScript loader's thread.
let valhallaImport: Promise<{ Actor: typeof Actor }> | undefined;

export function createRouter(mediaDirectory: string): Router {
  let loaded: { graphDirectory: string; actor: Actor } | undefined;

  async function getActor(graphDirectory: string): Promise<Actor> {
    const valhalla = await (valhallaImport ??= import('@valhallajs/valhallajs'));
    if (loaded?.graphDirectory !== graphDirectory) {
      loaded = { graphDirectory, actor: new valhalla.Actor(createValhallaConfig(graphDirectory)) };
    }
    return loaded.actor;
  }

  return {
    async findRoute(from, to, travelMode) {
      const graphDirectory = await findCurrentGraphDirectory(mediaDirectory);
      if (!graphDirectory) return { status: 'no_graph' };
      const actor = await getActor(graphDirectory);
      try {
        const reply = await actor.route({
          locations: [from, to].map(({ lat, lng }) => ({ lat, lon: lng })),
          directions_type: 'none',
          ...COSTING_BY_TRAVEL_MODE[travelMode],
        });
        return { status: 'found', route: toRoute(reply) };
      } catch (error) {
        if (NO_ROUTE_PATTERN.test((error as Error).message)) return { status: 'no_route' };
        throw error;
      }
    },
  };
}

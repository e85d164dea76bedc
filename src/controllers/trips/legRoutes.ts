import { getDistanceM, MAX_ROUTE_DISTANCE_M } from '@ambavi/contract';

import { ApiError } from '@/api/apiError';
import { getLegKey, type LegEnds, mergeRoutes, type RoutesByLegKey } from '@/domain/trips/legs';
import { isOnline } from '@/store/connectionStore';

import type { ControllerContext } from '../context';

const BATCH_SIZE = 8;

function isNoRouteError(error: unknown): boolean {
  return error instanceof ApiError && error.failure.kind === 'http' && error.failure.status === 404;
}

/**
 * Requests and stores the routes that `legs` lack. It stops after a batch in which the server
 * failed, and never rejects: a leg without a route is shown as approximate.
 */
export async function fetchMissingRoutes(
  { api, stores }: ControllerContext,
  legs: LegEnds[],
  signal?: AbortSignal,
): Promise<void> {
  const { routesByLegKey } = stores.tripLegs.getState();
  const missingLegs = [...new Map(legs.map((leg) => [getLegKey(leg), leg]))].filter(
    ([key, { from, to }]) => !routesByLegKey[key] && getDistanceM(from, to) <= MAX_ROUTE_DISTANCE_M,
  );
  while (missingLegs.length > 0 && !signal?.aborted && isOnline(stores.connection.getState())) {
    const newRoutes: RoutesByLegKey = {};
    const results = await Promise.allSettled(
      missingLegs.splice(0, BATCH_SIZE).map(async ([key, { from, to }]) => {
        newRoutes[key] = await api.getRoute(from, to);
      }),
    );
    if (Object.keys(newRoutes).length > 0) {
      stores.tripLegs.setState((state) => ({
        routesByLegKey: mergeRoutes(state.routesByLegKey, newRoutes),
      }));
    }
    if (results.some((result) => result.status === 'rejected' && !isNoRouteError(result.reason))) {
      return;
    }
  }
}

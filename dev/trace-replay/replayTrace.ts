import { DEFAULT_RADIUS_M, findTriggeredStopIds, type Stop } from '@/domain/autoPlay';
import type { LocationFix } from '@/domain/location';

interface Trigger {
  stopId: string;
  triggeredAt: string;
}

/** Feeds `batches` to the auto-play rules. A batch is delivered at the time of its newest fix. */
export function replayTrace(stops: Stop[], batches: LocationFix[][]): Trigger[] {
  const triggers: Trigger[] = [];
  for (const fixes of batches) {
    const deliveredAtMs = Math.max(...fixes.map((fix) => fix.timestampMs));
    const remainingStops = stops.filter(({ id }) => !triggers.some(({ stopId }) => stopId === id));
    const options = { defaultRadiusM: DEFAULT_RADIUS_M, deliveredAtMs };
    for (const stopId of findTriggeredStopIds(fixes, remainingStops, options)) {
      triggers.push({ stopId, triggeredAt: new Date(deliveredAtMs).toISOString() });
    }
  }
  return triggers;
}

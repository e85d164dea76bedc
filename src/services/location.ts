import type { LocationAccess, LocationFix } from '@/domain/location';

export interface TrackingNotification {
  title: string;
  body: string;
}

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission dialog, if the system still allows it. */
  requestAccess(): Promise<LocationAccess>;
  /** Samples in the foreground only. Resolves to the function that stops sampling. */
  startWatching(): Promise<() => void>;
  /** Samples in the background too. Must be called while the app is visible. */
  startTracking(notification: TrackingNotification): Promise<void>;
  /** Does nothing when tracking is off. Also stops a task left over from an earlier launch. */
  stopTracking(): Promise<void>;
  /** Reports the fixes of both watching and tracking. A batch is in no particular order. */
  subscribe(listener: (fixes: LocationFix[]) => void): () => void;
}

export interface LockScreenInfo {
  title: string;
  subtitle: string;
  artworkUri: string;
}

export interface AudioRequest {
  uri: string;
  startPositionS: number;
  rate: number;
  lockScreenInfo: LockScreenInfo;
}

/**
 * `playing` and `paused` report every change, including those made by the lock screen or a call.
 * Buffering is not a pause. No event of a replaced or stopped track is delivered.
 */
export type AudioEvent =
  { type: 'playing' | 'paused' | 'finished' | 'failed' } | { type: 'progress'; positionS: number };

/** One player for the whole app. */
export interface AudioService {
  /** Replaces the current track. A failure to start is reported as a `failed` event. */
  play(request: AudioRequest): void;
  pause(): void;
  resume(): void;
  seekTo(positionS: number): void;
  setRate(rate: number): void;
  /** Silences and unloads the current track, and keeps the audio session. */
  stop(): void;
  /** Claims the lock screen, so that later tracks can start in the background. Needs the foreground. */
  activateSession(info: LockScreenInfo): void;
  deactivateSession(): void;
  subscribe(listener: (event: AudioEvent) => void): () => void;
}

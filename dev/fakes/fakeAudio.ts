import type { AudioEvent, AudioRequest, AudioService, LockScreenInfo } from '@/services/audio';
import { createEmitter } from '@/services/emitter';

export interface FakeAudio extends AudioService {
  /** Every `play` call, oldest first. */
  requests: AudioRequest[];
  status: 'idle' | 'playing' | 'paused';
  positionS: number;
  rate: number;
  isSessionActive: boolean;
  lockScreenInfo: LockScreenInfo | null;
  /** Makes the next `play` call report `failed` in place of `playing`. */
  failNextPlay(): void;
  finishTrack(): void;
  failTrack(): void;
}

/** Events arrive in a microtask after a command, because a real player never answers synchronously. */
export function createFakeAudio(): FakeAudio {
  const events = createEmitter<AudioEvent>();
  let trackId = 0;
  let shouldFailNextPlay = false;

  function emitLater(event: AudioEvent): void {
    const eventTrackId = trackId;
    void Promise.resolve().then(() => eventTrackId === trackId && events.emit(event));
  }

  function changeStatus(status: 'playing' | 'paused'): void {
    if (audio.status === 'idle' || audio.status === status) return;
    audio.status = status;
    emitLater({ type: status });
  }

  function endTrack(type: 'finished' | 'failed'): void {
    if (audio.status === 'idle') throw new Error(`cannot report "${type}": no track is loaded`);
    audio.stop();
    events.emit({ type });
  }

  const audio: FakeAudio = {
    requests: [],
    status: 'idle',
    positionS: 0,
    rate: 1,
    isSessionActive: false,
    lockScreenInfo: null,
    play(request) {
      trackId += 1;
      audio.requests.push(request);
      audio.positionS = request.startPositionS;
      audio.rate = request.rate;
      audio.lockScreenInfo = request.lockScreenInfo;
      audio.status = shouldFailNextPlay ? 'idle' : 'playing';
      emitLater({ type: shouldFailNextPlay ? 'failed' : 'playing' });
      shouldFailNextPlay = false;
    },
    pause: () => changeStatus('paused'),
    resume: () => changeStatus('playing'),
    seekTo(positionS) {
      audio.positionS = positionS;
      emitLater({ type: 'progress', positionS });
    },
    setRate(rate) {
      audio.rate = rate;
    },
    stop() {
      trackId += 1;
      audio.status = 'idle';
    },
    activateSession(info) {
      audio.isSessionActive = true;
      audio.lockScreenInfo = info;
    },
    deactivateSession() {
      audio.isSessionActive = false;
      audio.lockScreenInfo = null;
    },
    subscribe: events.subscribe,
    failNextPlay() {
      shouldFailNextPlay = true;
    },
    finishTrack: () => endTrack('finished'),
    failTrack: () => endTrack('failed'),
  };
  return audio;
}

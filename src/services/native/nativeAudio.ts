import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioEvent, AudioService } from '../audio';
import { createEmitter } from '../emitter';
import type { LifecycleService } from '../lifecycle';
import { createLockScreenControls } from './lockScreenControls';

interface Track {
  phase: 'loading' | 'seeking' | 'started';
  startPositionS: number;
  rate: number;
  shouldPlay: boolean;
  reportedState: 'playing' | 'paused' | null;
}

/** A track that starts at its very end would finish during the seek, before its events count. */
const MIN_REMAINING_S = 0.5;

/**
 * A status event does not name its track, and those of a replaced track can still be queued. So a
 * track first loads, then seeks, and its events count only once the seek has resolved behind them.
 */
export function createNativeAudio(lifecycle: LifecycleService): AudioService {
  const events = createEmitter<AudioEvent>();
  // Without `keepAudioSessionActive`, iOS cannot start the next track in the background.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  const lockScreen = createLockScreenControls(player, lifecycle);
  const audioModeSet = setAudioModeAsync({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  }).catch((error: unknown) =>
    console.warn('setAudioModeAsync failed; playback may stop in the background', error),
  );
  let track: Track | null = null;

  function reportState(state: 'playing' | 'paused'): void {
    if (!track || track.reportedState === state) return;
    track.reportedState = state;
    events.emit({ type: state });
  }

  function endTrack(type: 'finished' | 'failed'): void {
    track = null;
    events.emit({ type });
  }

  /** iOS seeks only approximately unless both tolerances are 0. */
  function seekExactly(positionS: number): Promise<void> {
    return player.seekTo(positionS, 0, 0);
  }

  function startPlayer(): void {
    try {
      player.play();
    } catch {
      // iOS refuses the audio session during a call. The track waits for the user, as after any call.
      reportState('paused');
    }
  }

  async function startLoadedTrack(loadedTrack: Track): Promise<void> {
    loadedTrack.phase = 'seeking';
    const latestStartS = Math.max(0, player.duration - MIN_REMAINING_S);
    await Promise.all([
      audioModeSet,
      seekExactly(Math.min(loadedTrack.startPositionS, latestStartS)),
    ]);
    if (track !== loadedTrack) return;
    track.phase = 'started';
    // iOS keeps the pitch correction per item, so the rate is set for each track.
    player.setPlaybackRate(track.rate);
    if (track.shouldPlay) startPlayer();
  }

  function handlePlaybackStatus(startedTrack: Track, status: AudioStatus): void {
    if (status.didJustFinish) return endTrack('finished');
    // While buffering, Android reports `playing` as it was before, and iOS reports false.
    if (status.playing && !status.isBuffering) reportState('playing');
    else if (status.timeControlStatus === 'paused' && startedTrack.reportedState)
      reportState('paused');
    if (track === startedTrack) events.emit({ type: 'progress', positionS: status.currentTime });
  }

  player.addListener('playbackStatusUpdate', (status) => {
    const currentTrack = track;
    if (!currentTrack) {
      // The player cannot be unloaded, so the lock screen can still resume a stopped track.
      if (status.playing) player.pause();
    } else if (status.error) {
      const { isLoaded, playbackState } = player.currentStatus;
      const isOfReplacedTrack =
        currentTrack.phase !== 'started' && (isLoaded || playbackState === 'buffering');
      if (!isOfReplacedTrack) endTrack('failed');
    } else if (currentTrack.phase === 'started') {
      handlePlaybackStatus(currentTrack, status);
    } else if (currentTrack.phase === 'loading' && player.isLoaded) {
      startLoadedTrack(currentTrack).catch(() => track === currentTrack && endTrack('failed'));
    }
  });

  return {
    play({ uri, startPositionS, rate, lockScreenInfo }) {
      const newTrack: Track = {
        phase: 'loading',
        startPositionS,
        rate,
        shouldPlay: true,
        reportedState: null,
      };
      track = newTrack;
      // A player that is playing would start the new source at once, from 0.
      player.pause();
      try {
        player.replace({ uri });
      } catch {
        void Promise.resolve().then(() => track === newTrack && endTrack('failed'));
        return;
      }
      lockScreen.show(lockScreenInfo);
    },
    pause() {
      if (track) track.shouldPlay = false;
      player.pause();
      // Android sends no event for a pause while it is buffering.
      reportState('paused');
    },
    resume() {
      if (track) track.shouldPlay = true;
      if (track?.phase === 'started') startPlayer();
    },
    seekTo(positionS) {
      if (track?.phase === 'loading') track.startPositionS = positionS;
      else if (track) void seekExactly(positionS);
    },
    setRate(rate) {
      if (track) track.rate = rate;
      player.setPlaybackRate(rate);
    },
    stop() {
      track = null;
      // `replace(null)` is allowed by the types, and throws on both platforms.
      player.pause();
    },
    activateSession(info) {
      if (!track) lockScreen.show(info);
    },
    deactivateSession() {
      if (!track) lockScreen.release();
    },
    subscribe: events.subscribe,
  };
}

import { REQUEST_TIMEOUT_MS } from '@/api/apiClient';
import type { AudioEvent } from '@/services/audio';
import type { PlayerState } from '@/store/playerStore';
import { PLAYBACK_RATES } from '@/store/settingsStore';

import type { ControllerContext } from '../context';
import { getMediaUri } from '../mediaUri';
import type { PurchaseController } from '../purchaseController';
import { getResumePositionS, logPlayback } from './playbackLog';
import {
  findPlayableTrack,
  getLockScreenInfo,
  type PlayableTrack,
  requestStreamUri,
} from './trackSource';

const LOG_INTERVAL_S = 10;

export interface PlaybackController {
  /** Replaces the current track. Without `positionS`, it resumes where the listener stopped. */
  play(sightId: string, positionS?: number): void;
  /** Plays the sight from its start once the current track and the queue have finished. */
  enqueue(sightId: string): void;
  /** Loads the first of `sightIds` paused where the listener stopped, and queues the rest. */
  restore(sightIds: string[]): void;
  togglePause(): void;
  seekTo(positionS: number): void;
  cycleRate(): void;
  /** Drops the current track and starts the next one in the queue. */
  skip(): void;
  /** Drops the current track and the queue. */
  stop(): void;
}

/** One attempt to play the loaded track. */
interface Attempt {
  track: PlayableTrack;
  startPositionS: number;
  createdAtMs: number;
  isSentToPlayer: boolean;
  hasStarted: boolean;
}

/** Android stops timers in the background, so a request's own timeout may never fire. */
function hasTimedOut(attempt: Attempt): boolean {
  return !attempt.isSentToPlayer && Date.now() - attempt.createdAtMs > REQUEST_TIMEOUT_MS;
}

export function createPlaybackController(
  context: ControllerContext,
  purchases: PurchaseController,
): PlaybackController {
  const { audio } = context.services;
  const { stores } = context;
  const { player } = stores;
  let attempt: Attempt | null = null;

  function findTrack(sightId: string): PlayableTrack | undefined {
    return findPlayableTrack(context, sightId, stores.settings.getState().lang);
  }

  function savePosition(): void {
    if (attempt?.hasStarted) logPlayback(stores, { isFinished: false });
  }

  function endAttempt(): void {
    if (attempt?.isSentToPlayer) audio.stop();
    attempt = null;
  }

  function loadTrack(track: PlayableTrack, positionS: number, status: PlayerState['status']): void {
    player.setState(({ queuedSightIds }) => ({
      track: { sightId: track.sight.id, lang: track.lang, durationS: track.durationSec },
      status,
      positionS,
      queuedSightIds: queuedSightIds.filter((id) => id !== track.sight.id),
    }));
  }

  function sendToPlayer(pendingAttempt: Attempt, uri: string): void {
    if (pendingAttempt !== attempt) return;
    pendingAttempt.isSentToPlayer = true;
    audio.play({
      uri,
      startPositionS: player.getState().positionS,
      rate: stores.settings.getState().playbackRate,
      lockScreenInfo: getLockScreenInfo(context, pendingAttempt.track.sight),
    });
  }

  function startTrack(track: PlayableTrack, positionS: number): void {
    endAttempt();
    const newAttempt = {
      track,
      startPositionS: positionS,
      createdAtMs: Date.now(),
      isSentToPlayer: false,
      hasStarted: false,
    };
    attempt = newAttempt;
    loadTrack(track, positionS, 'loading');
    if (stores.offlineMedia.getState().pathsByUrl.has(track.url)) {
      sendToPlayer(newAttempt, getMediaUri(context, track.url));
    } else if (stores.connection.getState().connectionType === 'none') {
      failAttempt(newAttempt, 'notDownloaded');
    } else {
      requestStreamUri(context, purchases, track).then(
        (uri) => sendToPlayer(newAttempt, uri),
        () => failAttempt(newAttempt, 'playbackError'),
      );
    }
  }

  function startNextTrack(): void {
    const [track, ...laterTracks] = player
      .getState()
      .queuedSightIds.flatMap((sightId) => findTrack(sightId) ?? []);
    player.setState({ queuedSightIds: laterTracks.map(({ sight }) => sight.id) });
    if (track) return startTrack(track, 0);
    endAttempt();
    player.setState({ track: null, status: 'paused', positionS: 0 });
  }

  function failAttempt(failedAttempt: Attempt, cause: 'notDownloaded' | 'playbackError'): void {
    if (failedAttempt !== attempt) return;
    player.setState({ failure: { sightId: failedAttempt.track.sight.id, cause } });
    startNextTrack();
  }

  /** A stream that breaks after making progress may only need a new access token. */
  function handlePlayerFailure(failedAttempt: Attempt): void {
    const { positionS, status } = player.getState();
    savePosition();
    if (status === 'paused') endAttempt();
    else if (positionS > failedAttempt.startPositionS + 1)
      startTrack(failedAttempt.track, positionS);
    else failAttempt(failedAttempt, 'playbackError');
  }

  function handleProgress(positionS: number): void {
    const previousPositionS = player.getState().positionS;
    player.setState({ positionS });
    const hasCrossedInterval =
      Math.floor(positionS / LOG_INTERVAL_S) !== Math.floor(previousPositionS / LOG_INTERVAL_S);
    if (hasCrossedInterval) savePosition();
  }

  function handleAudioEvent(event: AudioEvent): void {
    if (!attempt?.isSentToPlayer) return;
    switch (event.type) {
      case 'progress':
        return handleProgress(event.positionS);
      case 'playing':
      case 'paused':
        attempt.hasStarted ||= event.type === 'playing';
        player.setState({ status: event.type });
        return savePosition();
      case 'finished':
        logPlayback(stores, { isFinished: true });
        return startNextTrack();
      case 'failed':
        return handlePlayerFailure(attempt);
    }
  }

  function pauseTrack(): void {
    player.setState({ status: 'paused' });
    if (attempt?.hasStarted) audio.pause();
    else endAttempt();
  }

  function resumeTrack(): void {
    const { track: loadedTrack, positionS } = player.getState();
    if (attempt) return audio.resume();
    const track = loadedTrack && findPlayableTrack(context, loadedTrack.sightId, loadedTrack.lang);
    if (track) startTrack(track, positionS);
    else startNextTrack();
  }

  function skipTrack(): void {
    savePosition();
    startNextTrack();
  }

  audio.subscribe(handleAudioEvent);

  return {
    skip: skipTrack,

    play(sightId, positionS) {
      const track = findTrack(sightId);
      if (!track) return;
      savePosition();
      startTrack(track, positionS ?? getResumePositionS(stores, sightId, track.lang));
    },

    enqueue(sightId) {
      player.setState(({ queuedSightIds }) => ({ queuedSightIds: [...queuedSightIds, sightId] }));
      if (!player.getState().track) startNextTrack();
      else if (attempt && hasTimedOut(attempt)) failAttempt(attempt, 'playbackError');
    },

    restore(sightIds) {
      const tracks = sightIds.flatMap((sightId) => findTrack(sightId) ?? []);
      const [track] = tracks;
      player.setState({ queuedSightIds: tracks.map(({ sight }) => sight.id) });
      if (track) loadTrack(track, getResumePositionS(stores, track.sight.id, track.lang), 'paused');
    },

    togglePause() {
      if (player.getState().status === 'paused') resumeTrack();
      else pauseTrack();
    },

    seekTo(requestedPositionS) {
      const durationS = player.getState().track?.durationS ?? 0;
      const positionS = Math.min(durationS, Math.max(0, requestedPositionS));
      player.setState({ positionS });
      if (attempt?.isSentToPlayer) audio.seekTo(positionS);
    },

    cycleRate() {
      const index = PLAYBACK_RATES.indexOf(stores.settings.getState().playbackRate);
      const playbackRate = PLAYBACK_RATES[index + 1] ?? PLAYBACK_RATES[0];
      stores.settings.setState({ playbackRate });
      audio.setRate(playbackRate);
    },

    stop() {
      player.setState({ queuedSightIds: [] });
      skipTrack();
    },
  };
}

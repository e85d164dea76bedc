import type { AudioMetadata, AudioMode, AudioPlayerOptions, AudioStatus } from 'expo-audio';
import { AppState, Platform } from 'react-native';

import { enqueueNativeTask } from './nativeQueue';

const isIos = Platform.OS === 'ios';

/** Follows AudioPlayer.swift and AudioPlayer.kt of expo-audio 57. */
class AudioPlayerMock {
  uri: string | null = null;
  state: 'idle' | 'buffering' | 'ready' | 'ended' = 'idle';
  playWhenReady = false;
  currentTime = 0;
  duration = 90;
  rate = 1;
  lockScreenMetadata: AudioMetadata | null = null;
  remoteHandlerCount = 0;
  /** The source and position at each start of audible playback. */
  starts: { uri: string | null; positionS: number }[] = [];
  /** Test switches. */
  failingUris = new Set<string>();
  isInCall = false;

  private wasPlaying = false;
  private listener: (status: Partial<AudioStatus>) => void = () => {};

  constructor(readonly options: AudioPlayerOptions) {}

  get playing() {
    return this.playWhenReady && this.state === 'ready';
  }

  get isLoaded() {
    return this.state === 'ready' || this.state === 'ended';
  }

  get currentStatus(): Partial<AudioStatus> {
    const isBuffering = this.state === 'buffering';
    const playing = !isIos && isBuffering ? this.wasPlaying : this.playing;
    const isWaiting = isIos && isBuffering && this.playWhenReady;
    return {
      playing,
      isBuffering,
      isLoaded: this.isLoaded,
      currentTime: this.currentTime,
      playbackState: isIos ? 'readyToPlay' : this.state,
      timeControlStatus: playing
        ? 'playing'
        : isWaiting
          ? 'waitingToPlayAtSpecifiedRate'
          : 'paused',
      didJustFinish: false,
      error: null,
    };
  }

  addListener(_eventName: string, listener: (status: Partial<AudioStatus>) => void) {
    this.listener = listener;
  }

  replace(source: { uri: string } | null) {
    if (!source) throw new Error('replace: source is not optional');
    this.uri = source.uri;
    this.currentTime = 0;
    this.update({ state: 'buffering' });
    void enqueueNativeTask(() => {
      if (this.uri !== source.uri) return;
      if (this.failingUris.has(source.uri))
        this.update({ state: 'idle' }, { error: 'Source error' });
      else this.update({ state: 'ready' });
    });
  }

  play() {
    if (isIos && this.isInCall) throw new Error('Session activation failed');
    this.update({ playWhenReady: true });
  }

  pause() {
    if (!isIos && !this.playing) this.playWhenReady = false;
    else this.update({ playWhenReady: false });
  }

  seekTo(positionS: number, toleranceBeforeMs?: number) {
    const isApproximate = isIos && toleranceBeforeMs === undefined;
    this.update({ currentTime: isApproximate ? Math.floor(positionS / 10) * 10 : positionS });
    return enqueueNativeTask(() => {});
  }

  setPlaybackRate(rate: number) {
    this.rate = rate;
  }

  setActiveForLockScreen(isActive: boolean, metadata?: AudioMetadata) {
    if (isActive && !isIos && AppState.currentState === 'background')
      throw new Error('cannot start a service in the background');
    if (metadata?.artworkUrl === '') throw new Error('artworkUrl is not a URL');
    if (isActive && isIos) this.remoteHandlerCount += 1;
    this.lockScreenMetadata = isActive ? (metadata ?? {}) : null;
  }

  updateLockScreenMetadata(metadata: AudioMetadata) {
    if (this.lockScreenMetadata) this.lockScreenMetadata = metadata;
  }

  /** Changes the player as the platform does, and queues the status of that moment. */
  update(
    changes: Partial<Pick<AudioPlayerMock, 'state' | 'playWhenReady' | 'currentTime'>>,
    extra: Partial<AudioStatus> = {},
  ) {
    const wasAudible = this.playing;
    Object.assign(this, changes);
    if (this.playing && !wasAudible)
      this.starts.push({ uri: this.uri, positionS: this.currentTime });
    if (this.state !== 'buffering') this.wasPlaying = this.playing;
    const status = { ...this.currentStatus, ...extra };
    void enqueueNativeTask(() => this.listener(status));
  }

  finishTrack() {
    // ExoPlayer keeps `playWhenReady` at the end of a track; AVPlayer pauses.
    this.update(
      { state: 'ended', currentTime: this.duration, playWhenReady: !isIos },
      { didJustFinish: true },
    );
  }
}

export const audioMock = { player: new AudioPlayerMock({}), mode: {} as Partial<AudioMode> };

export function createAudioPlayer(_source: null, options: AudioPlayerOptions) {
  audioMock.player = new AudioPlayerMock(options);
  return audioMock.player;
}

export async function setAudioModeAsync(mode: Partial<AudioMode>) {
  audioMock.mode = mode;
}

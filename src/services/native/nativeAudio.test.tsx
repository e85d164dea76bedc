import './testing/mockExpoModules';

import { Platform } from 'react-native';

import type { AudioRequest } from '../audio';
import { createNativeAudio } from './nativeAudio';
import { createNativeLifecycle } from './nativeLifecycle';
import { setAppState } from './testing/appStateMock';
import { audioMock } from './testing/expoAudioMock';
import { flushNativeQueue } from './testing/nativeQueue';

const INFO = { title: 'Metekhi', subtitle: 'Tbilisi', artworkUri: 'file:///metekhi.webp' };

function createRequest(uri: string, overrides: Partial<AudioRequest> = {}): AudioRequest {
  return { uri, startPositionS: 0, rate: 1, lockScreenInfo: INFO, ...overrides };
}

function createAudio() {
  const audio = createNativeAudio(createNativeLifecycle());
  const eventTypes: string[] = [];
  audio.subscribe(({ type }) => type !== 'progress' && eventTypes.push(type));
  return { audio, eventTypes, player: audioMock.player };
}

async function createPlayingAudio() {
  const created = createAudio();
  created.audio.play(createRequest('first'));
  await flushNativeQueue();
  return created;
}

it('configures playback that continues in the background and in silent mode', () => {
  const { player } = createAudio();

  expect(player.options.keepAudioSessionActive).toBe(true);
  expect(audioMock.mode).toEqual({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
});

it('starts a replacing track at its exact position and rate, with no sound before', async () => {
  const { audio, player } = await createPlayingAudio();

  audio.play(createRequest('second', { startPositionS: 42, rate: 1.5 }));
  await flushNativeQueue();

  expect(player.starts.slice(1)).toEqual([{ uri: 'second', positionS: 42 }]);
  expect(player.rate).toBe(1.5);
});

it('reports the end of a track once, and no pause', async () => {
  const { player, eventTypes } = await createPlayingAudio();

  player.finishTrack();
  await flushNativeQueue();

  expect(eventTypes).toEqual(['playing', 'finished']);
});

it('drops the queued end of a replaced track', async () => {
  const { audio, player, eventTypes } = await createPlayingAudio();

  player.finishTrack();
  audio.play(createRequest('second'));
  await flushNativeQueue();

  expect(eventTypes).toEqual(['playing', 'playing']);
});

it('does not report buffering as a pause', async () => {
  const { player, eventTypes } = await createPlayingAudio();

  player.update({ state: 'buffering' });
  await flushNativeQueue();

  expect(eventTypes).toEqual(['playing']);
});

it('reports a pause that is requested while buffering', async () => {
  const { audio, player, eventTypes } = await createPlayingAudio();
  player.update({ state: 'buffering' });

  audio.pause();
  await flushNativeQueue();

  expect(eventTypes).toEqual(['playing', 'paused']);
});

it('reports a pause and a resumption made by the lock screen or a call', async () => {
  const { player, eventTypes } = await createPlayingAudio();

  player.pause();
  player.play();
  await flushNativeQueue();

  expect(eventTypes).toEqual(['playing', 'paused', 'playing']);
});

it('reports a source that cannot be loaded', async () => {
  const { audio, player, eventTypes } = createAudio();
  player.failingUris.add('broken');

  audio.play(createRequest('broken'));
  await flushNativeQueue();

  expect(eventTypes).toEqual(['failed']);
});

it('keeps a stopped track silent when the lock screen resumes it', async () => {
  const { audio, player, eventTypes } = await createPlayingAudio();
  audio.stop();

  player.play();
  await flushNativeQueue();

  expect(player.playing).toBe(false);
  expect(eventTypes).toEqual(['playing']);
});

it('leaves a track paused when iOS refuses the audio session during a call', async () => {
  const { audio, player, eventTypes } = createAudio();
  player.isInCall = true;

  audio.play(createRequest('first'));
  await flushNativeQueue();

  expect(eventTypes).toEqual([Platform.OS === 'ios' ? 'paused' : 'playing']);
});

it('registers the remote commands of iOS once across two tours', () => {
  const { audio, player } = createAudio();

  audio.activateSession(INFO);
  audio.deactivateSession();
  audio.activateSession({ ...INFO, title: 'Second tour', artworkUri: '' });

  expect(player.remoteHandlerCount).toBe(Platform.OS === 'ios' ? 1 : 0);
  expect(player.lockScreenMetadata?.title).toBe('Second tour');
});

it('plays in the background without claiming the lock screen from there', async () => {
  const { audio, player } = createAudio();
  setAppState('background');

  audio.play(createRequest('first'));
  await flushNativeQueue();

  expect(player.playing).toBe(true);
  expect(player.lockScreenMetadata).toBeNull();
});

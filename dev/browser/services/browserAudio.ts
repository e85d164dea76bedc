import type { AudioEvent, AudioService } from '@/services/audio';
import { createEmitter } from '@/services/emitter';

/** Loading another source discards the element's queued events, so none of an old track arrives. */
export function createBrowserAudio(
  element: HTMLAudioElement,
  canReachNetwork: () => boolean,
): AudioService {
  const events = createEmitter<AudioEvent>();

  function listen(eventName: keyof HTMLMediaElementEventMap, listener: () => void): void {
    element.addEventListener(eventName, () => element.hasAttribute('src') && listener());
  }
  listen('playing', () => events.emit({ type: 'playing' }));
  listen('pause', () => !element.ended && !element.error && events.emit({ type: 'paused' }));
  listen('ended', () => events.emit({ type: 'finished' }));
  listen('error', () => events.emit({ type: 'failed' }));
  listen('timeupdate', () => {
    if (element.readyState > 0) events.emit({ type: 'progress', positionS: element.currentTime });
  });

  function resume(): void {
    element.play().catch((error: DOMException) => {
      // A page cannot play before its first click. Other rejections also fire `error` or `pause`.
      if (error.name === 'NotAllowedError') events.emit({ type: 'paused' });
    });
  }

  function setRate(rate: number): void {
    element.defaultPlaybackRate = rate;
    element.playbackRate = rate;
  }

  return {
    play({ uri, startPositionS, rate }) {
      const isReachable = uri.startsWith('blob:') || canReachNetwork();
      // An empty source fires `error`, as a stream without a network does.
      element.src = isReachable ? uri : '';
      element.currentTime = startPositionS;
      setRate(rate);
      resume();
    },
    pause: () => element.pause(),
    resume,
    seekTo(positionS) {
      element.currentTime = positionS;
    },
    setRate,
    stop() {
      element.removeAttribute('src');
      element.load();
    },
    activateSession() {},
    deactivateSession() {},
    subscribe: events.subscribe,
  };
}

import type { Tour } from '@ambavi/contract';

import { isTourOwned } from '@/domain/access';
import { findNextStopId, findTriggeredStopIds } from '@/domain/autoPlay';
import { getTourStops } from '@/domain/catalogue';
import type { LocationFix } from '@/domain/location';
import { translators } from '@/i18n/translator';
import type { PlayerState } from '@/store/playerStore';
import type { TourSession } from '@/store/tourSessionStore';

import type { ControllerContext } from './context';
import type { LocationController } from './locationController';
import type { PlaybackController } from './playback/playbackController';
import { getLockScreenInfo } from './playback/trackSource';

export interface TourSessionController {
  /** Ends any running session first. Does nothing for a tour that is not owned. */
  start(tour: Tour): void;
  end(): void;
  /** Skips the loaded track or, when there is none, the next stop. */
  skip(): void;
}

/** Runs a tour outside React and without timers, so that it works with the screen off. */
export function createTourSessionController(
  context: ControllerContext,
  { location, playback }: { location: LocationController; playback: PlaybackController },
): TourSessionController {
  const { services, stores } = context;

  function getRunningTour(): { session: TourSession; tour: Tour } | undefined {
    const { session } = stores.tourSession.getState();
    const tour = session && stores.catalogue.getState().catalogue.tours.get(session.tourId);
    return session && tour ? { session, tour } : undefined;
  }

  function updateSession(changes: Partial<TourSession>): void {
    stores.tourSession.setState(({ session }) => ({
      session: session && { ...session, ...changes },
    }));
  }

  function updateTracking(): void {
    const running = getRunningTour();
    if (!running || !findNextStopId(running.tour.stopIds, running.session.reachedIds)) {
      return location.setTracking(null);
    }
    const { t, localize } = translators[stores.settings.getState().lang];
    location.setTracking({
      title: localize(running.tour.title),
      body: t('session.notificationBody'),
    });
  }

  function activateAudioSession(): void {
    const tour = getRunningTour()?.tour;
    if (!tour || stores.player.getState().status !== 'paused') return;
    if (!services.lifecycle.isForeground()) return;
    services.audio.activateSession(getLockScreenInfo(context, { ...tour, name: tour.title }));
  }

  function markReached(sightId: string): void {
    const running = getRunningTour();
    if (!running?.tour.stopIds.includes(sightId)) return;
    if (running.session.reachedIds.includes(sightId)) return;
    updateSession({ reachedIds: [...running.session.reachedIds, sightId] });
    updateTracking();
  }

  function handleFixes(fixes: LocationFix[]): void {
    const running = getRunningTour();
    const { autoPlay, radiusM } = stores.settings.getState();
    if (!running || !autoPlay || stores.location.getState().access !== 'granted') return;
    const stops = getTourStops(stores.catalogue.getState().catalogue, running.tour).filter(
      (stop) => !running.session.reachedIds.includes(stop.id),
    );
    const options = { defaultRadiusM: radiusM, deliveredAtMs: Date.now() };
    for (const stopId of findTriggeredStopIds(fixes, stops, options)) {
      services.device.playHaptic('arrival');
      // A stop that was started by hand may still be loading.
      if (stores.player.getState().track?.sightId !== stopId) playback.enqueue(stopId);
      markReached(stopId);
    }
  }

  function handlePlayerChange(player: PlayerState, previous: PlayerState): void {
    const { track, queuedSightIds, status } = player;
    const hasStartedPlaying = status === 'playing' && previous.status !== 'playing';
    if (track && hasStartedPlaying) markReached(track.sightId);
    if (track === previous.track && queuedSightIds === previous.queuedSightIds) return;
    if (getRunningTour()) {
      updateSession({ unplayedIds: track ? [track.sightId, ...queuedSightIds] : [] });
    } else if (!track && previous.track) {
      services.audio.deactivateSession();
    }
  }

  function endSession(): void {
    stores.tourSession.setState({ session: null });
    playback.stop();
    services.audio.deactivateSession();
    updateTracking();
  }

  playback.restore(getRunningTour()?.session.unplayedIds ?? []);
  activateAudioSession();
  updateTracking();
  services.location.subscribe(handleFixes);
  services.lifecycle.subscribe(activateAudioSession);
  stores.player.subscribe(handlePlayerChange);
  stores.catalogue.subscribe((state, previous) => {
    if (state.catalogue !== previous.catalogue) updateTracking();
  });

  return {
    end: endSession,

    start(tour) {
      if (!isTourOwned(tour, stores.entitlements.getState().byProductId)) return;
      playback.stop();
      const startedAt = new Date().toISOString();
      stores.tourSession.setState({
        session: { tourId: tour.id, startedAt, reachedIds: [], unplayedIds: [] },
      });
      activateAudioSession();
      updateTracking();
    },

    skip() {
      if (stores.player.getState().track) return playback.skip();
      const running = getRunningTour();
      const nextStopId =
        running && findNextStopId(running.tour.stopIds, running.session.reachedIds);
      if (nextStopId) markReached(nextStopId);
    },
  };
}

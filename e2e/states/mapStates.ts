import { moveNearTour } from '../support/preview';
import { STOPS } from '../support/records';
import type { ScreenState } from './screenState';
import { goOffline, installPack, loadTracks, press, skipAllStops, startTour } from './steps';

const DIRECTIONS_ROUTE = `/map?sightId=${STOPS.fourth.id}`;

export const MAP_STATES: ScreenState[] = [
  {
    name: 'map',
    route: '/map',
    steps: [(page) => moveNearTour(page)],
    expectedMessage: 'map.chooseDestination',
  },
  {
    name: 'map-destination-sheet',
    route: '/map',
    steps: [press('map.chooseDestination')],
    expectedMessage: 'common.close',
  },
  { name: 'map-offline', route: '/map', steps: [goOffline], expectedMessage: 'map.notDownloaded' },
  {
    name: 'directions',
    route: DIRECTIONS_ROUTE,
    steps: [(page) => moveNearTour(page)],
    expectedMessage: 'units.minutes',
  },
  { name: 'directions-locating', route: DIRECTIONS_ROUTE, expectedMessage: 'map.findingPosition' },
  {
    name: 'directions-offline',
    route: DIRECTIONS_ROUTE,
    steps: [goOffline, (page) => moveNearTour(page)],
    expectedMessage: 'common.approximate',
  },
  {
    name: 'directions-too-far',
    route: '/map?sightId=alaverdi',
    steps: [(page) => moveNearTour(page)],
    expectedMessage: 'common.tooFarToWalk',
  },
  {
    name: 'directions-location-denied',
    route: DIRECTIONS_ROUTE,
    switches: { locationAccess: 'denied' },
    expectedMessage: 'map.needsPosition',
  },
  { name: 'player-no-tour', route: '/player', expectedMessage: 'session.noTourTitle' },
  {
    name: 'player-finding-gps',
    route: '/player',
    steps: [startTour],
    expectedMessage: 'session.gpsSearching',
  },
  {
    name: 'player-weak-gps',
    route: '/player',
    steps: [startTour, (page) => moveNearTour(page, 120)],
    expectedMessage: 'session.gpsWeak',
  },
  {
    name: 'player-offline',
    route: '/player',
    steps: [installPack, goOffline, startTour, (page) => moveNearTour(page), loadTracks],
    expectedMessage: 'session.gpsAccuracy',
  },
  {
    name: 'player-not-downloaded',
    route: '/player',
    steps: [startTour, goOffline],
    expectedMessage: 'session.notDownloaded',
  },
  {
    name: 'player-stop-list',
    route: '/player',
    steps: [startTour, loadTracks, press('session.showStops')],
    expectedMessage: 'session.hideStops',
  },
  {
    name: 'player-end-sheet',
    route: '/player',
    steps: [startTour, press('session.showStops'), press('session.end')],
    expectedMessage: 'session.endTitle',
  },
  {
    name: 'player-complete',
    route: '/player',
    steps: [startTour, skipAllStops],
    expectedMessage: 'session.completeTitle',
  },
  {
    name: 'player-location-explanation',
    route: '/player',
    switches: { locationAccess: 'undetermined' },
    steps: [startTour],
    expectedMessage: 'location.explainTitle',
  },
  {
    name: 'player-location-denied',
    route: '/player',
    switches: { locationAccess: 'denied' },
    steps: [startTour],
    expectedMessage: 'location.denied',
  },
  {
    name: 'player-location-approximate',
    route: '/player',
    switches: { locationAccess: 'approximate' },
    steps: [startTour],
    expectedMessage: 'location.approximate',
  },
];

import { moveNearTour } from '../support/preview';
import { TOUR } from '../support/records';
import type { ScreenState } from './screenState';
import {
  buyTour,
  causeCrash,
  goOffline,
  loadTracks,
  press,
  reportWriteFailure,
  scrollTo,
  selectDate,
  startTour,
  typeText,
} from './steps';

const DESTINATION_ROUTE = `/destinations/${TOUR.destinationId}`;
const PLACES_ROUTE = `/places?destinationId=${TOUR.destinationId}`;

export const EXPLORE_STATES: ScreenState[] = [
  { name: 'home', route: '/', expectedMessage: 'home.destinations' },
  {
    name: 'home-loading',
    route: '/',
    switches: { serverMode: 'hang' },
    hasNoCatalogue: true,
    expectedMessage: 'common.loading',
  },
  {
    name: 'home-first-launch-offline',
    route: '/',
    switches: { connectionType: 'none' },
    hasNoCatalogue: true,
    expectedMessage: 'common.connectOnce',
  },
  {
    name: 'home-server-error',
    route: '/',
    switches: { serverMode: 'error' },
    hasNoCatalogue: true,
    expectedMessage: 'common.connectOnce',
  },
  { name: 'home-offline', route: '/', steps: [goOffline], expectedMessage: 'common.offline' },
  {
    name: 'home-language-sheet',
    route: '/',
    steps: [press('common.language')],
    expectedMessage: 'common.close',
  },
  {
    name: 'home-mini-player',
    route: '/',
    steps: [startTour, loadTracks],
    expectedMessage: 'player.paused',
  },
  {
    name: 'home-storage-error',
    route: '/',
    steps: [reportWriteFailure],
    expectedMessage: 'storage.writeFailed',
  },
  { name: 'destination', route: DESTINATION_ROUTE, expectedMessage: 'destination.tours' },
  {
    name: 'destination-city-guide',
    route: DESTINATION_ROUTE,
    steps: [buyTour, scrollTo('destination.guideBody')],
    expectedMessage: 'destination.guideBody',
  },
  {
    name: 'destination-offline',
    route: DESTINATION_ROUTE,
    steps: [goOffline],
    expectedMessage: 'common.offline',
  },
  {
    name: 'sights',
    route: `/sights?destinationId=${TOUR.destinationId}`,
    expectedMessage: 'guide.all',
  },
  {
    name: 'tips',
    route: `/tips?destinationId=${TOUR.destinationId}`,
    expectedMessage: 'destination.tips',
  },
  { name: 'tip', route: '/tips/batumi-getting-around', expectedMessage: 'guide.relatedTips' },
  { name: 'places', route: PLACES_ROUTE, expectedMessage: 'guide.byName' },
  {
    name: 'places-by-distance',
    route: PLACES_ROUTE,
    steps: [(page) => moveNearTour(page)],
    expectedMessage: 'guide.byDistance',
  },
  {
    name: 'places-events',
    route: PLACES_ROUTE,
    steps: [press('places.eventFilter', 'checkbox')],
    expectedMessage: 'places.eventFilter',
  },
  {
    name: 'places-dates-sheet',
    route: PLACES_ROUTE,
    steps: [press('places.datesTitle')],
    expectedMessage: 'places.showEvents',
  },
  {
    name: 'places-no-events',
    route: PLACES_ROUTE,
    steps: [
      press('places.datesTitle'),
      press('places.firstDay'),
      selectDate('2099-01-01'),
      press('places.showEvents'),
    ],
    expectedMessage: 'places.noEventsTitle',
  },
  { name: 'place', route: '/places/cafe-gabriadze', expectedMessage: 'places.hours' },
  { name: 'place-event', route: '/places/tbilisi-alilo-2028', expectedMessage: 'places.event' },
  { name: 'search', route: '/search', expectedMessage: 'search.suggestions' },
  {
    name: 'search-results',
    route: '/search',
    steps: [typeText('searchbox', 'narikala')],
    expectedMessage: 'sightTypes.fortress',
  },
  {
    name: 'search-no-results',
    route: '/search',
    steps: [typeText('searchbox', 'qqqqqq')],
    expectedMessage: 'search.noResultsBody',
  },
  { name: 'not-found', route: '/no-such-page', expectedMessage: 'common.notFoundTitle' },
  { name: 'crash', route: '/trips', steps: [causeCrash], expectedMessage: 'common.crashTitle' },
];

import { STOPS, TOUR } from '../support/records';
import type { ScreenState } from './screenState';
import {
  buyTour,
  controlDownload,
  goOffline,
  installPack,
  loadTracks,
  press,
  scrollTo,
} from './steps';

const TOUR_ROUTE = `/tours/${TOUR.id}`;
const STOP_ROUTE = `/sights/${STOPS.second.id}`;
const PURCHASE_STEPS = [press('tour.buyForPrice'), press('purchase.confirm')];

export const TOUR_STATES: ScreenState[] = [
  { name: 'tour-locked', route: TOUR_ROUTE, expectedMessage: 'tour.buyForPrice' },
  {
    name: 'tour-locked-stops',
    route: TOUR_ROUTE,
    steps: [scrollTo('tour.locked')],
    expectedMessage: 'tour.locked',
  },
  {
    name: 'tour-locked-offline',
    route: TOUR_ROUTE,
    steps: [goOffline],
    expectedMessage: 'tour.connectToBuy',
  },
  { name: 'tour-owned', route: TOUR_ROUTE, steps: [buyTour], expectedMessage: 'tour.start' },
  {
    name: 'tour-waiting-for-wifi',
    route: TOUR_ROUTE,
    switches: { connectionType: 'cellular' },
    steps: [buyTour, controlDownload('start'), scrollTo('downloads.waitingForWifi')],
    expectedMessage: 'downloads.waitingForWifi',
  },
  {
    name: 'tour-downloaded',
    route: TOUR_ROUTE,
    steps: [installPack],
    expectedMessage: 'downloads.ready',
  },
  { name: 'tour-not-found', route: '/tours/no-such-tour', expectedMessage: 'common.notFoundTitle' },
  {
    name: 'purchase',
    route: TOUR_ROUTE,
    steps: [press('tour.buyForPrice')],
    expectedMessage: 'purchase.confirm',
  },
  {
    name: 'purchase-no-price',
    route: TOUR_ROUTE,
    switches: { purchaseOutcome: 'unavailable' },
    steps: [press('tour.buy')],
    expectedMessage: 'purchase.priceUnavailable',
  },
  {
    name: 'purchase-cancelled',
    route: TOUR_ROUTE,
    switches: { purchaseOutcome: 'cancel' },
    steps: PURCHASE_STEPS,
    expectedMessage: 'purchase.cancelled',
  },
  {
    name: 'purchase-pending',
    route: TOUR_ROUTE,
    switches: { purchaseOutcome: 'pending' },
    steps: PURCHASE_STEPS,
    expectedMessage: 'purchase.pending',
  },
  {
    name: 'purchase-done',
    route: TOUR_ROUTE,
    steps: PURCHASE_STEPS,
    expectedMessage: 'purchase.ownedBody',
  },
  { name: 'sight-preview', route: STOP_ROUTE, expectedMessage: 'sight.needsPurchase' },
  {
    name: 'sight-locked',
    route: `/sights/${STOPS.fourth.id}`,
    expectedMessage: 'sight.lockedTitle',
  },
  {
    name: 'sight-player',
    route: STOP_ROUTE,
    steps: [buyTour, loadTracks],
    expectedMessage: 'player.position',
  },
  {
    name: 'sight-offline',
    route: STOP_ROUTE,
    steps: [buyTour, goOffline],
    expectedMessage: 'sight.needsDownload',
  },
  { name: 'sight-text-only', route: '/sights/tbilisi-tv-tower', expectedMessage: 'sight.textOnly' },
  {
    name: 'sight-missing-audio-language',
    route: '/sights/dodos-rka',
    languages: ['ka'],
    expectedMessage: 'sight.missingLanguage',
  },
  {
    name: 'sight-driver-sheet',
    route: STOP_ROUTE,
    languages: ['en', 'ru'],
    steps: [press('sight.showDriver')],
    expectedMessage: 'sight.driverRequest',
  },
];

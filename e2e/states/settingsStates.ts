import type { ScreenState } from './screenState';
import {
  buyTour,
  changeSwitches,
  controlDownload,
  goOffline,
  installPack,
  press,
  scrollTo,
} from './steps';

const QUEUE_STEPS = [buyTour, controlDownload('start')];

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'downloads-empty', route: '/downloads', expectedMessage: 'downloads.emptyTitle' },
  {
    name: 'downloads-not-downloaded',
    route: '/downloads',
    steps: [buyTour],
    expectedMessage: 'downloads.available',
  },
  {
    name: 'downloads-in-progress',
    route: '/downloads',
    steps: [changeSwitches({ serverMode: 'slow' }), ...QUEUE_STEPS],
    expectedMessage: 'downloads.keepOpen',
  },
  {
    name: 'downloads-paused',
    route: '/downloads',
    steps: [...QUEUE_STEPS, controlDownload('pause')],
    expectedMessage: 'downloads.paused',
  },
  {
    name: 'downloads-waiting-for-wifi',
    route: '/downloads',
    switches: { connectionType: 'cellular' },
    steps: QUEUE_STEPS,
    expectedMessage: 'downloads.waitingForWifi',
  },
  {
    name: 'downloads-offline',
    route: '/downloads',
    steps: [goOffline, ...QUEUE_STEPS],
    expectedMessage: 'downloads.offlineBanner',
  },
  {
    name: 'downloads-no-storage',
    route: '/downloads',
    switches: { freeSpace: 'low' },
    steps: QUEUE_STEPS,
    expectedMessage: 'downloads.notEnoughStorage',
  },
  {
    name: 'downloads-ready',
    route: '/downloads',
    steps: [installPack],
    expectedMessage: 'downloads.ready',
  },
  {
    name: 'downloads-outdated',
    route: '/downloads',
    steps: [installPack, changeSwitches({ packVersionOffset: 1 })],
    expectedMessage: 'downloads.updateAvailable',
  },
  {
    name: 'downloads-delete-sheet',
    route: '/downloads',
    steps: [installPack, press('downloads.delete')],
    expectedMessage: 'downloads.deleteTitle',
  },
  { name: 'settings', route: '/settings', expectedMessage: 'settings.radius' },
  {
    name: 'settings-location-denied',
    route: '/settings',
    switches: { locationAccess: 'denied' },
    steps: [scrollTo('settings.openSystemSettings')],
    expectedMessage: 'settings.openSystemSettings',
  },
  {
    name: 'settings-nothing-to-restore',
    route: '/settings',
    steps: [press('purchase.restore')],
    expectedMessage: 'purchase.nothingToRestore',
  },
  { name: 'about', route: '/about', expectedMessage: 'about.intro' },
  {
    name: 'about-credits',
    route: '/about',
    steps: [scrollTo('about.speech')],
    expectedMessage: 'about.creditsTitle',
  },
  { name: 'about-photos', route: '/about/photos', expectedMessage: 'about.photos' },
  { name: 'about-libraries', route: '/about/libraries', expectedMessage: 'about.libraries' },
];

import { STOPS } from '../support/records';
import type { ScreenState } from './screenState';
import { addTrip, buyTour, press, scrollTo, selectDate, TRIP_ID, typeText } from './steps';

const TRIP_ROUTE = `/trips/${TRIP_ID}`;
const SIGHT_ROUTE = `/sights/${STOPS.second.id}`;

export const TRIP_STATES: ScreenState[] = [
  { name: 'trips-empty', route: '/trips', expectedMessage: 'trips.emptyTitle' },
  { name: 'trips', route: '/trips', steps: [addTrip], expectedMessage: 'trips.namePlaceholder' },
  { name: 'trip-form', route: '/trips/new', expectedMessage: 'trips.save' },
  {
    name: 'trip-form-errors',
    route: '/trips/new',
    steps: [press('trips.save'), press('trips.endDate'), selectDate('2020-01-01')],
    expectedMessage: 'trips.endBeforeStart',
  },
  {
    name: 'trip-form-discard-sheet',
    route: '/trips',
    steps: [press('trips.newTrip'), typeText('textbox', 'Svaneti'), press('common.back')],
    expectedMessage: 'trips.discardTitle',
  },
  {
    name: 'trip-edit-form',
    route: `${TRIP_ROUTE}/edit`,
    steps: [addTrip],
    expectedMessage: 'trips.save',
  },
  { name: 'trip-editor', route: TRIP_ROUTE, steps: [addTrip], expectedMessage: 'trips.shorten' },
  {
    name: 'trip-editor-missing-packs',
    route: TRIP_ROUTE,
    steps: [addTrip, buyTour, scrollTo('trips.missingPacks')],
    expectedMessage: 'trips.missingPacks',
  },
  {
    name: 'trip-editor-empty-day',
    route: `${TRIP_ROUTE}?dayIndex=1`,
    steps: [addTrip],
    expectedMessage: 'trips.emptyDayTitle',
  },
  {
    name: 'trip-editor-undo',
    route: TRIP_ROUTE,
    steps: [addTrip, press('trips.reorder'), press('trips.remove')],
    expectedMessage: 'common.undo',
  },
  {
    name: 'trip-stop-sheet',
    route: TRIP_ROUTE,
    steps: [addTrip, press('trips.reorder')],
    expectedMessage: 'trips.moveUp',
  },
  {
    name: 'trip-move-sheet',
    route: TRIP_ROUTE,
    steps: [addTrip, press('trips.reorder'), press('trips.moveToDay')],
    expectedMessage: 'trips.alreadyOnDay',
  },
  {
    name: 'trip-menu-sheet',
    route: TRIP_ROUTE,
    steps: [addTrip, press('trips.options')],
    expectedMessage: 'trips.share',
  },
  {
    name: 'trip-delete-sheet',
    route: TRIP_ROUTE,
    steps: [addTrip, press('trips.options'), press('trips.delete')],
    expectedMessage: 'trips.deleteTitle',
  },
  {
    name: 'trip-note',
    route: `${TRIP_ROUTE}/note?itemId=${STOPS.fourth.id}`,
    steps: [addTrip],
    expectedMessage: 'trips.save',
  },
  {
    name: 'trip-day-map',
    route: TRIP_ROUTE,
    steps: [addTrip, press('destination.openMap')],
    expectedMessage: 'trips.showWholeDay',
  },
  {
    name: 'trip-add-stops',
    route: `${TRIP_ROUTE}/add`,
    steps: [addTrip],
    expectedMessage: 'trips.done',
  },
  {
    name: 'trip-add-stops-no-results',
    route: `${TRIP_ROUTE}/add`,
    steps: [addTrip, typeText('searchbox', 'qqqqqq')],
    expectedMessage: 'trips.noResultsTitle',
  },
  {
    name: 'add-to-trip-sheet',
    route: SIGHT_ROUTE,
    steps: [addTrip, press('common.addToTrip')],
    expectedMessage: 'trips.noStops',
  },
  {
    name: 'add-to-trip-sheet-no-trips',
    route: SIGHT_ROUTE,
    steps: [press('common.addToTrip')],
    expectedMessage: 'trips.addFirstTrip',
  },
];

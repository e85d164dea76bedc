import { EXPLORE_STATES } from './exploreStates';
import { MAP_STATES } from './mapStates';
import { SETTINGS_STATES } from './settingsStates';
import { TOUR_STATES } from './tourStates';
import { TRIP_STATES } from './tripStates';

/** Drives both the screenshot capture and the accessibility test. */
export const SCREEN_STATES = [
  ...EXPLORE_STATES,
  ...TOUR_STATES,
  ...MAP_STATES,
  ...TRIP_STATES,
  ...SETTINGS_STATES,
];

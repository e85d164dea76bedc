import { countGraphemes } from 'unicode-segmenter/grapheme';
import { object, string, ValidationError } from 'yup';

import type { DateRange } from '../events';
import { getDayCount, MAX_DAY_COUNT } from './trip';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;
/** Above the longest emoji sequence. Without it, combining marks make one character unbounded. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

export interface TripDetails extends DateRange {
  name: string;
}

interface TripDetailsErrors {
  name?: 'nameRequired' | 'nameTooLong';
  endDate?: 'endBeforeStart' | 'tooManyDays';
}

/** Counts characters as a user sees them, so that a flag or a family emoji is one. */
export function countCharacters(text: string): number {
  const minCount = Math.ceil(text.length / MAX_CODE_UNITS_PER_CHARACTER);
  return minCount > MAX_NOTE_LENGTH ? minCount : Math.max(minCount, countGraphemes(text));
}

export function isNoteValid(note: string): boolean {
  return countCharacters(note.trim()) <= MAX_NOTE_LENGTH;
}

const tripDetailsSchema = object({
  name: string()
    .trim()
    .required('nameRequired')
    .test('length', 'nameTooLong', (name) => countCharacters(name) <= MAX_NAME_LENGTH),
  startDate: string().required(),
  endDate: string()
    .required()
    .test('order', 'endBeforeStart', (_, { parent }) => getDayCount(parent) >= 1)
    .test('span', 'tooManyDays', (_, { parent }) => getDayCount(parent) <= MAX_DAY_COUNT),
});

/** Returns an empty object for valid `details`. */
export function validateTripDetails(details: TripDetails): TripDetailsErrors {
  try {
    tripDetailsSchema.validateSync(details, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}

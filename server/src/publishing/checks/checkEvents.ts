import type { PlaceEntry } from '../content/content.ts';
import { type ContentError, createFieldError } from '../content/contentError.ts';

const DATE_FIELDS = ['eventStart', 'eventEnd'] as const;

export function checkEventDates(place: PlaceEntry): ContentError[] {
  const { source, category, eventStart, eventEnd } = place;
  if (category !== 'event') {
    return DATE_FIELDS.filter((field) => place[field] !== undefined).map((field) =>
      createFieldError(source, [field], `only an event has dates, and category is "${category}"`),
    );
  }
  if (eventStart && eventEnd && eventEnd < eventStart) {
    return [
      createFieldError(source, ['eventEnd'], `${eventEnd} is before eventStart ${eventStart}`),
    ];
  }
  return DATE_FIELDS.filter((field) => place[field] === undefined).map((field) =>
    createFieldError(source, [field], 'is required for an event'),
  );
}

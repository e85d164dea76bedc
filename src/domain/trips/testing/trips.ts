import { getDays, replaceDays, shiftDate } from '../trip';

export function createItem(id, overrides = {}) {
  return { id, refType: 'sight', refId: id, note: null, name: { en: id }, ...overrides };
}

export function createIds(count, prefix = 'item') {
  return Array.from({ length: count }, (_, index) => `${prefix}-${index}`);
}

/** Each id is also the id of the item's sight. */
export function createTestTrip(idsByDay, startDate = '2027-06-01') {
  const trip = {
    id: 'trip',
    name: 'Summer',
    startDate,
    endDate: shiftDate(startDate, idsByDay.length - 1),
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    items: [],
  };
  return replaceDays(
    trip,
    idsByDay.map((ids) => ids.map((id) => createItem(id))),
  );
}

export function getIdsByDay(trip) {
  return getDays(trip).map((day) => day.map((item) => item.refId));
}

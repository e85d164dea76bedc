import { describe, expect, it } from 'vitest';

import {
  addItems,
  changeDetails,
  changeStartDate,
  moveItem,
  removeItem,
  reorderDay,
  restoreItem,
  revertAddition,
  setNote,
} from './edits';
import { createIds, createItem, createTestTrip, getIdsByDay } from './testing/trips';

describe('changing dates', () => {
  it('appends the items of removed days to the last day, a repeated sight included', () => {
    const trip = createTestTrip([['a'], ['b'], ['c', 'b']]);

    const result = changeDetails(trip, { ...trip, endDate: '2027-06-02' });

    expect(getIdsByDay(result)).toEqual([['a'], ['b', 'c', 'b']]);
  });

  it('refuses with the count when the last day would overflow', () => {
    const trip = createTestTrip([createIds(30, 'a'), createIds(11, 'b')]);

    const result = changeDetails(trip, { ...trip, endDate: trip.startDate });

    expect(result).toEqual({ reason: 'dayFull', dayIndex: 0, itemCount: 41 });
  });

  it('keeps the day count when the start moves past the end', () => {
    const range = changeStartDate({ startDate: '2027-01-11', endDate: '2027-01-13' }, '2027-06-01');

    expect(range).toEqual({ startDate: '2027-06-01', endDate: '2027-06-03' });
  });
});

describe('adding', () => {
  it('skips a sight that the day holds, but not one that another day holds', () => {
    const items = [createItem('a2', { refId: 'a' }), createItem('b2', { refId: 'b' })];

    expect(getIdsByDay(addItems(createTestTrip([['a'], ['b']]), 0, items))).toEqual([
      ['a', 'b'],
      ['b'],
    ]);
  });

  it('is undone except for the items edited in between', () => {
    const edited = moveItem(setNote(createTestTrip([['a', 'b', 'c'], []]), 'a', 'Early'), 'b', {
      dayIndex: 1,
    });

    expect(getIdsByDay(revertAddition(edited, 0, ['a', 'b', 'c']))).toEqual([['a'], ['b']]);
  });

  it('adds none of the items when they do not all fit', () => {
    const result = addItems(createTestTrip([createIds(39)]), 0, [createItem('a'), createItem('b')]);

    expect(result).toEqual({ reason: 'dayFull', dayIndex: 0, itemCount: 41 });
  });
});

describe('undoing a removal', () => {
  const trip = createTestTrip([['a'], ['b', 'c', 'd']]);
  const removedItem = trip.items[2];
  const afterRemoval = removeItem(trip, 'c');

  it('keeps an item that was added in between', () => {
    const edited = addItems(afterRemoval, 1, [createItem('e')]);

    expect(getIdsByDay(restoreItem(edited, removedItem))).toEqual([['a'], ['b', 'c', 'd', 'e']]);
  });

  it('appends to the last day when its own day is gone', () => {
    const edited = changeDetails(afterRemoval, { ...trip, endDate: trip.startDate });

    expect(getIdsByDay(restoreItem(edited, removedItem))).toEqual([['a', 'b', 'd', 'c']]);
  });
});

describe('undoing a reordering', () => {
  const trip = createTestTrip([['a', 'd', 'c', 'b']]);
  const inverse = { dayIndex: 0, fromIds: ['a', 'd', 'c', 'b'], toIds: ['a', 'b', 'c', 'd'] };

  it('keeps an addition and a removal made in between', () => {
    const edited = addItems(removeItem(trip, 'c'), 0, [createItem('e')]);

    expect(getIdsByDay(reorderDay(edited, inverse))).toEqual([['a', 'b', 'd', 'e']]);
  });

  it('keeps a note written in between', () => {
    const result = reorderDay(setNote(trip, 'b', 'Early'), inverse);

    expect(result.items[1]).toMatchObject({ id: 'b', note: 'Early' });
  });

  it('refuses after a move made in between', () => {
    const edited = moveItem(trip, 'b', { dayIndex: 0, order: 0 });

    expect(reorderDay(edited, inverse)).toEqual({ reason: 'conflict' });
  });
});

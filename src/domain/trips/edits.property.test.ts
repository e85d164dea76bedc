import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  addItems,
  changeDetails,
  isRefusal,
  moveItem,
  removeItem,
  reorderDay,
  restoreItem,
  setNote,
} from './edits';
import { createIds, createItem, createTestTrip } from './testing/trips';
import { getDayItems, getDays, shiftDate, tripSchema } from './trip';

const RUN_OPTIONS = { seed: 20270601, numRuns: 150 };
const TIMEOUT_MS = 60_000;

/** Each command returns the edit's result, and what it does to the model when it is applied. */
const COMMANDS = {
  add({ trip, notesById }, { dayIndex, size }, commandIndex) {
    const ids = createIds(size, `added-${commandIndex}`);
    const result = addItems(
      trip,
      dayIndex,
      ids.map((id) => createItem(id)),
    );
    return [result, () => ids.forEach((id) => notesById.set(id, null))];
  },
  move: ({ trip }, { item, dayIndex, size }) => [
    moveItem(trip, item?.id, { dayIndex, order: size }),
  ],
  remove: ({ trip, notesById, removedItems }, { item }) => [
    removeItem(trip, item?.id),
    () => item && notesById.delete(item.id) && removedItems.push(item),
  ],
  restore({ trip, notesById, removedItems }, { seed }) {
    const item = removedItems[seed % removedItems.length];
    if (!item) return [trip];
    return [
      restoreItem(trip, item),
      () => notesById.has(item.id) || notesById.set(item.id, item.note),
    ];
  },
  note({ trip, notesById }, { item, size }) {
    const note = 'n'.repeat(size * 6 + 1);
    return [setNote(trip, item?.id, note), () => notesById.set(item.id, note)];
  },
  resize: ({ trip }, { size }) => [
    changeDetails(trip, { ...trip, endDate: shiftDate(trip.startDate, size - 1) }),
  ],
  shrink: ({ trip }, { dayIndex }) => [
    changeDetails(trip, { ...trip, endDate: shiftDate(trip.startDate, dayIndex) }),
  ],
  reverse({ trip, reorderings }, { dayIndex }) {
    const fromIds = getDayItems(trip, dayIndex).map((item) => item.id);
    const toIds = [...fromIds].reverse();
    const inverse = { dayIndex, fromIds: toIds, toIds: fromIds };
    return [reorderDay(trip, { dayIndex, fromIds, toIds }), () => reorderings.push(inverse)];
  },
  undoReverse({ trip, reorderings }, { seed }) {
    const inverse = reorderings[seed % reorderings.length];
    return [inverse ? reorderDay(trip, inverse) : trip];
  },
};

const commandsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(COMMANDS)),
    dayIndex: fc.nat(3),
    size: fc.nat(42),
    seed: fc.nat(),
  }),
  { maxLength: 40, size: 'max' },
);

function assertAfterEveryCommand(checkState) {
  const property = fc.property(commandsArbitrary, (commands) => {
    const state = {
      trip: createTestTrip([[], [], []]),
      notesById: new Map(),
      removedItems: [],
      reorderings: [],
    };
    for (const [commandIndex, command] of commands.entries()) {
      const item = state.trip.items[command.seed % state.trip.items.length];
      const [result, updateModel] = COMMANDS[command.name](
        state,
        { ...command, item },
        commandIndex,
      );
      if (!isRefusal(result)) {
        state.trip = result;
        updateModel?.();
      }
      checkState(state);
    }
  });
  fc.assert(property, RUN_OPTIONS);
}

it('never loses or duplicates an item or a note', { timeout: TIMEOUT_MS }, () => {
  assertAfterEveryCommand(({ trip, notesById }) => {
    const actual = trip.items.map((item) => `${item.id}=${item.note}`);
    const expected = [...notesById].map(([id, note]) => `${id}=${note}`);
    expect(actual.sort()).toEqual(expected.sort());
  });
});

it('never breaks a limit', { timeout: TIMEOUT_MS }, () => {
  assertAfterEveryCommand(({ trip }) => {
    const days = getDays(trip);
    expect(days.length).toBeLessThanOrEqual(30);
    expect(Math.max(...days.map((day) => day.length))).toBeLessThanOrEqual(40);
    expect(Math.max(0, ...trip.items.map((item) => item.note?.length ?? 0))).toBeLessThanOrEqual(
      200,
    );
  });
});

it('always leaves a storable trip with consecutive orders', { timeout: TIMEOUT_MS }, () => {
  assertAfterEveryCommand(({ trip }) => {
    const expectedOrders = getDays(trip).flatMap((day) => day.map((_, index) => index));
    expect(trip.items.map((item) => item.order)).toEqual(expectedOrders);
    expect(tripSchema.safeParse(trip).error).toBeUndefined();
  });
});

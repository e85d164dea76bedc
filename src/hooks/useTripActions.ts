import { useMutation } from '@tanstack/react-query';

import { proposeShorterOrder } from '@/controllers/trips/shorterOrder';
import { createItems } from '@/controllers/trips/tripCommands';
import { showToast } from '@/design-system';
import {
  addItems,
  type EditResult,
  moveItem,
  removeItem,
  reorderDay,
  restoreItem,
  revertAddition,
} from '@/domain/trips/edits';
import type { ItemRef, Trip, TripItem } from '@/domain/trips/trip';

import { useApp } from './useApp';
import { useTranslator } from './useTranslator';
import { useEditTrip } from './useTrips';

/** `undo` is an edit of the trip as it is by then, not a return to an earlier copy. */
function useUndoToast(tripId: string): (message: string, undo: (trip: Trip) => EditResult) => void {
  const { t } = useTranslator();
  const editTrip = useEditTrip(tripId);
  return (message, undo) =>
    showToast(message, { action: { label: t('common.undo'), onPress: () => void editTrip(undo) } });
}

/** With `undoMessage`, the returned function also offers Undo. */
export function useAddItems(
  tripId: string,
  dayIndex: number,
): (refs: ItemRef[], undoMessage?: string) => void {
  const { stores, services } = useApp();
  const editTrip = useEditTrip(tripId);
  const showUndoToast = useUndoToast(tripId);
  return (refs, undoMessage) => {
    const items = createItems(stores, refs);
    if (!editTrip((trip) => addItems(trip, dayIndex, items))) return;
    services.device.playHaptic('selection');
    const itemIds = items.map((item) => item.id);
    if (undoMessage) showUndoToast(undoMessage, (trip) => revertAddition(trip, dayIndex, itemIds));
  };
}

export function useRemoveItem(tripId: string): (item: TripItem) => void {
  const { t, localize } = useTranslator();
  const editTrip = useEditTrip(tripId);
  const showUndoToast = useUndoToast(tripId);
  return (item) => {
    if (!editTrip((trip) => removeItem(trip, item.id))) return;
    const message = t('trips.removed', { name: localize(item.name) });
    showUndoToast(message, (trip) => restoreItem(trip, item));
  };
}

/** Returns a function that moves an item within its day. */
export function useReorderItem(tripId: string): (item: TripItem, order: number) => void {
  const { device } = useApp().services;
  const editTrip = useEditTrip(tripId);
  return ({ id, dayIndex }, order) => {
    if (editTrip((trip) => moveItem(trip, id, { dayIndex, order }))) device.playHaptic('selection');
  };
}

export function useShortenRoute(
  trip: Trip,
  dayIndex: number,
): { shortenRoute: () => void; isShortening: boolean } {
  const app = useApp();
  const { t } = useTranslator();
  const editTrip = useEditTrip(trip.id);
  const showUndoToast = useUndoToast(trip.id);
  const { mutate, isPending } = useMutation({
    mutationFn: () => proposeShorterOrder(app, trip, dayIndex),
    onSuccess(reordering) {
      if (!reordering) return showToast(t('trips.alreadyShort'));
      if (!editTrip((current) => reorderDay(current, reordering))) return;
      app.services.device.playHaptic('selection');
      const inverse = { ...reordering, fromIds: reordering.toIds, toIds: reordering.fromIds };
      showUndoToast(t('trips.shortened'), (current) => reorderDay(current, inverse));
    },
  });
  return { shortenRoute: () => mutate(), isShortening: isPending };
}

import { editTrip, findTrip } from '@/controllers/trips/tripCommands';
import { showToast } from '@/design-system';
import type { EditResult, Refusal } from '@/domain/trips/edits';
import { getLocalDate, MAX_DAY_ITEM_COUNT, sortTrips, type Trip } from '@/domain/trips/trip';
import type { Translate } from '@/i18n/translator';

import { useApp } from './useApp';
import { useAppStore } from './useAppStore';
import { useTranslator } from './useTranslator';

export function useTrips(): Trip[] {
  const trips = useAppStore('trips', (state) => state.trips);
  return sortTrips(trips, getLocalDate(new Date()));
}

export function useTrip(tripId: string): Trip | undefined {
  return useAppStore('trips', (state) => findTrip(state, tripId));
}

export function formatRefusal(refusal: Refusal, t: Translate): string {
  if (refusal.reason !== 'dayFull') return t(`trips.${refusal.reason}`);
  const { dayIndex, itemCount } = refusal;
  return t('trips.dayFull', { day: dayIndex + 1, count: itemCount, max: MAX_DAY_ITEM_COUNT });
}

/** Returns a function that applies an edit, explains a refusal, and returns whether it applied. */
export function useEditTrip(tripId: string): (edit: (trip: Trip) => EditResult) => boolean {
  const { stores } = useApp();
  const { t } = useTranslator();
  return (edit) => {
    const refusal = editTrip(stores, tripId, edit);
    if (refusal) showToast(formatRefusal(refusal, t), { tone: 'error' });
    return !refusal;
  };
}

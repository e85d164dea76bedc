import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { createTrip } from '@/controllers/trips/tripCommands';
import { showToast } from '@/design-system';
import { isRefusal } from '@/domain/trips/edits';
import { getLocalDate, type ItemRef, shiftDate } from '@/domain/trips/trip';
import type { TripDetails } from '@/domain/trips/validation';
import { useApp } from '@/hooks/useApp';
import { useTranslator } from '@/hooks/useTranslator';
import { formatRefusal } from '@/hooks/useTrips';

import { TripForm } from './TripForm';

const DEFAULT_DAY_COUNT = 3;

function createDefaultDetails(): TripDetails {
  const today = getLocalDate(new Date());
  return { name: '', startDate: today, endDate: shiftDate(today, DEFAULT_DAY_COUNT - 1) };
}

/** `refs` go on the new trip's first day. */
export function NewTripScreen({ refs }: { refs: ItemRef[] }): ReactElement {
  const { stores } = useApp();
  const { t } = useTranslator();
  const [initialDetails] = useState(createDefaultDetails);
  const hint = refs.length > 0 ? t('trips.stopsWillBeAdded', { count: refs.length }) : undefined;

  function saveTrip(details: TripDetails): (() => void) | null {
    const result = createTrip(stores, details, refs);
    if (!isRefusal(result)) return () => router.replace(`/trips/${result.id}?dayIndex=0`);
    showToast(formatRefusal(result, t), { tone: 'error' });
    return null;
  }

  return (
    <TripForm
      title={t('trips.newTrip')}
      initialDetails={initialDetails}
      describeRange={() => ({ hint })}
      onSave={saveTrip}
    />
  );
}

import type { ReactElement } from 'react';

import { navigateBack } from '@/components/layout/BackButton';
import type { DateRange } from '@/domain/events';
import { changeDetails, isRefusal } from '@/domain/trips/edits';
import { getDayCount, type Trip } from '@/domain/trips/trip';
import { useTranslator } from '@/hooks/useTranslator';
import { formatRefusal, useEditTrip } from '@/hooks/useTrips';

import { type RangeEffect, TripForm } from './TripForm';

export function EditTripScreen({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslator();
  const editTrip = useEditTrip(trip.id);

  function describeRange(range: DateRange): RangeEffect {
    const result = changeDetails(trip, { ...range, name: trip.name });
    if (isRefusal(result)) return { error: formatRefusal(result, t) };
    const dayCount = getDayCount(range);
    const count = trip.items.filter((item) => item.dayIndex >= dayCount).length;
    return count > 0 ? { hint: t('trips.stopsWillMove', { count, day: dayCount }) } : {};
  }

  return (
    <TripForm
      title={t('trips.editTrip')}
      initialDetails={trip}
      describeRange={describeRange}
      onSave={(details) =>
        editTrip((current) => changeDetails(current, details)) ? navigateBack : null
      }
    />
  );
}

import type { Catalogue } from '@/domain/catalogue';
import { findRecord } from '@/domain/trips/stops';
import { getDayCount, getDays, shiftDate, type Trip, type TripItem } from '@/domain/trips/trip';
import { joinParts } from '@/i18n/formatters';
import type { Translate, Translator } from '@/i18n/translator';

export function formatStopCount(count: number, t: Translate): string {
  return count > 0 ? t('common.stopCount', { count }) : t('trips.noStops');
}

export function formatTripSize(trip: Trip, t: Translate): string {
  const dayCountText = t('trips.dayCount', { count: getDayCount(trip) });
  const count = trip.items.length;
  return joinParts(dayCountText, count > 0 && t('common.stopCount', { count }));
}

export function formatDayDate(trip: Trip, dayIndex: number, { t, formatDate }: Translator): string {
  return formatDate(shiftDate(trip.startDate, dayIndex), t('trips.dayDatePattern'));
}

export function formatDayTitle(trip: Trip, dayIndex: number, translator: Translator): string {
  const dayText = translator.t('trips.day', { day: dayIndex + 1 });
  return joinParts(dayText, formatDayDate(trip, dayIndex, translator));
}

/** Prefers the catalogue's current name to the saved one. */
export function getItemName(catalogue: Catalogue, item: TripItem): TripItem['name'] {
  return (findRecord(catalogue, item) ?? item).name;
}

export function formatTripForSharing(
  trip: Trip,
  catalogue: Catalogue,
  translator: Translator,
): string {
  const { t, localize, formatDateRange } = translator;

  function formatItem(item: TripItem): string {
    const line = `${item.order + 1}. ${localize(getItemName(catalogue, item))}`;
    return item.note ? `${line} — ${item.note}` : line;
  }

  const heading = `${trip.name}\n${formatDateRange(trip.startDate, trip.endDate)}`;
  const dayTexts = getDays(trip).map((items, dayIndex) => {
    const lines = items.length > 0 ? items.map(formatItem) : [t('trips.noStops')];
    return [formatDayTitle(trip, dayIndex, translator), ...lines].join('\n');
  });
  return [heading, ...dayTexts].join('\n\n');
}

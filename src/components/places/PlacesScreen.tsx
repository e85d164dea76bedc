import { type ReactElement, useState } from 'react';

import { GuideEmptyState } from '@/components/guide/GuideEmptyState';
import { GuideList } from '@/components/guide/GuideList';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { Button, EmptyState } from '@/design-system';
import { filterByDestination } from '@/domain/catalogue';
import { filterPlaces, NO_PLACE_FILTER } from '@/domain/places';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useTbilisiDate } from '@/hooks/useTbilisiDate';
import { useTranslator } from '@/hooks/useTranslator';

import { PlaceFilters } from './PlaceFilters';
import { PlaceRow } from './PlaceRow';

export function PlacesScreen({ destinationId }: { destinationId: string }): ReactElement {
  const { t } = useTranslator();
  const catalogue = useCatalogue();
  const today = useTbilisiDate();
  const [filter, setFilter] = useState(NO_PLACE_FILTER);
  const destination = catalogue.destinations.get(destinationId);
  if (!destination) return <NotFoundScreen isInTabs />;
  const places = filterByDestination(catalogue.places, destinationId);
  const hasPlaces = filterPlaces(places, NO_PLACE_FILTER, today).length > 0;
  const emptyState = filter.dateRange ? (
    <EmptyState picture="city" title={t('places.noEventsTitle')} body={t('places.noEventsBody')}>
      <Button
        label={t('guide.showAll')}
        onPress={() => setFilter({ ...filter, dateRange: null })}
      />
    </EmptyState>
  ) : (
    <GuideEmptyState onClearFilters={hasPlaces ? () => setFilter(NO_PLACE_FILTER) : undefined} />
  );
  return (
    <GuideList
      title={t('destination.places')}
      destination={destination}
      records={filterPlaces(places, filter, today)}
      filters={hasPlaces && <PlaceFilters filter={filter} today={today} onChange={setFilter} />}
      emptyState={emptyState}
      renderRow={(place, distanceText) => <PlaceRow place={place} locationText={distanceText} />}
    />
  );
}

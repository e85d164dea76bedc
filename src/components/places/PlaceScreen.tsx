import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDistanceM, type Place } from '@ambavi/contract';

import { CatalogueParagraphs } from '@/components/common/CatalogueText';
import { DriverCardRow } from '@/components/common/DriverCardRow';
import { GeorgianName } from '@/components/common/GeorgianName';
import { VisitActions } from '@/components/common/VisitActions';
import { ArticleLayout } from '@/components/guide/ArticleLayout';
import { Screen } from '@/components/layout/Screen';
import { MapPreview } from '@/components/map/MapPreview';
import { PinMarker } from '@/components/map/PinMarker';
import { createPlacePin } from '@/components/map/pins';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { Banner, Icon, Row } from '@/design-system';
import { getEventDates, hasEventEnded, isEventInRange } from '@/domain/events';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useCoarsePosition } from '@/hooks/useCoarsePosition';
import { useTbilisiDate } from '@/hooks/useTbilisiDate';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

const DISTANCE_STEP_M = 20;
const MAP_HEIGHT = 190;
/** About zoom 14, the highest that a town's tile region covers away from its sights. */
const MAP_RADIUS_DEGREES = 0.004;

function PlaceSchedule({ place, today }: { place: Place; today: string }): ReactElement {
  const { t, formatDateRange } = useTranslator();
  const dates = getEventDates(place);
  const isToday = isEventInRange(place, { startDate: today, endDate: today });
  return (
    <View className="-my-2">
      {dates && (
        <Row
          leading={<Icon name="calendar" color="muted" />}
          title={formatDateRange(dates.startDate, dates.endDate)}
          caption={t(isToday ? 'places.today' : 'places.datesNote')}
          captionColor={isToday ? 'accent' : 'muted'}
        />
      )}
      {(!dates || place.hoursText !== null) && (
        <Row
          leading={<Icon name="clock" color="muted" />}
          title={t('places.hours')}
          caption={place.hoursText ?? t('places.hoursUnknown')}
        />
      )}
    </View>
  );
}

function PlaceDetails({ place }: { place: Place }): ReactElement {
  const { t, localize, formatDistance } = useTranslator();
  const destination = useCatalogue().destinations.get(place.destinationId);
  const position = useCoarsePosition(DISTANCE_STEP_M);
  const today = useTbilisiDate();
  const hasEnded = hasEventEnded(place, today);
  const facts = joinParts(
    t(`places.${place.category}`),
    destination && localize(destination.name),
    position &&
      t('sight.distanceAway', { distance: formatDistance(getDistanceM(position, place)) }),
  );
  return (
    <Screen>
      <ArticleLayout
        title={place.name}
        subtitle={[<GeorgianName key="georgian" name={place.name} />, facts]}
      >
        <View className="gap-4">
          {hasEnded && <Banner icon="calendar" message={t('places.ended')} />}
          <PlaceSchedule place={place} today={today} />
          {destination && (
            <MapPreview
              destination={destination}
              coordinates={[-MAP_RADIUS_DEGREES, MAP_RADIUS_DEGREES].map((offset) => ({
                lat: place.lat + offset,
                lng: place.lng,
              }))}
              height={MAP_HEIGHT}
              onPress={() => router.push(`/map?placeId=${place.id}`)}
            >
              <PinMarker
                pin={{ ...createPlacePin(place), pinStyle: 'current', onPress: undefined }}
              />
            </MapPreview>
          )}
          {!hasEnded && <VisitActions refType="place" refId={place.id} />}
          <CatalogueParagraphs text={place.description} />
          <DriverCardRow name={place.name} />
        </View>
      </ArticleLayout>
    </Screen>
  );
}

export function PlaceScreen({ placeId }: { placeId: string }): ReactElement {
  const place = useCatalogue().places.get(placeId);
  return place ? <PlaceDetails place={place} /> : <NotFoundScreen />;
}

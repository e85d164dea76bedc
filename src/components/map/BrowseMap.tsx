import { router } from 'expo-router';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import type { Coordinate, Destination } from '@ambavi/contract';

import { DestinationSheet } from '@/components/destination/DestinationSheet';
import { BackButton } from '@/components/layout/BackButton';
import { Screen } from '@/components/layout/Screen';
import { Chip } from '@/design-system';
import { filterByDestination } from '@/domain/catalogue';
import { findCentralCoordinates, findNearbyDestination } from '@/domain/destinations';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useTranslator } from '@/hooks/useTranslator';

import { DestinationMap, type DestinationMapHandle } from './DestinationMap';
import { MapOverlay } from './MapOverlay';
import { PinLayer } from './PinLayer';
import { createSightPin } from './pins';
import { RecentreButton, STREET_ZOOM } from './RecentreButton';
import { usePlacePins } from './usePlacePins';
import { UserDot } from './UserDot';

const PADDING = { top: 110, bottom: 60, horizontal: 32 };

/** All sights and places of one destination. */
export function BrowseMap({ destination }: { destination: Destination }): ReactElement {
  const { t, localize } = useTranslator();
  const { sights, destinations } = useCatalogue();
  const mapRef = useRef<DestinationMapHandle>(null);
  const [isChoosingDestination, setIsChoosingDestination] = useState(false);
  const placePins = usePlacePins(destination.id);
  const pins = useMemo(
    () => [...filterByDestination(sights, destination.id).map(createSightPin), ...placePins],
    [sights, destination.id, placePins],
  );

  function recentreMap(position: Coordinate): void {
    const nearbyDestination = findNearbyDestination(destinations.values(), position);
    if (nearbyDestination && nearbyDestination.id !== destination.id) {
      router.setParams({ destinationId: nearbyDestination.id });
    } else {
      mapRef.current?.centerOn(position, STREET_ZOOM);
    }
  }

  return (
    <Screen isEdgeToEdge>
      <DestinationMap
        ref={mapRef}
        destination={destination}
        initialCoordinates={findCentralCoordinates(destination, pins)}
        padding={PADDING}
      >
        <PinLayer pins={pins} />
        <UserDot />
      </DestinationMap>
      <MapOverlay
        topLeft={<BackButton isOverlay />}
        topRight={
          <View className="shrink">
            <Chip
              icon="map-pin"
              label={localize(destination.name)}
              accessibilityLabel={`${localize(destination.name)}. ${t('map.chooseDestination')}`}
              onPress={() => setIsChoosingDestination(true)}
            />
          </View>
        }
        buttons={<RecentreButton onRecentre={recentreMap} />}
        bottomInset={0}
      />
      {isChoosingDestination && (
        <DestinationSheet
          selectedId={destination.id}
          onSelect={(destinationId) => router.setParams({ destinationId })}
          onClose={() => setIsChoosingDestination(false)}
        />
      )}
    </Screen>
  );
}

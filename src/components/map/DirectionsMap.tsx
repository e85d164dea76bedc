import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import type { Destination } from '@ambavi/contract';

import { BackButton } from '@/components/layout/BackButton';
import { Screen } from '@/components/layout/Screen';
import { LocationBanner } from '@/components/location/LocationBanner';
import { findNearbyDestination } from '@/domain/destinations';
import { useCoarsePosition } from '@/hooks/useCoarsePosition';
import { useDirections } from '@/hooks/useDirections';

import { DestinationMap, type DestinationMapHandle } from './DestinationMap';
import { DirectionsSummary } from './DirectionsSummary';
import { MapOverlay } from './MapOverlay';
import { PinMarker } from './PinMarker';
import type { Pin } from './pins';
import { RecentreButton, STREET_ZOOM } from './RecentreButton';
import { RouteLine } from './RouteLine';
import { UserDot } from './UserDot';

const REROUTE_DISTANCE_M = 50;
const PADDING = { top: 120, bottom: 56, horizontal: 48 };

interface DirectionsMapProps {
  destination: Destination;
  target: Pin;
}

/** The way from the user's position to one sight or place. */
export function DirectionsMap({ destination, target }: DirectionsMapProps): ReactElement {
  const mapRef = useRef<DestinationMapHandle>(null);
  const position = useCoarsePosition(REROUTE_DISTANCE_M);
  const directions = useDirections(position, target);
  const isNearby =
    position !== null && findNearbyDestination([destination], position) !== undefined;
  const coordinates = directions && isNearby ? directions.path : [target];
  const hasUserMovedMapRef = useRef(false);

  const showWholeRoute = useEffectEvent(() => {
    if (!hasUserMovedMapRef.current) mapRef.current?.fit(coordinates);
  });
  useEffect(() => showWholeRoute(), [directions?.distanceM]);

  return (
    <Screen isEdgeToEdge footer={<DirectionsSummary target={target} directions={directions} />}>
      <DestinationMap
        ref={mapRef}
        destination={destination}
        initialCoordinates={coordinates}
        padding={PADDING}
        onUserGesture={() => (hasUserMovedMapRef.current = true)}
      >
        {directions && (
          <RouteLine path={directions.path} isApproximate={directions.isApproximate} />
        )}
        <PinMarker pin={{ ...target, pinStyle: 'current' }} />
        <UserDot />
      </DestinationMap>
      <MapOverlay
        topLeft={<BackButton isOverlay />}
        banners={<LocationBanner purpose="directions" />}
        buttons={
          <RecentreButton onRecentre={(fix) => mapRef.current?.centerOn(fix, STREET_ZOOM)} />
        }
        bottomInset={0}
      />
    </Screen>
  );
}

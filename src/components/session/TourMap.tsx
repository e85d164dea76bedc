import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Coordinate, decodePolyline, type Destination, type Tour } from '@ambavi/contract';

import { navigateBack } from '@/components/layout/BackButton';
import { StorageIssueBanner } from '@/components/layout/StorageIssueBanner';
import { LocationBanner } from '@/components/location/LocationBanner';
import { CameraFollower } from '@/components/map/CameraFollower';
import { DestinationMap, type DestinationMapHandle } from '@/components/map/DestinationMap';
import { MapOverlay } from '@/components/map/MapOverlay';
import { RecentreButton, STREET_ZOOM } from '@/components/map/RecentreButton';
import { RouteLine } from '@/components/map/RouteLine';
import { UserDot } from '@/components/map/UserDot';
import { IconButton } from '@/design-system';
import { getTourStops } from '@/domain/catalogue';
import { useCatalogue } from '@/hooks/useCatalogue';
import { usePositionSampling } from '@/hooks/usePositionSampling';
import { useTranslator } from '@/hooks/useTranslator';

import { AutoPlayToggle } from './AutoPlayToggle';
import { MissingAudioBanner } from './MissingAudioBanner';
import { TourPins } from './TourPins';

const ROAD_ZOOM = 14;
/** The route is fitted below the banners only as far as it keeps this height. */
const MIN_ROUTE_HEIGHT_PT = 170;

interface TourMapProps {
  tour: Tour;
  destination: Destination;
  sheetHeight: number;
}

export function TourMap({ tour, destination, sheetHeight }: TourMapProps): ReactElement {
  const { t } = useTranslator();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const catalogue = useCatalogue();
  const mapRef = useRef<DestinationMapHandle>(null);
  const [isFollowing, setIsFollowing] = useState(false);
  const [bannersHeight, setBannersHeight] = useState(0);
  const path = useMemo(() => decodePolyline(tour.polyline), [tour.polyline]);
  const coordinates = [...path, ...getTourStops(catalogue, tour)];
  const top = insets.top + 84;
  const bottom = sheetHeight + 40;
  const spareHeight = Math.max(0, height - top - bottom - MIN_ROUTE_HEIGHT_PT);
  const padding = { top: top + Math.min(bannersHeight, spareHeight), bottom, horizontal: 40 };
  usePositionSampling();

  function followUser(position: Coordinate): void {
    setIsFollowing(true);
    mapRef.current?.centerOn(position, tour.travelMode === 'drive' ? ROAD_ZOOM : STREET_ZOOM);
  }

  function showWholeRoute(): void {
    setIsFollowing(false);
    mapRef.current?.fit(coordinates);
  }

  return (
    <>
      <DestinationMap
        ref={mapRef}
        destination={destination}
        initialCoordinates={coordinates}
        padding={padding}
        bottomInset={sheetHeight}
        onUserGesture={() => setIsFollowing(false)}
      >
        <RouteLine path={path} />
        <TourPins tour={tour} />
        <UserDot />
        {isFollowing && <CameraFollower padding={padding} />}
      </DestinationMap>
      <MapOverlay
        topLeft={
          <IconButton
            icon="chevron-down"
            variant="overlay"
            label={t('session.minimize')}
            onPress={navigateBack}
          />
        }
        topRight={<AutoPlayToggle />}
        banners={
          <>
            <LocationBanner purpose="autoPlay" />
            <MissingAudioBanner tour={tour} />
            <StorageIssueBanner />
          </>
        }
        onBannersHeightChange={setBannersHeight}
        buttons={
          <>
            <IconButton
              icon="maximize"
              variant="overlay"
              label={t('map.showAll')}
              onPress={showWholeRoute}
            />
            <RecentreButton onRecentre={followUser} />
          </>
        }
        bottomInset={sheetHeight}
      />
    </>
  );
}

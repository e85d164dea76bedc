import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDistanceM, type Sight } from '@ambavi/contract';

import { CatalogueParagraphs } from '@/components/common/CatalogueText';
import { DriverCardRow } from '@/components/common/DriverCardRow';
import { GeorgianName } from '@/components/common/GeorgianName';
import { VisitActions } from '@/components/common/VisitActions';
import { HeroScrollView } from '@/components/layout/HeroScrollView';
import { Screen } from '@/components/layout/Screen';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { TourRow } from '@/components/tour/TourRow';
import { AppText, SectionTitle } from '@/design-system';
import { isTourListed } from '@/domain/access';
import { useOwnedProducts, useSightAccess } from '@/hooks/useAccess';
import { useAppStore } from '@/hooks/useAppStore';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useCoarsePosition } from '@/hooks/useCoarsePosition';
import { useRunningTour } from '@/hooks/useRunningTour';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

import { SightAudio } from './SightAudio';

const DISTANCE_STEP_M = 20;

function SightCaption({ sight }: { sight: Sight }): ReactElement {
  const { t, formatDistance } = useTranslator();
  const position = useCoarsePosition(DISTANCE_STEP_M);
  const stopNumber = (useRunningTour()?.stopIds.indexOf(sight.id) ?? -1) + 1;
  return (
    <AppText variant="caption" color="body">
      {joinParts(
        stopNumber > 0
          ? t('sight.stopNumber', { number: stopNumber })
          : t(`sightTypes.${sight.sightType}`),
        position &&
          t('sight.distanceAway', { distance: formatDistance(getDistanceM(position, sight)) }),
      )}
    </AppText>
  );
}

function SightTours({ sightId }: { sightId: string }): ReactElement | null {
  const { t } = useTranslator();
  const ownedProducts = useOwnedProducts();
  const tours = (useCatalogue().toursBySightId.get(sightId) ?? []).filter((tour) =>
    isTourListed(tour, ownedProducts),
  );
  if (tours.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('sight.inTours')} />
      {tours.map((tour) => (
        <TourRow key={tour.id} tour={tour} />
      ))}
    </>
  );
}

function SightDetails({ sight }: { sight: Sight }): ReactElement {
  const { t, lang } = useTranslator();
  const isLocked = useSightAccess(sight.id) === 'locked';
  const isLoaded = useAppStore(
    'player',
    ({ track }) => track?.sightId === sight.id && track.lang === lang,
  );
  return (
    <Screen isEdgeToEdge playerSightId={isLoaded ? sight.id : undefined}>
      <HeroScrollView
        images={isLocked ? sight.images.slice(0, 1) : sight.images}
        isBlurred={isLocked}
        title={sight.name}
        subtitle={
          <>
            <GeorgianName name={sight.name} />
            <SightCaption sight={sight} />
          </>
        }
      >
        <View className="gap-4">
          {!isLocked && <SightAudio sight={sight} isLoaded={isLoaded} />}
          <VisitActions refType="sight" refId={sight.id} />
          {isLocked ? (
            <View className="gap-1">
              <AppText variant="heading">{t('sight.lockedTitle')}</AppText>
              <AppText color="muted">{t('sight.lockedBody')}</AppText>
            </View>
          ) : (
            <CatalogueParagraphs text={sight.description} />
          )}
        </View>
        {sight.visitorInfo && !isLocked && (
          <>
            <SectionTitle title={t('sight.visitorInfo')} />
            <CatalogueParagraphs text={sight.visitorInfo} />
          </>
        )}
        <SightTours sightId={sight.id} />
        <View className="pt-3">
          <DriverCardRow name={sight.name} />
        </View>
      </HeroScrollView>
    </Screen>
  );
}

export function SightScreen({ sightId }: { sightId: string }): ReactElement {
  const sight = useCatalogue().sights.get(sightId);
  return sight ? <SightDetails sight={sight} /> : <NotFoundScreen />;
}

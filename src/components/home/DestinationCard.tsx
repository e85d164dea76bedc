import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Destination } from '@ambavi/contract';

import { CataloguePicture } from '@/components/common/CataloguePicture';
import { useCatalogueText } from '@/components/common/CatalogueText';
import { AppText, Fade } from '@/design-system';
import { filterByDestination } from '@/domain/catalogue';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useListedTours } from '@/hooks/useListedTours';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

interface DestinationCardProps {
  destination: Destination;
  /** A wide card takes a whole row; two of the others share one. */
  isWide: boolean;
}

export function DestinationCard({ destination, isWide }: DestinationCardProps): ReactElement {
  const { t } = useTranslator();
  const renderText = useCatalogueText();
  const tourCount = useListedTours(destination.id).length;
  const sightCount = filterByDestination(useCatalogue().sights, destination.id).length;
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/destinations/${destination.id}`)}
      className={`grow justify-end overflow-hidden rounded-card active:opacity-80 ${isWide ? 'min-h-[216px] basis-full' : 'min-h-[184px] basis-2/5'}`}
    >
      <CataloguePicture url={destination.coverUrl} className="absolute inset-0" />
      <Fade isPartial />
      <View className="p-3.5">
        <AppText variant={isWide ? 'heading' : 'row'} weight="bold">
          {renderText(destination.name)}
        </AppText>
        <AppText variant="caption" color="body">
          {joinParts(
            t('common.tourCount', { count: tourCount }),
            isWide && t('common.sightCount', { count: sightCount }),
          )}
        </AppText>
      </View>
    </Pressable>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCatalogueText } from '@/components/common/CatalogueText';
import { AppText, Button } from '@/design-system';
import type { Directions } from '@/domain/directions';
import { canReadPosition } from '@/domain/location';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

import type { Pin } from './pins';

interface DirectionsSummaryProps {
  target: Pin;
  /** `null` while the user's position is unknown. */
  directions: Directions | null;
}

function RouteMetrics({ directions }: { directions: Directions }): ReactElement {
  const { t, formatDistance, formatDuration } = useTranslator();
  return (
    <>
      <AppText variant="heading" color="accent">
        {joinParts(formatDistance(directions.distanceM), formatDuration(directions.durationMin))}
      </AppText>
      <AppText variant="caption" color={directions.isApproximate ? 'warning' : 'muted'}>
        {joinParts(
          t(directions.isApproximate ? 'common.approximate' : 'map.walkingRoute'),
          directions.isTooFarToWalk && t('common.tooFarToWalk'),
        )}
      </AppText>
    </>
  );
}

export function DirectionsSummary({ target, directions }: DirectionsSummaryProps): ReactElement {
  const { device } = useApp().services;
  const { t, localize } = useTranslator();
  const renderText = useCatalogueText();
  const isLocating = useAppStore('location', ({ access }) => canReadPosition(access));
  return (
    <>
      <View className="gap-0.5 pb-1">
        <AppText variant="row" role="heading">
          {renderText(target.name)}
        </AppText>
        {directions ? (
          <RouteMetrics directions={directions} />
        ) : (
          <AppText variant="caption">
            {t(isLocating ? 'map.findingPosition' : 'map.needsPosition')}
          </AppText>
        )}
      </View>
      {(!directions || directions.isTooFarToWalk) && (
        <Button
          icon="external-link"
          label={t('common.openMapsApp')}
          onPress={() => void device.openMapsApp(target, localize(target.name))}
        />
      )}
    </>
  );
}

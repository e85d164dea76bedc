import type { ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { Coordinate, Destination } from '@ambavi/contract';

import { AppText, Icon, SCREEN_MARGIN, useIsNarrowWindow } from '@/design-system';
import { useTranslator } from '@/hooks/useTranslator';

import { DestinationMap } from './DestinationMap';

const DEFAULT_HEIGHT_PT = 168;
const PADDING = { top: 36, bottom: 40, horizontal: 28 };

interface MapPreviewProps {
  destination: Destination;
  /** The non-empty points to show. The camera follows when they change. */
  coordinates: Coordinate[];
  height?: number;
  /** Opens the full map. */
  onPress?: () => void;
  children: ReactNode;
}

/** A card as wide as the screen's content, with a still map. */
export function MapPreview({
  destination,
  coordinates,
  height = DEFAULT_HEIGHT_PT,
  onPress,
  children,
}: MapPreviewProps): ReactElement {
  const { t } = useTranslator();
  const width = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const isNarrow = useIsNarrowWindow();
  const cameraKey = coordinates
    .map(({ lat, lng }) => `${lat},${lng}`)
    .sort()
    .join();
  return (
    <View className="overflow-hidden rounded-card" style={{ height }}>
      <View aria-hidden className="pointer-events-none absolute inset-0">
        <DestinationMap
          key={cameraKey}
          destination={destination}
          initialCoordinates={coordinates}
          padding={PADDING}
          previewSize={{ width, height }}
        >
          {children}
        </DestinationMap>
      </View>
      {onPress && (
        <Pressable
          role="button"
          aria-label={t('destination.openMap')}
          onPress={onPress}
          className="flex-1 items-end p-2 active:bg-background/30"
        >
          <View className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-background/90 px-2.5">
            <Icon name="maximize-2" size={13} />
            {!isNarrow && (
              <AppText variant="caption" weight="semibold" color="text">
                {t('destination.openMap')}
              </AppText>
            )}
          </View>
        </Pressable>
      )}
    </View>
  );
}

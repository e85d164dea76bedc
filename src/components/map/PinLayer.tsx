import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/design-system';
import { getVisibleBoundingBox, widenBoundingBox } from '@/domain/camera';
import { createPinIndex } from '@/domain/pins';
import { useApp } from '@/hooks/useApp';
import { useTranslator } from '@/hooks/useTranslator';

import { useMapState } from './mapContext';
import { PinMarker } from './PinMarker';
import type { Pin } from './pins';

const CLUSTER_Z_INDEX = 4;

/** Draws the `pins` in view, clustered at low zooms. Memoise `pins`: each new array is re-indexed. */
export function PinLayer({ pins }: { pins: Pin[] }): ReactElement {
  const { map } = useApp().services;
  const { t } = useTranslator();
  const { camera, viewport, moveTo } = useMapState();
  const findInView = useMemo(() => createPinIndex(pins), [pins]);
  const visible = findInView(
    widenBoundingBox(getVisibleBoundingBox(camera, viewport)),
    camera.zoom,
  );
  return (
    <>
      {visible.clusters.map((cluster) => (
        <map.Marker
          key={`${cluster.clusterId}:${cluster.pinCount}`}
          coordinate={cluster}
          zIndex={CLUSTER_Z_INDEX}
          accessibilityLabel={t('map.cluster', { count: cluster.pinCount })}
          // Half a level more, so that a rounding error cannot leave the cluster whole.
          onPress={() => moveTo({ center: cluster, zoom: cluster.expansionZoom + 0.5 })}
        >
          <View className="h-11 w-11 items-center justify-center rounded-full bg-text/20">
            <View className="h-9 w-9 items-center justify-center rounded-full border-2 border-text bg-selected">
              <AppText variant="caption" weight="bold" color="text" maxFontSizeMultiplier={1}>
                {cluster.pinCount}
              </AppText>
            </View>
          </View>
        </map.Marker>
      ))}
      {visible.pins.map((pin) => (
        <PinMarker key={pin.key} pin={pin} />
      ))}
    </>
  );
}

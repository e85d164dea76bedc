import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { UrlTile } from 'react-native-maps';

import { TILE_SIZE_PX } from '@ambavi/contract';

import { colors } from '@/design-system/tokens';
import type { Camera, Viewport } from '@/domain/camera';

import type { FileService } from '../files';
import type { MapViewProps, TileSource } from '../map';
import { toCamera, toRegion } from './mapGeometry';

const MOVE_DURATION_MS = 350;

interface LocalTilesProps {
  source: Extract<TileSource, { kind: 'local' }>;
  files: FileService;
}

/** Only `UrlTile` with a cache path scales up a lower zoom for a missing tile; `LocalTile` does not. */
function LocalTiles({ source, files }: LocalTilesProps): ReactElement {
  // Android would keep the percent escapes of a file URI.
  const directoryPath = decodeURIComponent(
    files.getUri(source.directoryPath).replace('file://', ''),
  );
  return (
    <UrlTile
      offlineMode
      shouldReplaceMapContent
      urlTemplate={source.urlTemplate}
      tileCachePath={directoryPath}
      tileSize={TILE_SIZE_PX}
      minimumZ={source.minZoom}
      maximumNativeZ={source.maxZoom}
      // Android otherwise gives the tiles and the route line the same z-index.
      zIndex={-1}
    />
  );
}

export function NativeMapView({
  ref,
  files,
  ...props
}: MapViewProps & { files: FileService }): ReactElement {
  const { tileSource, initialCamera, isInteractive, onCameraChange, children } = props;
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const map = useRef<MapView>(null);
  const interaction = useRef({ isReady: false, isUserGesture: false });
  const pendingCamera = useRef<Camera | null>(null);
  const localSource = tileSource.kind === 'local' ? tileSource : null;

  /** Android drops a camera command that arrives before the map is ready. */
  function moveTo(camera: Camera): void {
    interaction.current.isUserGesture = false;
    if (interaction.current.isReady && viewport) {
      pendingCamera.current = null;
      map.current?.animateToRegion(toRegion(camera, viewport), MOVE_DURATION_MS);
    } else {
      pendingCamera.current = camera;
    }
  }
  useImperativeHandle(ref, () => ({ moveTo }));

  /** Android calls this again each time the map is re-attached. */
  function handleMapReady(): void {
    interaction.current.isReady = true;
    if (pendingCamera.current) moveTo(pendingCamera.current);
  }

  /** Apple Maps never sets `isGesture`. */
  function markUserGesture(): void {
    interaction.current.isUserGesture = true;
  }

  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.land }]}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && layout.height > 0 && setViewport(layout)
      }
    >
      {viewport && (
        <MapView
          ref={map}
          style={StyleSheet.absoluteFill}
          initialRegion={toRegion(initialCamera, viewport)}
          // Apple Maps has no `none`; there the tiles replace the map's content.
          mapType={localSource && Platform.OS === 'android' ? 'none' : 'standard'}
          userInterfaceStyle="dark"
          minZoomLevel={localSource?.minZoom}
          maxZoomLevel={localSource?.maxZoom}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          showsPointsOfInterests={false}
          onMapReady={handleMapReady}
          onPanDrag={markUserGesture}
          onDoublePress={markUserGesture}
          onRegionChangeComplete={(region, { isGesture }) => {
            const isUserGesture = isGesture === true || interaction.current.isUserGesture;
            interaction.current.isUserGesture = false;
            onCameraChange?.(toCamera(region, viewport), isUserGesture);
          }}
        >
          {localSource && <LocalTiles source={localSource} files={files} />}
          {children}
        </MapView>
      )}
    </View>
  );
}

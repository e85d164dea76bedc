import type { ReactElement } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Marker, Polyline } from 'react-native-maps';

import type { FileService } from '../files';
import type { MapLineProps, MapMarkerProps, MapService, MapViewProps } from '../map';
import { toLatLng } from './mapGeometry';
import { NativeMapView } from './NativeMapView';

/** Google Maps otherwise puts the marker's bottom edge on the coordinate. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function NativeMarker({
  coordinate,
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  return (
    <Marker
      coordinate={toLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      onPress={() => onPress?.()}
    >
      {/* The library's marker does not pass its own `accessibilityLabel` to the platform. */}
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={accessibilityLabel}
        onAccessibilityTap={onPress}
        collapsable={false}
      >
        {children}
      </View>
    </Marker>
  );
}

function NativeLine({ path, color, width, isDashed }: MapLineProps): ReactElement {
  // Android takes the width in points and the dash pattern in pixels.
  const gap = Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(width) : width * 2;
  return (
    <Polyline
      coordinates={path.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={isDashed ? [1, gap] : undefined}
    />
  );
}

export function createNativeMap(files: FileService): MapService {
  function MapViewWithFiles(props: MapViewProps): ReactElement {
    return <NativeMapView {...props} files={files} />;
  }
  return {
    View: MapViewWithFiles,
    Marker: NativeMarker,
    Line: NativeLine,
    usesRegionTilesOnline: false,
  };
}

import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';

import { type Coordinate, type Destination, isInsideBoundingBox } from '@ambavi/contract';

import {
  type Camera,
  centerCamera,
  fitCamera,
  type Viewport,
  type ViewportPadding,
  widenBoundingBox,
} from '@/domain/camera';
import { useApp } from '@/hooks/useApp';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTileSource } from '@/hooks/useTileSource';
import type { MapHandle } from '@/services/map';

import { MapAttribution } from './MapAttribution';
import { MapContext } from './mapContext';

export interface DestinationMapHandle {
  fit(coordinates: Coordinate[]): void;
  centerOn(coordinate: Coordinate, zoom: number): void;
}

export interface DestinationMapProps {
  ref?: Ref<DestinationMapHandle>;
  destination: Destination;
  /** The non-empty points that the first camera shows. */
  initialCoordinates: Coordinate[];
  padding: ViewportPadding;
  /** How much of the map's bottom a sheet covers; the attribution sits above that. */
  bottomInset?: number;
  /** The size of a map that does not fill the window. Such a preview takes no gestures. */
  previewSize?: { width: number; height: number };
  onUserGesture?: () => void;
  /** Layers: `PinLayer`, `RouteLine`, `UserDot`. */
  children: ReactNode;
}

/** A destination's map, on its installed tiles where there are any. */
export function DestinationMap({
  ref,
  destination,
  padding,
  ...props
}: DestinationMapProps): ReactElement {
  const { map } = useApp().services;
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Viewport | null>(null);
  const viewport = props.previewSize ?? measuredSize ?? windowSize;
  // Kept in view when the map or its padding is resized, until the camera is moved another way.
  const fittedCoordinatesRef = useRef<Coordinate[] | null>(props.initialCoordinates);
  const mapRef = useRef<MapHandle>(null);
  const [camera, setCamera] = useState(() =>
    fitCamera(props.initialCoordinates, viewport, padding),
  );
  const isOnline = useIsOnline();
  const isOutsideRegion =
    !props.previewSize && !isInsideBoundingBox(camera.center, widenBoundingBox(destination.bbox));
  const { tileSource, sourceKey, attribution } = useTileSource(
    destination,
    isOnline && isOutsideRegion,
  );

  function moveTo(nextCamera: Camera): void {
    fittedCoordinatesRef.current = null;
    mapRef.current?.moveTo(nextCamera);
  }

  function fitCoordinates(coordinates: Coordinate[]): void {
    moveTo(fitCamera(coordinates, viewport, padding));
    fittedCoordinatesRef.current = coordinates;
  }

  function handleCameraChange(nextCamera: Camera, isUserGesture: boolean): void {
    setCamera(nextCamera);
    if (!isUserGesture) return;
    fittedCoordinatesRef.current = null;
    props.onUserGesture?.();
  }

  /** A screen that is hidden in the stack can measure as empty. */
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setMeasuredSize(layout);
  }

  const refitCamera = useEffectEvent(() => {
    if (fittedCoordinatesRef.current) fitCoordinates(fittedCoordinatesRef.current);
  });
  useEffect(() => refitCamera(), [viewport.height, padding.top, padding.bottom]);

  useImperativeHandle(ref, () => ({
    fit: fitCoordinates,
    centerOn: (coordinate, zoom) => moveTo(centerCamera(coordinate, zoom, padding)),
  }));

  return (
    <View className="absolute inset-0 bg-land" onLayout={handleLayout}>
      <MapContext value={{ camera, viewport, moveTo }}>
        <map.View
          key={sourceKey}
          ref={mapRef}
          tileSource={tileSource}
          initialCamera={camera}
          isInteractive={!props.previewSize}
          onCameraChange={handleCameraChange}
        >
          {props.children}
        </map.View>
      </MapContext>
      <MapAttribution
        attribution={tileSource.kind === 'online' && !isOnline ? 'notDownloaded' : attribution}
        bottomInset={props.bottomInset ?? 0}
      />
    </View>
  );
}

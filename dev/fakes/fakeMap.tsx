import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';
import { Pressable, View } from 'react-native';

import type { Camera } from '@/domain/camera';
import type {
  MapLineProps,
  MapMarkerProps,
  MapService,
  MapViewProps,
  TileSource,
} from '@/services/map';

export interface FakeMap extends MapService {
  /** The tile source of each mount of the view, oldest first. */
  mountedTileSources: TileSource[];
  /** The camera of the view that was mounted or moved last. */
  camera: Camera | null;
  /** The lines that are on screen. */
  lines: Set<MapLineProps>;
  /** Moves the view that was mounted last, as a user's gesture does. */
  panTo(camera: Camera): void;
}

function FakeMarker({ accessibilityLabel, onPress, children }: MapMarkerProps): ReactNode {
  return (
    <Pressable
      testID="map-marker"
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    >
      {children}
    </Pressable>
  );
}

export function createFakeMap(): FakeMap {
  const mountedViews: { current: MapViewProps }[] = [];

  function moveCamera(
    view: MapViewProps | undefined,
    camera: Camera,
    isUserGesture: boolean,
  ): void {
    map.camera = camera;
    view?.onCameraChange?.(camera, isUserGesture);
  }

  function mountView(view: { current: MapViewProps }): () => void {
    mountedViews.push(view);
    map.mountedTileSources.push(view.current.tileSource);
    map.camera = view.current.initialCamera;
    return () => void mountedViews.splice(mountedViews.indexOf(view), 1);
  }

  function FakeMapView(props: MapViewProps): ReactNode {
    const { ref, children } = props;
    const latestProps = useRef(props);
    useEffect(() => {
      latestProps.current = props;
    });
    useEffect(() => mountView(latestProps), []);
    useImperativeHandle(ref, () => ({
      moveTo: (camera) => moveCamera(latestProps.current, camera, false),
    }));
    return <View testID="map">{children}</View>;
  }

  function FakeLine(props: MapLineProps): ReactNode {
    useEffect(() => {
      map.lines.add(props);
      return () => void map.lines.delete(props);
    });
    return <View testID="map-line" />;
  }

  const map: FakeMap = {
    View: FakeMapView,
    Marker: FakeMarker,
    Line: FakeLine,
    usesRegionTilesOnline: false,
    mountedTileSources: [],
    camera: null,
    lines: new Set(),
    panTo: (camera) => moveCamera(mountedViews.at(-1)?.current, camera, true),
  };
  return map;
}

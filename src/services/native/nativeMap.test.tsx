import './testing/mockExpoModules';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { createFakeFiles } from '../../../dev/fakes/fakeFiles';
import type { MapHandle, MapViewProps } from '../map';
import { createNativeMap } from './nativeMap';
import { animateToRegion } from './testing/reactNativeMapsMock';

const CAMERA = { center: { lat: 41.69, lng: 44.81 }, zoom: 15.5 };
const LOCAL_SOURCE = {
  kind: 'local',
  directoryPath: 'tiles/tbilisi-1',
  minZoom: 10,
  maxZoom: 17,
  urlTemplate: 'https://api.test/{z}/{x}/{y}.png',
} as const;

function renderMap(props: Partial<MapViewProps> = {}) {
  const files = createFakeFiles();
  files.rootUri = 'file:///App%20Data/';
  const { View, Marker } = createNativeMap(files);
  render(
    <View tileSource={LOCAL_SOURCE} initialCamera={CAMERA} isInteractive {...props}>
      <Marker coordinate={CAMERA.center} zIndex={1} accessibilityLabel="Metekhi" onPress={() => {}}>
        {null}
      </Marker>
    </View>,
  );
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  return screen.getByTestId('MapView');
}

it('draws local tiles from a plain path, in place of the platform map', () => {
  const map = renderMap();

  expect(map.props.mapType).toBe(Platform.OS === 'android' ? 'none' : 'standard');
  expect(screen.getByTestId('UrlTile').props).toMatchObject({
    tileCachePath: '/App Data/tiles/tbilisi-1',
    offlineMode: true,
    shouldReplaceMapContent: true,
    tileSize: 512,
    maximumNativeZ: 17,
  });
});

it('shows the dark platform map when online', () => {
  const map = renderMap({ tileSource: { kind: 'online', urlTemplate: null } });

  expect(map.props).toMatchObject({ mapType: 'standard', userInterfaceStyle: 'dark' });
  expect(screen.queryByTestId('UrlTile')).toBeNull();
});

it('reports the camera of a region, and a drag as a gesture without isGesture', () => {
  const onCameraChange = jest.fn();
  const { props } = renderMap({ onCameraChange });

  props.onPanDrag();
  props.onRegionChangeComplete(props.initialRegion, {});
  props.onRegionChangeComplete(props.initialRegion, {});

  const expectedCamera = { center: CAMERA.center, zoom: expect.closeTo(15.5) };
  expect(onCameraChange.mock.calls).toEqual([
    [expectedCamera, true],
    [expectedCamera, false],
  ]);
});

it('holds a camera move until the map is ready', () => {
  const ref = createRef<MapHandle>();
  const { props } = renderMap({ ref });

  ref.current!.moveTo({ center: { lat: 42, lng: 44 }, zoom: 12 });
  expect(animateToRegion).not.toHaveBeenCalled();
  props.onMapReady();

  expect(animateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 42, longitude: 44 });
});

it('does not repeat a camera move when the map is re-attached', () => {
  const ref = createRef<MapHandle>();
  const { props } = renderMap({ ref });
  ref.current!.moveTo({ center: { lat: 42, lng: 44 }, zoom: 12 });
  props.onMapReady();
  animateToRegion.mockClear();

  props.onMapReady();

  expect(animateToRegion).not.toHaveBeenCalled();
});

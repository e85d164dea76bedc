import type { LatLng, Region } from 'react-native-maps';

import type { Coordinate } from '@ambavi/contract';

import { type Camera, getVisibleBoundingBox, getZoomForSpan, type Viewport } from '@/domain/camera';

export function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

/** The library's own `Camera.zoom` works on Google Maps only; a region works on Apple Maps too. */
export function toRegion(camera: Camera, viewport: Viewport): Region {
  const [west, south, east, north] = getVisibleBoundingBox(camera, viewport);
  return { ...toLatLng(camera.center), latitudeDelta: north - south, longitudeDelta: east - west };
}

export function toCamera(
  { latitude, longitude, longitudeDelta }: Region,
  viewport: Viewport,
): Camera {
  return {
    center: { lat: latitude, lng: longitude },
    zoom: getZoomForSpan(longitudeDelta, viewport.width),
  };
}

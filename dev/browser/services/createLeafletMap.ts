import { Map as LeafletMap } from 'leaflet';

import type { MapViewProps } from '@/services/map';

import { RegionTileLayer, type TileAccess } from './regionTileLayer';

const MIN_ZOOM = 5;
const MAX_ZOOM = 19;
const GESTURE_EVENT_NAMES = ['wheel', 'dblclick', 'touchmove', 'keydown'];

/** Only the callbacks of `getProps()` may change later. `remove()` on the result releases everything. */
export function createLeafletMap(
  container: HTMLElement,
  getProps: () => MapViewProps,
  tileAccess: TileAccess,
): LeafletMap {
  const { initialCamera, isInteractive, tileSource } = getProps();
  const map = new LeafletMap(container, {
    ...initialCamera,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    fadeAnimation: false,
    // The timer that ends a zoom animation throws when the map was removed in the meantime.
    zoomAnimation: false,
    keyboard: isInteractive,
  });
  map.addLayer(new RegionTileLayer(tileSource, tileAccess));

  let isUserGesture = false;
  function markUserGesture(): void {
    isUserGesture = true;
  }
  map.on('dragstart', markUserGesture);
  for (const name of GESTURE_EVENT_NAMES)
    container.addEventListener(name, markUserGesture, { capture: true, passive: true });
  map.on('moveend', () => {
    const { lat, lng } = map.getCenter();
    const wasUserGesture = isUserGesture;
    isUserGesture = false;
    getProps().onCameraChange?.({ center: { lat, lng }, zoom: map.getZoom() }, wasUserGesture);
  });

  // A screen under another one in the stack has no size, and keeps its camera.
  const resizeObserver = new ResizeObserver(
    () => container.clientWidth > 0 && map.invalidateSize(),
  );
  resizeObserver.observe(container);
  map.on('unload', () => resizeObserver.disconnect());
  return map;
}

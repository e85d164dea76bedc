import './browserMap.css';

import { DivIcon, type Map as LeafletMap, Marker, Polyline } from 'leaflet';
import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';

import { colors } from '@/design-system/tokens';
import type { MapLineProps, MapMarkerProps, MapService, MapViewProps } from '@/services/map';

import { createLeafletMap } from './createLeafletMap';
import type { TileAccess } from './regionTileLayer';

/** Leaflet adds a marker's vertical pixel position to its z-index. */
const Z_INDEX_SCALE = 10_000;

const LeafletContext = createContext<LeafletMap | null>(null);

function useLeafletMap(): LeafletMap {
  const map = use(LeafletContext);
  if (!map) throw new Error('Marker and Line must be descendants of the map View');
  return map;
}

function BrowserMarker({
  coordinate: { lat, lng },
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps): ReactNode {
  const map = useLeafletMap();
  const [element] = useState(() => document.createElement('div'));
  const [marker] = useState(
    () =>
      new Marker(
        { lat, lng },
        { icon: new DivIcon({ html: element, className: '', iconSize: [0, 0] }), keyboard: false },
      ),
  );
  useEffect(() => {
    marker.addTo(map);
    // A listener makes the marker the click's target, which keeps the click from the map.
    marker.on('click', () => {});
    return () => void marker.off('click').remove();
  }, [map, marker]);
  useEffect(() => {
    marker.setLatLng({ lat, lng }).setZIndexOffset(zIndex * Z_INDEX_SCALE);
  }, [marker, lat, lng, zIndex]);

  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      tabIndex={onPress ? 0 : undefined}
      onClick={onPress}
      onKeyDown={({ key }) => key === 'Enter' && onPress?.()}
      style={{
        position: 'absolute',
        display: 'flex',
        width: 'max-content',
        transform: 'translate(-50%, -50%)',
        pointerEvents: onPress ? undefined : 'none',
      }}
    >
      {children}
    </div>,
    element,
  );
}

function BrowserLine({ path, color, width, isDashed }: MapLineProps): ReactNode {
  const map = useLeafletMap();
  useEffect(() => {
    const dashArray = isDashed ? [1, width * 2] : undefined;
    const line = new Polyline(path, { color, weight: width, dashArray, interactive: false }).addTo(
      map,
    );
    return () => void line.remove();
  }, [map, path, color, width, isDashed]);
  return null;
}

export function createBrowserMap(tileAccess: TileAccess): MapService {
  function BrowserMapView({ ref, ...props }: MapViewProps): ReactNode {
    const container = useRef<HTMLDivElement>(null);
    const [map, setMap] = useState<LeafletMap | null>(null);
    const getProps = useEffectEvent(() => props);
    useEffect(() => {
      if (!container.current) return;
      const createdMap = createLeafletMap(container.current, () => getProps(), tileAccess);
      setMap(createdMap);
      return () => void createdMap.remove();
    }, []);
    useImperativeHandle(
      ref,
      () => ({ moveTo: ({ center, zoom }) => void map?.setView(center, zoom) }),
      [map],
    );
    return (
      <>
        <div
          ref={container}
          data-testid="map"
          inert={!props.isInteractive}
          style={{
            position: 'absolute',
            inset: 0,
            zIndex: 0,
            outline: 'none',
            background: colors.land,
          }}
        />
        {map && <LeafletContext value={map}>{props.children}</LeafletContext>}
      </>
    );
  }

  return {
    View: BrowserMapView,
    Marker: BrowserMarker,
    Line: BrowserLine,
    usesRegionTilesOnline: true,
  };
}

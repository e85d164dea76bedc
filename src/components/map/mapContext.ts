import { createContext, useContext } from 'react';

import type { Camera, Viewport } from '@/domain/camera';

interface MapState {
  camera: Camera;
  viewport: Viewport;
  moveTo: (camera: Camera) => void;
}

export const MapContext = createContext<MapState | null>(null);

export function useMapState(): MapState {
  const mapState = useContext(MapContext);
  if (!mapState) throw new Error('useMapState was called outside DestinationMap');
  return mapState;
}

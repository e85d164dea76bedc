import type { ComponentType, ReactNode, Ref } from 'react';

import type { Coordinate } from '@ambavi/contract';

import type { Camera } from '@/domain/camera';

export type TileSource =
  /** `directoryPath` is a `FileService` path that holds `{z}/{x}/{y}` files without an extension. */
  | { kind: 'local'; directoryPath: string; minZoom: number; maxZoom: number; urlTemplate: string }
  /** A phone shows the platform's map. `urlTemplate` is our server's copy of the region, if any. */
  | { kind: 'online'; urlTemplate: string | null };

export interface MapHandle {
  moveTo(camera: Camera): void;
}

/** Fills its parent. The caller remounts it with a `key` when `tileSource` changes. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  tileSource: TileSource;
  initialCamera: Camera;
  isInteractive: boolean;
  /** Called when the camera comes to rest. `isUserGesture` is false after `moveTo`. */
  onCameraChange?: (camera: Camera, isUserGesture: boolean) => void;
  /** `Marker` and `Line` elements, possibly wrapped in other components. */
  children?: ReactNode;
}

/** Centres `children` on `coordinate`. Native maps snapshot them, so change the `key` to restyle. */
export interface MapMarkerProps {
  coordinate: Coordinate;
  zIndex: number;
  accessibilityLabel: string;
  onPress?: () => void;
  children: ReactNode;
}

export interface MapLineProps {
  path: Coordinate[];
  color: string;
  width: number;
  isDashed?: boolean;
}

export interface MapService {
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Line: ComponentType<MapLineProps>;
  /** Whether an `online` source draws our own tiles, which then need our attribution. */
  usesRegionTilesOnline: boolean;
}

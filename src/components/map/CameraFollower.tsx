import { useEffect } from 'react';

import { centerCamera, isNearCameraCenter, type ViewportPadding } from '@/domain/camera';
import { useApp } from '@/hooks/useApp';

import { useMapState } from './mapContext';

/** Re-centres the map when the user's dot leaves its middle, so that most fixes move nothing else. */
export function CameraFollower({ padding }: { padding: ViewportPadding }): null {
  const locationStore = useApp().stores.location;
  const { camera, viewport, moveTo } = useMapState();
  useEffect(
    () =>
      locationStore.subscribe(({ fix }) => {
        if (fix && !isNearCameraCenter(fix, camera, viewport, padding)) {
          moveTo(centerCamera(fix, camera.zoom, padding));
        }
      }),
    [locationStore, camera, viewport, moveTo, padding],
  );
  return null;
}

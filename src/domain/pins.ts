import Supercluster from 'supercluster';

import type { BoundingBox, Coordinate } from '@ambavi/contract';

const MIN_UNCLUSTERED_ZOOM = 14;
const CLUSTER_RADIUS_PT = 44;

interface PinCluster extends Coordinate {
  clusterId: number;
  pinCount: number;
  /** The zoom at which the cluster splits. */
  expansionZoom: number;
}

/** Returns a function that finds the pins and clusters inside a bounding box at a zoom. */
export function createPinIndex<Pin extends Coordinate>(
  pins: Pin[],
): (bbox: BoundingBox, zoom: number) => { pins: Pin[]; clusters: PinCluster[] } {
  const index = new Supercluster<{ pin: Pin }>({
    maxZoom: MIN_UNCLUSTERED_ZOOM - 1,
    radius: CLUSTER_RADIUS_PT,
    extent: 256,
  }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

  return (bbox, zoom) => {
    const visiblePins: Pin[] = [];
    const clusters: PinCluster[] = [];
    for (const { properties, geometry } of index.getClusters(bbox, Math.floor(zoom))) {
      if ('pin' in properties) {
        visiblePins.push(properties.pin);
        continue;
      }
      const [lng = 0, lat = 0] = geometry.coordinates;
      clusters.push({
        clusterId: properties.cluster_id,
        lat,
        lng,
        pinCount: properties.point_count,
        expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
      });
    }
    return { pins: visiblePins, clusters };
  };
}

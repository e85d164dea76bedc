import { expect, it } from 'vitest';

import { isInsideBoundingBox } from '@ambavi/contract';

import { fitCamera, getVisibleBoundingBox } from './camera';

const viewport = { width: 390, height: 844 };
const padding = { top: 80, bottom: 240, horizontal: 40 };

it('fits every coordinate into the viewport', () => {
  const coordinates = [
    { lat: 41.68, lng: 44.79 },
    { lat: 41.72, lng: 44.81 },
  ];

  const bbox = getVisibleBoundingBox(fitCamera(coordinates, viewport, padding), viewport);

  expect(coordinates.filter((coordinate) => !isInsideBoundingBox(coordinate, bbox))).toEqual([]);
});

it('stops at the highest tile zoom for a single coordinate', () => {
  expect(fitCamera([{ lat: 41.68, lng: 44.79 }], viewport, padding).zoom).toBe(17);
});

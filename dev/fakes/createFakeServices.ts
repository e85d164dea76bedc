import {
  createHeadlessServices,
  type FakeServiceOptions,
  type HeadlessServices,
} from './createHeadlessServices';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeMap, type FakeMap } from './fakeMap';

export interface FakeServices extends HeadlessServices {
  map: FakeMap;
}

/** For screen tests. A test without React Native uses `createHeadlessServices`. */
export function createFakeServices(options?: FakeServiceOptions): FakeServices {
  return { ...createHeadlessServices(options), map: createFakeMap(), DatePicker: FakeDatePicker };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';

import type { Services } from '..';
import { createNativeAudio } from './nativeAudio';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeDevice } from './nativeDevice';
import { createNativeFiles } from './nativeFiles';
import { createNativeLifecycle } from './nativeLifecycle';
import { nativeLocation } from './nativeLocation';
import { createNativeMap } from './nativeMap';
import { createNativeNetwork } from './nativeNetwork';

/** Every service except billing, which connects to the store as soon as it is created. */
export function createDeviceServices(apiUrl: string): Omit<Services, 'billing'> {
  const lifecycle = createNativeLifecycle();
  const files = createNativeFiles(lifecycle);
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    // Unlike React Native's own, this `fetch` passes bytes without a copy through base64.
    fetch,
    audio: createNativeAudio(lifecycle),
    device: nativeDevice,
    files,
    lifecycle,
    location: nativeLocation,
    network: createNativeNetwork(),
    storage: AsyncStorage,
    map: createNativeMap(files),
    DatePicker: NativeDatePicker,
  };
}

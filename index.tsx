import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createApp } from '@/createApp';
import { createDeviceServices } from '@/services/native/createDeviceServices';
import { createNativeBilling } from '@/services/native/nativeBilling';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

// Created outside React: the system can start the app for a location update without showing it.
const services = createDeviceServices(apiUrl);
const app = createApp({ ...services, billing: createNativeBilling(services.lifecycle) });

registerRootComponent(() => <AppRoot app={app} />);

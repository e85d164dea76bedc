import '@expo/metro-runtime';

import Constants from 'expo-constants';

import { createDeviceServices } from '@/services/native/createDeviceServices';

import { registerSimulation } from '../debug-panel/registerSimulation';
import { getDevelopmentApiUrl } from '../getDevelopmentApiUrl';
import { createSimulation } from '../simulation/createSimulation';
import { createSwitchStore } from '../simulation/switches';

const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const services = createDeviceServices(getDevelopmentApiUrl(metroUrl.hostname));

registerSimulation(createSimulation(services, createSwitchStore()));

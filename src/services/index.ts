import type { AudioService } from './audio';
import type { BillingService } from './billing';
import type { DatePickerComponent } from './datePicker';
import type { DeviceService } from './device';
import type { FileService } from './files';
import type { LifecycleService } from './lifecycle';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NetworkService } from './network';
import type { StorageService } from './storage';

export type FetchFunction = (url: string, init?: RequestInit) => Promise<Response>;

/** Everything that the app needs from the device. An entry point builds and injects these. */
export interface Services {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  fetch: FetchFunction;
  audio: AudioService;
  billing: BillingService;
  device: DeviceService;
  files: FileService;
  lifecycle: LifecycleService;
  location: LocationService;
  network: NetworkService;
  storage: StorageService;
  map: MapService;
  DatePicker: DatePickerComponent;
}

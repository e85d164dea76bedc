import type { Coordinate } from '@ambavi/contract';

export interface DeviceService {
  appVersion: string;
  /** The ISO 639 code of the device's language. */
  getLanguageCode(): string | null;
  playHaptic(kind: 'arrival' | 'selection'): void;
  shareText(text: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  openMapsApp(target: Coordinate, label: string): Promise<void>;
  openUrl(url: string): Promise<void>;
}
